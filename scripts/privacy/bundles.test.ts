import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { ALLOWED } from './allowed';
import { canCompile, compile } from './bundles';
import { scanBundle } from './bundleScan';
import { stale, unlisted } from './findings';

const scratch = mkdtempSync(path.join(tmpdir(), 'privacy-test-'));
afterAll(() => rmSync(scratch, { recursive: true }));

const bundleWithTracker = code => {
  const entry = path.join(scratch, 'node_modules/@ads/tracker/index.js');
  const outfile = path.join(scratch, 'bundle.js');
  mkdirSync(path.dirname(entry), { recursive: true });
  writeFileSync(entry, code);
  buildSync({ entryPoints: [entry], outfile, minify: true, sourcemap: 'external' });
  return outfile;
};
const problemsIn = code => unlisted(scanBundle(bundleWithTracker(code)), ALLOWED);

test.each([
  ['fetch("https://Collect.Tracker.io/v1")', 'hosts: collect.tracker.io'],
  ['init("https://key@ingest.tracker.io/7")', 'hosts: ingest.tracker.io'],
  ['new WebSocket("wss://203.0.113.9:8443")', 'hosts: 203.0.113.9'],
  ['fetch(scheme + "api.tracker.com/events")', 'hosts: api.tracker.com'],
  ['fetch("https://example.com.tracker.io")', 'hosts: example.com.tracker.io'],
  ['send(events.toSorted())', 'guardedHermesGaps: @ads/tracker toSorted'],
  ['send(new Intl.Segmenter())', 'guardedHermesGaps: @ads/tracker Intl.Segmenter'],
  ['send(crypto.randomUUID())', 'guardedHermesGaps: @ads/tracker crypto'],
])('reports %s with its package', (code, problem) => {
  expect(problemsIn(code)).toEqual([
    expect.stringContaining(`${problem} comes from @ads/tracker.`),
  ]);
});

test('passes sample and loopback addresses', () => {
  expect(
    problemsIn('show("http://example.com:8080", "https://tv.example/a", "http://127.0.0.1:1")'),
  ).toEqual([]);
});

test('refuses an entry with no reason, and one that no build needs', () => {
  const findings = scanBundle(bundleWithTracker('fetch("https://tracker.io")'));
  const hosts = { 'tracker.io': '', 'gone.io': 'Was once used' };

  expect(unlisted(findings, { hosts })).toEqual([expect.stringContaining('tracker.io')]);
  expect(stale(findings, { hosts })).toEqual([expect.stringContaining('contains gone.io')]);
});

const testWithCompiler = canCompile ? test : test.skip;

testWithCompiler('the compiler rejects syntax that Hermes lacks', async () => {
  await compile(bundleWithTracker('print(/[a-z]/u)'));
  await expect(compile(bundleWithTracker('print(/[\\w--a]/v)'))).rejects.toThrow(/regular exp/i);
});
