// Builds what the package ships. npm also runs this after a plain install in a checkout, which
// needs none of it; only when it packs a folder or a git clone does it set npm_package_resolved.
const { rmSync } = require('node:fs');
const { buildCommand } = require('./buildCommand');
const { buildWeb } = require('./buildWeb');
const { ensureInstalled } = require('./support/npm');
const { COMMAND_DIR } = require('./support/paths');

if (process.env.npm_package_resolved) {
  delete process.env.npm_package_resolved;
  ensureInstalled();
  buildWeb();
  // The chunks of earlier builds must not ship.
  rmSync(COMMAND_DIR, { recursive: true, force: true });
  buildCommand();
}
