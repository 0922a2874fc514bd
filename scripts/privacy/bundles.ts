import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { scanBundle } from './bundleScan';
import type { Inspection } from './findings';
import { APP, expo, filesIn, ROOT, run, type Settings } from './project';

// Metro caches files with their settings filled in, so real builds must not share this cache.
const CACHE = path.join(ROOT, 'node_modules/.cache/privacy-audit');

const HERMESC_BUILDS: Record<string, string> = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};
const hermescBuild = HERMESC_BUILDS[`${process.platform} ${process.arch}`];

export const canCompile = hermescBuild !== undefined;

/** Compiles a bundle with the compiler that release builds use. It rejects on a syntax error. */
export const compile = async (bundle: string): Promise<void> => {
  const compiler = path.dirname(require.resolve('hermes-compiler/package.json'));
  const args = ['-emit-binary', '-w', '-out', `${bundle}.hbc`, bundle];
  await run(path.join(compiler, `hermesc/${hermescBuild}`), args, { maxBuffer: Infinity });
};

/** Exports the release bundles into a folder. It rejects on an import that cannot be resolved. */
export const inspectBundles = async (
  folder: string,
  platforms: string[],
  settings: Settings = {},
): Promise<Inspection> => {
  mkdirSync(CACHE, { recursive: true });
  const args = ['export', '--no-bytecode', '--source-maps', '--output-dir', folder];
  await expo('cli', [...args, ...platforms.flatMap(name => ['--platform', name])], APP, {
    TMPDIR: CACHE,
    // Without an address, the minifier could drop the account code unread.
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
    ...settings,
  });
  const bundles = filesIn(folder, /^_expo.*\.js$/);
  if (bundles.length < platforms.length) {
    throw new Error(`The export made ${bundles.length} bundles for ${platforms.join(' and ')}.`);
  }
  if (canCompile) {
    await Promise.all(bundles.map(compile));
  }
  return { findings: bundles.flatMap(scanBundle), faults: [] };
};
