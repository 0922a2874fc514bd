// Installs the package in an empty folder, from its tarball and from a git URL, and uses it.
import { COUNTS, startProvider } from '@iptv-player/provider';
import { chromium } from '@playwright/test';
import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { chromiumOptions } from './support/chromium';
import { ROOT } from './support/paths';

const BUILD_TOOLS = /(^|\/)(@?expo|@?metro|react|@iptv-player|esbuild|tsx)[^/]*(\/[^/]+)?$/;
const SERVE_LIMIT_MS = 120_000;

/** A user's shell has neither what `npm run` adds nor a database of ours. */
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_(?!config_)|DATABASE_URL/.test(name)),
) as NodeJS.ProcessEnv;

async function run(cwd: string, command: string, args: string[], extra = {}): Promise<string> {
  const options = { cwd, env: { ...env, ...extra }, maxBuffer: 2 ** 26 };
  return (await promisify(execFile)(command, args, options)).stdout;
}

async function install(folder: string, source: string): Promise<string> {
  fs.mkdirSync(folder);
  fs.writeFileSync(join(folder, 'package.json'), '{}');
  await run(folder, 'npm', ['install', '--no-audit', '--no-fund', source]);
  const { packages } = JSON.parse(fs.readFileSync(join(folder, 'package-lock.json'), 'utf8'));
  const tools = Object.keys(packages).filter(path => BUILD_TOOLS.test(path));
  assert.deepEqual(tools, [], 'The installed package must not need build tools.');
  return join(folder, 'node_modules/.bin/iptv-player');
}

async function proveCheck(folder: string, command: string): Promise<void> {
  const provider = await startProvider();
  try {
    const panel = [provider.url, '--username', provider.username];
    for (const source of [panel, [provider.playlistUrl]]) {
      const login = { IPTV_PASSWORD: provider.password };
      const report = JSON.parse(await run(folder, command, ['check', ...source, '--json'], login));
      assert.equal(report.verdict, 'ok');
      assert.deepEqual(report.counts, COUNTS);
    }
  } finally {
    await provider.stop();
  }
}

async function announcedAddress(output: Readable): Promise<string> {
  for await (const line of createInterface(output)) {
    const [address] = /http:\/\/[\w.]+:\d+/.exec(line) ?? [];
    if (address) {
      return address;
    }
  }
  throw new Error('`serve` ended without printing its address.');
}

async function enterAsGuest(url: string): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage({ locale: 'en-GB' });
    const missing: string[] = [];
    page.on('response', response => response.status() === 404 && missing.push(response.url()));
    await page.goto(url);
    await page.getByRole('button', { name: 'Continue as guest' }).click();
    await page.getByRole('button', { name: 'Add source' }).first().waitFor();
    assert.deepEqual(missing, [], 'The package lacks files that the app asks for.');
  } finally {
    await browser.close();
  }
}

async function proveServe(folder: string, command: string): Promise<void> {
  const server = spawn(command, ['serve', '--port', '0', '--data', 'data', '--quiet'], {
    cwd: folder,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: SERVE_LIMIT_MS,
  });
  const exited = once(server, 'exit');
  try {
    const url = await announcedAddress(server.stdout);
    server.stdout.resume();
    // Storing a sign-in code shows that the database and its migrations came along.
    const signIn = await fetch(`${url}/auth/email/start`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email: 'viewer@example.com', language: 'en' }),
    });
    assert.ok(signIn.ok, `The backend answered ${signIn.status}: ${await signIn.text()}`);
    await enterAsGuest(url);
  } finally {
    server.kill();
    await exited;
  }
}

const SOURCES: Record<string, (scratch: string) => Promise<string>> = {
  async tarball(scratch) {
    const packed = await run(ROOT, 'npm', ['pack', '--json', '--pack-destination', scratch]);
    return join(scratch, JSON.parse(packed)[0].filename);
  },
  /** The last commit, not the working tree. */
  git: async () => `git+${pathToFileURL(ROOT)}`,
};

async function prove(name: string, scratch: string): Promise<void> {
  const source = SOURCES[name];
  assert.ok(source, `Choose from: ${Object.keys(SOURCES).join(', ')}.`);
  const folder = join(scratch, name);
  console.log(`${name}: installing…`);
  const command = await install(folder, await source(scratch));
  await proveCheck(folder, command);
  await proveServe(folder, command);
  console.log(`${name}: check and serve work`);
}

async function main(): Promise<void> {
  const asked = process.argv.slice(2);
  const scratch = fs.mkdtempSync(join(tmpdir(), 'iptv-player-install-'));
  const names = asked.length > 0 ? asked : Object.keys(SOURCES);
  const results = await Promise.allSettled(names.map(name => prove(name, scratch)));
  fs.rmSync(scratch, { recursive: true, force: true });
  const failures = results.filter(result => result.status === 'rejected');
  failures.forEach(({ reason }) => console.error(reason));
  console.log(`Installs: ${names.length - failures.length} passed, ${failures.length} failed`);
  process.exitCode = failures.length > 0 ? 1 : 0;
}

void main();
