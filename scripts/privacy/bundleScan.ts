import { SourceMap, type SourceMapping } from 'node:module';

import gaps from '../../lint/hermesGaps.json';
import type { Finding } from './findings';
import { read } from './project';

const ADDRESS = /\b(?:https?|wss?):(?:\\?\/){2}(?:[^\s/@"'`]+@)?((?:[a-z\d-]+\.)+[a-z\d]+)/gi;
const BARE_HOST = /["'`]((?:[a-z\d-]+\.)+(?:com|net|org|io|co|dev|ai))["'`/]/g;
const SAMPLE_HOST = /(^|\.)(example(\.(com|net|org))?|invalid|test|localhost)$|^127\./;

// The source map covers everything else.
const NOT_CODE = 'JSON data or a licence comment';

const anyOf = (names: string[]): string => names.join('|').replaceAll('.', '\\.');
const HERMES_GAP = new RegExp(
  [
    `(?<![\\w$.'"\`])(${anyOf(gaps.globals)})(?=\\.[\\w$]|\\()`,
    `\\b(?:globalThis|window|self)\\.(${anyOf(gaps.globals)})\\b`,
    `\\b(${anyOf(gaps.statics)})\\b`,
    `\\.(${anyOf(gaps.methods)})\\(`,
  ].join('|'),
  'g',
);

/** A dependency's package name, or the path of one of the project's own files. */
const originOf = (source: string): string =>
  /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? source.replace(/^\//, '');

/** Hosts, and features that Hermes lacks, in a minified bundle that has a source map beside it. */
export const scanBundle = (file: string): Finding[] => {
  const map = new SourceMap(JSON.parse(read(`${file}.map`)));
  return read(file)
    .split('\n')
    .flatMap((line, row) => {
      const matches = (pattern: RegExp): { text: string; origin: string }[] =>
        [...line.matchAll(pattern)].map(match => {
          const entry: Partial<SourceMapping> = map.findEntry(row, match.index);
          return {
            text: match.slice(1).join(''),
            origin: originOf(entry.originalSource ?? NOT_CODE),
          };
        });
      const hosts = [...matches(ADDRESS), ...matches(BARE_HOST)]
        .map(({ text, origin }): Finding => ({ kind: 'hosts', name: text.toLowerCase(), origin }))
        .filter(({ name }) => !SAMPLE_HOST.test(name));
      const missing = matches(HERMES_GAP)
        .filter(({ origin }) => origin !== NOT_CODE)
        .map(({ text, origin }): Finding => ({
          kind: 'guardedHermesGaps',
          name: `${origin} ${text}`,
          origin,
        }));
      return [...hosts, ...missing];
    });
};
