const { join } = require('node:path');

const ROOT = join(__dirname, '../..');

module.exports = { ROOT, COMMAND_DIR: join(ROOT, 'dist/cli'), WEB_DIR: join(ROOT, 'dist/web') };
