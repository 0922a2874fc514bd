import { refuse, send } from '../exchange';
import { times } from '../random';
import { mediaPlaylist, type HlsStream } from './hls';
import { DUBBED_DURATION_SEC, segmentsOf } from './media';

const CUE_SEC = 5;

// The two kinds of track name their languages differently, as real ones do.
const LANGUAGES = [
  { id: 'en', name: 'English', audio: 'eng', cue: 'English subtitle' },
  { id: 'tr', name: 'Türkçe', audio: 'tur', cue: 'Türkçe altyazı' },
];

const cueTime = (seconds: number): string => new Date(seconds * 1000).toISOString().slice(11, 23);

/** A numbered cue is on screen at every moment. ffmpeg starts its streams 1.4 s in. */
function subtitles(text: string): string {
  const cues = times(DUBBED_DURATION_SEC / CUE_SEC, index => {
    const span = `${cueTime(index * CUE_SEC)} --> ${cueTime((index + 1) * CUE_SEC)}`;
    return `${span}\n${text} ${index + 1}\n`;
  });
  return ['WEBVTT\nX-TIMESTAMP-MAP=MPEGTS:126000,LOCAL:00:00:00.000\n', ...cues].join('\n');
}

/** A film over HLS with English (the default) and Turkish sound, and subtitles in both. */
export const dubbedTitle: HlsStream = {
  renditions: folder => [
    ...LANGUAGES.flatMap(({ id, name, audio }) => [
      `#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="audio",NAME="${name}",LANGUAGE="${audio}",` +
        `DEFAULT=${id === 'en' ? 'YES' : 'NO'},AUTOSELECT=YES,URI="${folder}/audio-${id}.m3u8"`,
      `#EXT-X-MEDIA:TYPE=SUBTITLES,GROUP-ID="text",NAME="${name}",LANGUAGE="${id}",` +
        `DEFAULT=NO,AUTOSELECT=NO,URI="${folder}/text-${id}.m3u8"`,
    ]),
    '#EXT-X-STREAM-INF:BANDWIDTH=100000,CODECS="avc1.64001e,mp4a.40.2",AUDIO="audio",SUBTITLES="text"',
    `${folder}/video.m3u8`,
  ],

  answer(exchange, file) {
    const [track = '', part] = file.split('.');
    const language = LANGUAGES.find(({ id }) => track === `text-${id}`);
    if (language) {
      const whole = { file: `${track}.vtt`, durationSec: DUBBED_DURATION_SEC };
      return part === 'vtt'
        ? send(exchange, 'vtt', subtitles(language.cue))
        : send(exchange, 'm3u8', mediaPlaylist([whole], 0, true));
    }
    if (!/^(video|audio-(en|tr))$/.test(track)) {
      return refuse(exchange, 404);
    }
    const segments = segmentsOf(`dubbed-${track.replace('audio-', '')}`);
    const segment = segments[Number(part)];
    const parts = segments.map(({ durationSec }, i) => ({ file: `${track}.${i}.ts`, durationSec }));
    return segment
      ? send(exchange, 'ts', segment.bytes)
      : send(exchange, 'm3u8', mediaPlaylist(parts, 0, true));
  },
};
