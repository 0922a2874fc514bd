const { spawn, spawnSync } = require('node:child_process');
const { changedAt } = require('./freshness');
const { ROOT } = require('./paths');

// On Windows npm is a batch file, which only a shell can start.
const IN_CHECKOUT = { cwd: ROOT, shell: process.platform === 'win32' };

function spawnNpm(args, options) {
  return spawn('npm', args, { ...IN_CHECKOUT, ...options });
}

function requireNode() {
  const wanted = require('../../package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(wanted, 'en', { numeric: true }) < 0) {
    console.error(`This needs Node ${wanted} or later, and this is Node ${process.versions.node}.`);
    process.exit(1);
  }
}

/** Installs the dependencies if they are missing or older than the lockfile. */
function ensureInstalled() {
  requireNode();
  const installedAt = changedAt('node_modules/.package-lock.json');
  if (installedAt >= changedAt('package-lock.json')) {
    return;
  }
  console.error('Installing the dependencies. The first time, this takes a few minutes…');
  const command = installedAt < 0 ? 'ci' : 'install';
  const { status } = spawnSync('npm', [command, '--include=dev', '--no-audit', '--no-fund'], {
    ...IN_CHECKOUT,
    stdio: ['ignore', process.stderr, process.stderr],
  });
  if (status !== 0) {
    process.exit(1);
  }
}

module.exports = { ensureInstalled, spawnNpm };
