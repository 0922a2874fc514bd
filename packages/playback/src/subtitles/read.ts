import { decode } from 'html-entities';
import { parseText } from 'media-captions';
import { asWebVtt } from './asWebVtt';
import { inPlayingOrder, type Cue } from './cues';
import { SubtitleError } from './problem';

/** The two formats' own styling. Anything else between angle brackets is the author's text. */
const STYLING =
  /<\/?(?:[biusc]|font|v|lang|ruby|rt)(?:[.\s][^<>]{0,200})?>|<[\d:]{5,9}\.\d{3}>|\{\\[^{}]{0,200}\}/gi;
const LINE_BREAK = /<br ?\/?>|\\N/g;
const MAX_CUE_LENGTH = 1000;

const plainText = (text: string): string =>
  decode(text.slice(0, MAX_CUE_LENGTH).replace(STYLING, '').replace(LINE_BREAK, '\n'), {
    scope: 'strict',
  }).trim();

/** Reads SRT or WebVTT. A damaged cue is left out; a file with no whole cue is refused. */
export async function readSubtitles(text: string): Promise<Cue[]> {
  const { cues } = await parseText(asWebVtt(text), { type: 'vtt', errors: false });
  const texts = cues
    .map(cue => ({
      startMs: Math.round(cue.startTime * 1000),
      endMs: Math.round(cue.endTime * 1000),
      text: plainText(cue.text),
    }))
    .filter(cue => cue.text);
  if (texts.length === 0) {
    throw new SubtitleError('unreadable');
  }
  return inPlayingOrder(texts);
}
