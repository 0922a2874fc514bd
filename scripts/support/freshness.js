const fs = require('node:fs');
const { dirname, join } = require('node:path');
const { ROOT } = require('./paths');

/** Writes by rename, so that a process starting at the same moment never reads half a file. */
function writeWhole(path, contents) {
  const draft = `${path}.${process.pid}.draft`;
  fs.mkdirSync(dirname(path), { recursive: true });
  fs.writeFileSync(draft, contents);
  fs.renameSync(draft, path);
}

/** When a file (named from the repository's root) last changed, or -1 when it is gone. */
function changedAt(file) {
  return fs.statSync(join(ROOT, file), { throwIfNoEntry: false })?.mtimeMs ?? -1;
}

function readIfPresent(path) {
  return fs.existsSync(path) ? fs.readFileSync(path, 'utf8') : null;
}

module.exports = { changedAt, readIfPresent, writeWhole };
