import { enforceLimit } from '../failure';
import { LIMITS } from '../limits';

const OPENING = /^\s*[[{]|\[\s*[{\]]|\{\s*"/;
const WEB_PAGE = /<(?:!doctype|html|script|style)/i;
const STRUCTURE = /["[\]{},]/g;

/** Where the JSON starts, past any warning that PHP printed first; -1 when there is none. */
export function jsonStart(text: string): number {
  const found = OPENING.exec(text);
  const isInPage = found && WEB_PAGE.test(text.slice(0, found.index));
  return found && !isInPage ? found.index + found[0].search(/[[{]/) : -1;
}

function tryParse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A whole reply, without what PHP printed around it. Undefined when it is not JSON. */
export function parseReply(text: string): unknown {
  const start = jsonStart(text);
  const end = text.lastIndexOf(text[start] === '[' ? ']' : '}');
  return start < 0 ? undefined : tryParse(text.slice(start, end + 1));
}

function stringEnd(text: string, opening: number): number {
  for (let at = text.indexOf('"', opening + 1); at >= 0; at = text.indexOf('"', at + 1)) {
    let before = at - 1;
    while (text[before] === '\\') {
      before--;
    }
    if ((at - before) % 2) {
      return at;
    }
  }
  return -1;
}

export interface JsonListReader {
  /** Returns the rows that this text completes; one that is not valid JSON is undefined. */
  push(text: string): unknown[];
  /** `isWhole` is whether the closing bracket came. */
  end(): { rows: unknown[]; isWhole: boolean };
}

/** Reads a list, or an object keyed by index, whose opening is in the first text pushed. */
export function createJsonListReader(): JsonListReader {
  let rest = '';
  let opening = '';
  let isClosed = false;

  /** Text that starts at a row and parses as a list must also end at one. */
  function takeBatch(): unknown[] | undefined {
    const end = opening === '[' ? rest.lastIndexOf('},') + 1 : 0;
    const rows = end ? (tryParse(`[${rest.slice(0, end)}]`) as unknown[] | undefined) : undefined;
    if (rows) {
      rest = rest.slice(end + 1);
    }
    return rows;
  }

  /** The slow way, for the last row and for text whose batch ended inside a row or held a bad one. */
  function takeOneByOne(): unknown[] {
    const rows: unknown[] = [];
    let rowStart = 0;
    let depth = 0;
    STRUCTURE.lastIndex = 0;
    for (let found; !isClosed && (found = STRUCTURE.exec(rest));) {
      const sign = found[0];
      if (sign === '"') {
        STRUCTURE.lastIndex = stringEnd(rest, found.index) + 1 || rest.length;
      } else if (sign === '[' || sign === '{') {
        depth++;
      } else if (depth) {
        depth -= sign === ',' ? 0 : 1;
      } else {
        const row = rest.slice(rowStart, found.index).trim();
        if (row) {
          rows.push(opening === '[' ? tryParse(row) : Object.values(tryParse(`{${row}}`) ?? {})[0]);
        }
        rowStart = found.index + 1;
        isClosed = sign === (opening === '[' ? ']' : '}');
      }
    }
    rest = isClosed ? '' : rest.slice(rowStart);
    return rows;
  }

  return {
    push(text) {
      if (opening) {
        rest += text;
      } else {
        const start = jsonStart(text);
        opening = text.charAt(start);
        rest = opening && text.slice(start + 1);
      }
      const rows = (isClosed ? undefined : takeBatch()) ?? takeOneByOne();
      enforceLimit(rest.length, LIMITS.entryLength);
      return rows;
    },
    end: () => ({ rows: takeOneByOne(), isWhole: isClosed }),
  };
}
