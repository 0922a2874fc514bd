/** A copy that does not keep alive, as a slice does in V8, the whole text it was cut from. */
export const detach = (text: string): string => ` ${text}`.slice(1);

/** Shortens text without leaving half of a surrogate pair. */
export const clip = (text: string, length: number): string =>
  text.length <= length ? text : text.slice(0, length).replace(/[\ud800-\udbff]$/, '');

/** Far quicker than a pattern on Hermes. */
export const swap = (text: string, from: string, to: string): string =>
  text.includes(from) ? text.split(from).join(to) : text;

const REMEMBERED = 10_000;
const LONGEST_REMEMBERED = 200;

/** For slow work on short texts that repeat. It forgets everything when full, to stay small. */
export function remembering<Result>(compute: (text: string) => Result): (text: string) => Result {
  const known = new Map<string, Result>();
  return text => {
    let result = known.get(text);
    if (result === undefined) {
      if (text.length > LONGEST_REMEMBERED) {
        return compute(text);
      }
      if (known.size >= REMEMBERED) {
        known.clear();
      }
      const own = detach(text);
      result = compute(own);
      known.set(own, result);
    }
    return result;
  };
}

/** For work on an input that is often the same as the time before. */
export function rememberingLast<Result, Input extends string | object = string>(
  compute: (input: Input) => Result,
): (input: Input) => Result {
  let lastInput: Input | null = null;
  let lastResult: Result;
  return input => {
    if (input !== lastInput) {
      lastResult = compute(input);
      lastInput = input;
    }
    return lastResult;
  };
}

/** The year in a title such as "Salt Road (2019)". */
export function yearInTitle(title: string): number | null {
  const end = title.length;
  const year = title[end - 1] === ')' && title[end - 6] === '(' ? +title.slice(-5, -1) : 0;
  return year >= 1880 && year <= 2100 ? year : null;
}
