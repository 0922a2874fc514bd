import type { Clue, NamePattern } from '../cache/namePages';

const SHORTEST_WITH_TYPO = 3;
/** A single letter is in too many names to rule any out. */
const SHORTEST_CLUE = 2;

const textClue =
  (text: string): Clue =>
  (lines, from) =>
    lines.indexOf(text, from);

function patternClue(source: string): Clue {
  const pattern = new RegExp(source, 'g');
  return (lines, from) => {
    pattern.lastIndex = from;
    return pattern.exec(lines)?.index ?? -1;
  };
}

/** Names that hold every word, in any order. */
export function withAllWords(words: string[]): NamePattern {
  const longest = words.reduce((best, word) => (word.length > best.length ? word : best));
  return {
    clues: [textClue(longest)],
    test: name => words.every(word => name.includes(word)),
  };
}

/** Either the first letter is right and the typo comes later, or the typo is here. */
function typoSource([letter, ...rest]: string[], isStart = false): string {
  if (letter === undefined) {
    return '';
  }
  // At the start, what follows says it all, and a pattern that opens with a letter is far quicker.
  const wrongOrAddedOrMissing = `${isStart ? '' : `(?:.?|.${letter})`}${rest.join('')}`;
  const swapped = [...rest.slice(0, 1), letter, ...rest.slice(1)].join('');
  return `(?:${letter}${typoSource(rest)}|${wrongOrAddedOrMissing}|${swapped})`;
}

/** Names that hold the text with one letter wrong, added, missing or swapped with the next. */
export function withOneTypo(text: string): NamePattern | null {
  const letters = Array.from(text);
  if (letters.length < SHORTEST_WITH_TYPO) {
    return null;
  }
  const escaped = letters.map(letter => letter.replace(/[$()*+.?[\\\]^{|}]/, '\\$&'));
  const source = typoSource(escaped, true);
  const pattern = new RegExp(source);
  // One typo leaves one side of the middle letter intact.
  const middle = letters.length >> 1;
  const sides = [letters.slice(0, middle), letters.slice(middle + 1)];
  return {
    clues: sides.every(side => side.length >= SHORTEST_CLUE)
      ? sides.map(side => textClue(side.join('')))
      : [patternClue(source)],
    test: name => pattern.test(name),
  };
}
