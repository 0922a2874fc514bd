const STAMP = String.raw`(?:(\d{1,2}):)?(\d{1,2}):(\d{1,2})(?:[,.](\d{1,3})\d*|:(\d{3}))?`;
const TIMING = new RegExp(String.raw`^${STAMP}\s*(?:--?|[–—])>\s*${STAMP}(?:\s|$)`);
const COUNTER = /^\d+$/;
/** Left by joining files, by exports and by old editors. */
const STRAY_MARKS = /[\ufeff\0\x1a]/g; // eslint-disable-line no-control-regex

const stamp = ([hours, minutes, seconds, fraction, afterColon]: (string | undefined)[]): string =>
  `${[hours, minutes, seconds].map(part => (part ?? '').padStart(2, '0')).join(':')}.${fraction ?? afterColon ?? 0}`;

/**
 * Spells SRT or WebVTT, as people save them, the one way that the parser reads. Positions are left
 * out, since every cue is drawn at the foot of the picture.
 */
export function asWebVtt(text: string): string {
  const lines = text
    .replace(STRAY_MARKS, '')
    .replace(/\u00a0/g, ' ')
    .trim()
    .split(/\r{0,2}\n|\r/)
    .map(line => line.trim());
  // In WebVTT a blank line ends a cue. In SRT only the next cue does.
  const keepsBlanks = lines[0]?.startsWith('WEBVTT');
  const written = ['WEBVTT'];
  let previous = '';
  for (const line of lines) {
    const timing = TIMING.exec(line);
    if (timing || (line.includes('-->') && COUNTER.test(previous))) {
      if (COUNTER.test(previous)) {
        written.pop();
      }
      // The parser would take a cue's first words for settings if they began with "line:" or so.
      written.push('', timing ? `${stamp(timing.slice(1))} --> ${stamp(timing.slice(6))}` : line);
      written.push(' ');
    } else if (line || keepsBlanks) {
      written.push(line);
    } else {
      continue;
    }
    previous = line;
  }
  return written.join('\n');
}
