/** A matching name holds at least one of the clues, which rule out most names without a test. */
export interface NamePattern {
  clues: string[];
  test(name: string): boolean;
}

const SHORTEST_WITH_TYPO = 3;

/** Names that hold every word, in any order. */
export function withAllWords(words: string[]): NamePattern {
  return {
    clues: [words.reduce((longest, word) => (word.length > longest.length ? word : longest))],
    test: name => words.every(word => name.includes(word)),
  };
}

/** Either the first letter is right and the typo comes later, or the typo is here. */
function typoSource([letter, ...rest]: string[]): string {
  if (letter === undefined) {
    return '';
  }
  const wrongOrAddedOrMissing = `(?:.?|.${letter})${rest.join('')}`;
  const swapped = [...rest.slice(0, 1), letter, ...rest.slice(1)].join('');
  return `(?:${letter}${typoSource(rest)}|${wrongOrAddedOrMissing}|${swapped})`;
}

/** Names that hold the text with one letter wrong, added, missing or swapped with the next. */
export function withOneTypo(text: string): NamePattern | null {
  const letters = Array.from(text);
  if (letters.length < SHORTEST_WITH_TYPO) {
    return null;
  }
  const pattern = new RegExp(
    typoSource(letters.map(letter => letter.replace(/[$()*+.?[\\\]^{|}]/, '\\$&'))),
  );
  // One typo leaves one side of the middle letter intact.
  const middle = letters.length >> 1;
  return {
    clues: [letters.slice(0, middle).join(''), letters.slice(middle + 1).join('')],
    test: name => pattern.test(name),
  };
}
