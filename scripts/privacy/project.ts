import { execFile } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.join(__dirname, '../..');
export const APP = path.join(ROOT, 'app');

export type Settings = Record<string, string>;

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'plugins', 'public', 'src/assets/brand'];

export const read = (...parts: string[]): string => readFileSync(path.join(...parts), 'utf8');

/** Files under a folder whose relative path matches, leaving out nested packages. */
export const filesIn = (folder: string, pattern: RegExp): string[] =>
  (existsSync(folder) ? readdirSync(folder, { recursive: true, withFileTypes: true }) : [])
    .filter(entry => entry.isFile())
    .map(entry => path.relative(folder, path.join(entry.parentPath, entry.name)))
    .filter(file => pattern.test(file) && !file.includes('node_modules'))
    .map(file => path.join(folder, file));

export const run = promisify(execFile);

/** Runs one of Expo's commands offline, with none of the caller's own build settings. */
export const expo = async (
  tool: 'cli' | 'autolinking',
  args: string[],
  app: string,
  settings: Settings = {},
): Promise<string> => {
  const inherited = Object.entries(process.env).filter(([name]) => !/^(EXPO_|NODE_ENV)/.test(name));
  const { stdout } = await run(process.execPath, [require.resolve(`expo/bin/${tool}`), ...args], {
    cwd: app,
    maxBuffer: Infinity,
    env: {
      ...Object.fromEntries(inherited),
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      ...settings,
    },
  });
  return stdout;
};

/** Copies what prebuild reads into a folder, so that a developer's own native projects survive. */
export const copyApp = (folder: string): string => {
  const copy = path.join(folder, 'app');
  for (const input of [...PREBUILD_INPUTS, 'modules', 'react-native.config.js']) {
    if (existsSync(path.join(APP, input))) {
      cpSync(path.join(APP, input), path.join(copy, input), { recursive: true });
    }
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  symlinkSync(path.join(APP, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
  return copy;
};

/** Generates the native projects, and returns a fault for each source file that this rewrote. */
export const prebuild = async (app: string, settings: Settings = {}): Promise<string[]> => {
  const sources = ['package.json', 'public/index.html'].map(file => ({
    file,
    before: read(app, file),
  }));
  const platform = settings.EXPO_TV ? 'android' : 'all';
  const args = ['--no-install', '--skip-dependency-update', 'react,react-native'];
  await expo('cli', ['prebuild', ...args, '--platform', platform], app, settings);
  return sources
    .filter(({ file, before }) => read(app, file) !== before)
    .map(({ file }) => `Prebuild rewrites app/${file}. Find the config plugin that does it.`);
};
