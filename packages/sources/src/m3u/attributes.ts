export type VisitAttribute = (name: string, value: string) => void;

const MOST_ATTRIBUTES = 64;
const NAME = /([\s,]*)([\w.-]+)\s*=(?:\s*(["']))?/y;
const BARE_VALUE = /[^\s,]*/y;
const STRAY = /\s*(?:"[^"]*"|[^\s,"]+|")/y;
/** What can follow a closing quote; any other quote belongs to the value. */
const AFTER_VALUE = /\s*(?:,|$|[\w.-]+\s*=)|\s+(?:"|[\w-]+(?:\s*,|\s+[\w-]+=))/y;

function matchAt(pattern: RegExp, text: string, at: number): RegExpExecArray | null {
  pattern.lastIndex = at;
  return pattern.exec(text);
}

function closingQuote(line: string, quote: string, from: number): number {
  const first = line.indexOf(quote, from);
  for (let at = first; at >= 0; at = line.indexOf(quote, at + 1)) {
    if (matchAt(AFTER_VALUE, line, at + 1)) {
      return at;
    }
  }
  return first;
}

/**
 * Visits the `name=value` pairs from a position on, by lower-case name, however they are quoted.
 * Returns where they end, or -1 when a quoted value runs past the end of the line.
 */
export function scanAttributes(line: string, from: number, visit: VisitAttribute): number {
  let at = from;
  for (let count = 0; count < MOST_ATTRIBUTES; count++) {
    const [lead, gap, name, quote] = matchAt(NAME, line, at) ?? [];
    // After a comma, `E=mc2` is a title; only a quoted value makes it an attribute.
    if (lead && name && (quote || !gap?.includes(','))) {
      const start = at + lead.length;
      const end = quote
        ? closingQuote(line, quote, start)
        : start + (matchAt(BARE_VALUE, line, start)?.[0].length ?? 0);
      if (end < 0) {
        return -1;
      }
      visit(name.toLowerCase(), line.slice(start, end).trim());
      at = quote ? end + 1 : end;
    } else {
      const stray = line.includes(',', at) && matchAt(STRAY, line, at);
      if (!stray) {
        break;
      }
      at += stray[0].length;
    }
  }
  return at;
}
