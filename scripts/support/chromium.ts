import { chromium, type LaunchOptions } from '@playwright/test';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { delimiter, join } from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

const HOW_TO_INSTALL = `No Chromium was found, and Playwright could not download one. Install it:
  Debian          sudo apt-get install chromium
  Ubuntu          sudo snap install chromium
  macOS, Windows  install Google Chrome
or set CHROMIUM_PATH to a Chromium or Chrome that plays H.264.`;

const FLAGS = [
  '--autoplay-policy=no-user-gesture-required',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-domain-reliability',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
  '--no-pings',
  '--no-proxy-server',
  // Whatever a page asks for, nothing leaves this machine.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

function installedChromium(): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = COMMAND_NAMES.flatMap(name => folders.map(folder => join(folder, name)));
  return [...onPath, ...USUAL_PLACES, chromium.executablePath()].find(existsSync);
}

function downloadChromium(): string | undefined {
  const playwright = createRequire(__filename).resolve('@playwright/test/cli');
  spawnSync(process.execPath, [playwright, 'install', '--no-shell', 'chromium'], {
    stdio: ['ignore', process.stderr, process.stderr],
  });
  return installedChromium();
}

function findChromium(): string {
  const chosen = process.env.CHROMIUM_PATH;
  if (chosen && !existsSync(chosen)) {
    throw new Error(`CHROMIUM_PATH is set to ${chosen}, but there is no such file.`);
  }
  const path = chosen || installedChromium() || downloadChromium();
  if (!path) {
    throw new Error(HOW_TO_INSTALL);
  }
  return path;
}

/** How journeys and benchmarks start their browser. */
export function chromiumOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: FLAGS };
}
