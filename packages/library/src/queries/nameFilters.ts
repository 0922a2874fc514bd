import type { SqlValue } from '../model/database';

/** A condition on the `folded` column. What the user typed is only ever a bound value. */
export interface NameFilter {
  where: string;
  params: SqlValue[];
}

const SHORTEST_WITH_TYPO = 3;

const join = (operator: 'AND' | 'OR', filters: NameFilter[]): NameFilter => ({
  where: `(${filters.map(filter => filter.where).join(` ${operator} `)})`,
  params: filters.flatMap(filter => filter.params),
});

export const either = (...filters: NameFilter[]): NameFilter => join('OR', filters);

/** One pattern for each letter, with GLOB's own wildcards turned into text. */
const lettersOf = (text: string): string[] =>
  Array.from(text, letter => ('*?['.includes(letter) ? `[${letter}]` : letter));

const contains = (letters: string[]): NameFilter => ({
  where: 'folded GLOB ?',
  params: [`*${letters.join('')}*`],
});

/** Names that hold every word, in any order. */
export function withAllWords(words: string[]): NameFilter {
  const longestFirst = [...words].sort((a, b) => b.length - a.length);
  return join(
    'AND',
    longestFirst.map(word => contains(lettersOf(word))),
  );
}

/** Names that hold the text with one letter wrong, added, missing or swapped with the next. */
export function withOneTypo(text: string): NameFilter | null {
  const letters = lettersOf(text);
  if (letters.length < SHORTEST_WITH_TYPO) {
    return null;
  }
  const variants = letters.flatMap((letter, index) => {
    const before = letters.slice(0, index);
    const after = letters.slice(index + 1);
    return [
      [...before, '?', ...after],
      [...before, ...after],
      [...before, '?', letter, ...after],
      [...before, ...after.slice(0, 1), letter, ...after.slice(1)],
    ];
  });
  // One typo leaves one side of the middle letter intact, which cheaply rules out most names.
  const middle = letters.length >> 1;
  const intactSide = either(
    contains(letters.slice(0, middle)),
    contains(letters.slice(middle + 1)),
  );
  return join('AND', [intactSide, join('OR', variants.map(contains))]);
}
