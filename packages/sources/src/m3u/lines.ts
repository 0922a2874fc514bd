import { enforceLimit } from '../failure';
import { LIMITS } from '../limits';
import { swap } from '../text/strings';

const OTHER_LINE_ENDS = ['\r\n', '\r', '\u2028', '\u2029'];

export interface LineSplitter {
  push(text: string): void;
  /** Visits and returns the last line if it has no line end. */
  end(): string;
}

/** Visits each line that is not blank, trimmed, whichever way lines end. */
export function createLineSplitter(visit: (line: string) => void): LineSplitter {
  let unfinished = '';
  const pass = (raw: string): string => {
    if (raw.length > LIMITS.entryLength) {
      enforceLimit(raw.length, LIMITS.entryLength);
    }
    const line = raw.trim();
    if (line) {
      visit(line);
    }
    return line;
  };
  return {
    push(text) {
      const lines = OTHER_LINE_ENDS.reduce((all, end) => swap(all, end, '\n'), text).split('\n');
      lines[0] = unfinished + lines[0];
      unfinished = lines.pop() ?? '';
      lines.forEach(pass);
      enforceLimit(unfinished.length, LIMITS.entryLength);
    },
    end: () => pass(unfinished),
  };
}
