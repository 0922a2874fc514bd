// Bundles the `iptv-player` command into dist/cli, unless the bundle is newer than its sources.
const fs = require('node:fs');
const { basename, dirname, join, relative, sep } = require('node:path');
const { changedAt, readIfPresent, writeWhole } = require('./support/freshness');
const { COMMAND_DIR, ROOT } = require('./support/paths');

const INPUT_LIST = join(COMMAND_DIR, 'inputs.json');
const ENTRY = 'index.mjs';

function isFresh() {
  const recorded = readIfPresent(INPUT_LIST);
  return (
    recorded !== null &&
    fs.existsSync(join(COMMAND_DIR, ENTRY)) &&
    Object.entries(JSON.parse(recorded)).every(([file, time]) => changedAt(file) === time)
  );
}

/** Keeps `__dirname` at each source's own folder, so files beside it are found as under tsx. */
const sourceFolders = {
  name: 'source-folders',
  setup(build) {
    build.onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      const source = await fs.promises.readFile(path, 'utf8');
      if (!source.includes('__dirname')) {
        return null;
      }
      const folder = JSON.stringify(relative(COMMAND_DIR, dirname(path)).replaceAll(sep, '/'));
      const declaration =
        "import { fileURLToPath as __toPath } from 'node:url';" +
        `const __dirname = __toPath(new URL(${folder}, import.meta.url));`;
      return { contents: declaration + source, loader: 'ts' };
    });
  },
};

function bundle() {
  return require('esbuild').build({
    absWorkingDir: ROOT,
    entryPoints: ['cli/src/index.ts'],
    outdir: COMMAND_DIR,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    // A dynamic import becomes a file of its own, so `check` never loads the server.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // The root's dependencies bring a native binary or wasm files, which cannot be bundled.
    external: [...Object.keys(require('../package.json').dependencies), 'pg-native'],
    banner: {
      js: "import { createRequire as __makeRequire } from 'node:module'; const require = __makeRequire(import.meta.url);",
    },
    plugins: [sourceFolders],
    metafile: true,
    write: false,
    logLevel: 'silent',
  });
}

async function buildCommand() {
  if (isFresh()) {
    return;
  }
  if (!fs.existsSync(join(ROOT, 'node_modules/esbuild'))) {
    throw new Error('The dependencies are not installed. Run "npm ci" first.');
  }
  const { outputFiles, metafile } = await bundle();
  // Chunks are named by their content and written first, so any entry file finds its own.
  const isEntry = file => Number(basename(file.path) === ENTRY);
  for (const file of outputFiles.sort((a, b) => isEntry(a) - isEntry(b))) {
    writeWhole(file.path, file.contents);
  }
  const inputs = [
    ...Object.keys(metafile.inputs).filter(file => !file.includes('node_modules/')),
    'package.json',
    'package-lock.json',
    'scripts/buildCommand.js',
  ];
  const times = Object.fromEntries(inputs.map(file => [file, changedAt(file)]));
  writeWhole(INPUT_LIST, JSON.stringify(times));
}

module.exports = { buildCommand };
