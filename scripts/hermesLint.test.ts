import { Linter } from 'eslint';
import * as parser from '@typescript-eslint/parser';

const config = [{ files: ['**/*.ts'], languageOptions: { parser } }, ...require('../lint/hermes')];
const lint = (code, file = 'packages/sources/src/example.ts') =>
  new Linter().verify(code, config, file).map(({ message }) => message);

test.each([
  ['rows.toSorted()', 'toSorted'],
  ['Object.groupBy(rows, kindOf)', 'Object.groupBy'],
  ['new Intl.DisplayNames("tr", { type: "language" })', 'Intl.DisplayNames'],
  ['new DecompressionStream("gzip")', 'DecompressionStream'],
  ['new SharedArrayBuffer(8)', 'SharedArrayBuffer'],
  ['crypto.randomUUID()', 'crypto'],
  ['globalThis.crypto.randomUUID()', 'crypto'],
  ['options.signal?.throwIfAborted()', 'throwIfAborted'],
  ['throw controller.signal.reason', 'signal.reason'],
  ['byKey.values().map(String)', "An iterator's map()"],
])('refuses %s', (code, feature) => {
  expect(lint(code)).toEqual([`${feature} does not exist on phones and TVs (Hermes).`]);
});

test.each([
  'Object.values(rows).map(String)',
  '[...byKey.values()].map(String)',
  'new Intl.PluralRules("tr")',
  'AbortSignal.any([AbortSignal.timeout(1)])',
  'const location = find(); location.trim()',
  'let rows: Iterator<string>',
  'typeof document',
])('accepts %s', code => {
  expect(lint(code)).toEqual([]);
});

test('covers the app, but not its web twins or tests', () => {
  const faults = name => lint('document.title', `app/src/${name}`).length;
  expect(['title.ts', 'title.web.ts', 'title.test.ts'].map(faults)).toEqual([1, 0, 0]);
});
