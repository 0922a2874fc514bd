// Exports the app's web build to dist/web, unless nothing has changed since the last one.
const { spawnSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const { join } = require('node:path');
const { changedAt, readIfPresent, writeWhole } = require('./support/freshness');
const { ROOT, WEB_DIR } = require('./support/paths');

const STAMP = `${WEB_DIR}.stamp`;
const NOT_BUNDLED =
  /(^|\/)(node_modules|testing|\.expo)$|^app\/(android|ios|dist)$|\.test\.tsx?$|\.tsbuildinfo$/;

function filesIn(folder) {
  return fs.readdirSync(join(ROOT, folder), { withFileTypes: true }).flatMap(entry => {
    const path = `${folder}/${entry.name}`;
    if (NOT_BUNDLED.test(path)) {
      return [];
    }
    return entry.isDirectory() ? filesIn(path) : [path];
  });
}

function fingerprint() {
  const files = [
    ...filesIn('app'),
    ...filesIn('packages'),
    'package-lock.json',
    'scripts/buildWeb.js',
  ];
  const listing = files.map(file => `${file} ${changedAt(file)}`).join('\n');
  return createHash('sha1').update(listing).digest('hex');
}

/** Without the settings of a device build, the web build calls the API on its own origin. */
function exportEnvironment() {
  const inherited = Object.entries(process.env).filter(([name]) => !name.startsWith('EXPO_'));
  return {
    ...Object.fromEntries(inherited),
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
  };
}

function buildWeb() {
  const current = fingerprint();
  if (readIfPresent(STAMP) === current && fs.existsSync(join(WEB_DIR, 'index.html'))) {
    return;
  }
  console.error('Building the web app…');
  const draft = `${WEB_DIR}.${process.pid}.draft`;
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', draft],
    { cwd: join(ROOT, 'app'), env: exportEnvironment(), encoding: 'utf8' },
  );
  fs.rmSync(status === 0 ? WEB_DIR : draft, { recursive: true, force: true });
  if (status !== 0) {
    throw new Error(`The web build failed.\n${stdout}${stderr}`);
  }
  fs.renameSync(draft, WEB_DIR);
  writeWhole(STAMP, current);
}

if (require.main === module) {
  buildWeb();
}

module.exports = { buildWeb };
