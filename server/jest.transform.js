const { dirname } = require('node:path');
const { transformSync } = require('esbuild');

module.exports = {
  process: (source, file) =>
    transformSync(source, {
      loader: 'ts',
      format: 'esm',
      target: 'node20',
      sourcefile: file,
      sourcemap: true,
      define: { __dirname: JSON.stringify(dirname(file)) },
    }),
};
