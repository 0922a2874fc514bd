export interface TimedText {
  startMs: number;
  endMs: number;
  text: string;
}

export interface Cue extends TimedText {
  /** The latest end of this cue and all before it, which bounds the search for overlaps. */
  reachMs: number;
}

/** More would cover the picture. */
const MAX_SHOWN_AT_ONCE = 3;

export function inPlayingOrder(texts: TimedText[]): Cue[] {
  let reachMs = 0;
  return [...texts]
    .sort((a, b) => a.startMs - b.startMs)
    .map(text => ({ ...text, reachMs: (reachMs = Math.max(reachMs, text.endMs)) }));
}

function countStarted(cues: readonly Cue[], atMs: number): number {
  let [low, high] = [0, cues.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((cues[middle]?.startMs ?? Infinity) <= atMs) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** What to show at a position of the video. A positive delay shows every line later. */
export function textAt(cues: readonly Cue[], positionSec: number, delayMs: number): string {
  const atMs = Math.round(positionSec * 1000) - delayMs;
  const shown: string[] = [];
  for (let index = countStarted(cues, atMs) - 1; shown.length < MAX_SHOWN_AT_ONCE; index--) {
    const cue = cues[index];
    if (!cue || cue.reachMs <= atMs) {
      break;
    }
    if (cue.endMs > atMs) {
      shown.unshift(cue.text);
    }
  }
  return shown.join('\n');
}
