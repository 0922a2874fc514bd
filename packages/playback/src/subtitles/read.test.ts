import fc from 'fast-check';
import { clampDelay, decodeSubtitles, readSubtitles, textAt } from '.';
import { inPlayingOrder } from './cues';

const SRT =
  '1\n00:00:02,000 --> 00:00:05,500\nIşık söndü.\nŞimdi ne olacak?\n\n2\n01:00:10,250 --> 01:00:13,000\n1984\n';
const CUES = [
  [2000, 5500, 'Işık söndü.\nŞimdi ne olacak?'],
  [3_610_250, 3_613_000, '1984'],
];

const read = async text =>
  (await readSubtitles(text)).map(cue => [cue.startMs, cue.endMs, cue.text]);
const textOf = async words => (await read(`1\n00:00:01,000 --> 00:00:02,000\n${words}`))[0][2];
const decode = (bytes, contentType = null, picked = null) =>
  decodeSubtitles({ bytes, contentType }, picked);

describe('reading', () => {
  test.each([
    ['clean', SRT],
    ['Windows line ends', SRT.replace(/\n/g, '\r\n')],
    ['line ends converted twice', SRT.replace(/\n/g, '\r\r\n')],
    ['old Mac line ends', SRT.replace(/\n/g, '\r')],
    ['spaces at line ends', SRT.replace(/\n/g, ' \t\n')],
    ['a blank after every line', SRT.replace(/\n/g, '\n\n')],
    ['no-break spaces', SRT.replace(/ /g, '\u00a0')],
    ['no blank between cues', SRT.replace('\n\n', '\n')],
    ['a title above', `My film\n\n${SRT}`],
    ['no counters', SRT.replace(/^[12]\n/gm, '')],
    ['dots for commas', SRT.replace(/,/g, '.')],
    ['short times', SRT.replace('00:00:02,000 --> 00:00:05,500', '0:0:2 --> 0:00:05,5')],
    ['a tight or autocorrected arrow', SRT.replace(' --> ', '-->').replace(' --> ', ' —> ')],
    ['coordinates', SRT.replace('05,500', '05,500 X1:10 X2:90')],
    ['a mark left by joining files', SRT.replace('\n2\n', '\n\ufeff2\n')],
    ['cues out of order', SRT.split('\n\n').reverse().join('\n\n')],
    ['an empty cue', `0\n00:00:00,000 --> 00:00:01,000\n\n${SRT}`],
    ['a damaged cue', SRT.replace('\n2\n', '\n2\n00:xx --> 00:07\nlost\n\n3\n')],
    [
      'WebVTT',
      'WEBVTT - film\nLanguage: tr\n\nSTYLE\n::cue { color: red }\n\nopening\n00:02.000 --> 00:05.500 line:0\n<v Ayşe>Işık söndü.</v>\nŞimdi <00:04.000>ne olacak?\n\nNOTE a remark\n\n01:00:10.250 --> 01:00:13.000\n<c.year>1984</c>',
    ],
  ])('%s', async (_, text) => {
    expect(await read(text)).toEqual(CUES);
  });

  test.each([
    ['{\\an8}<i>Quiet</i>, <font color="#f00">please</font>', 'Quiet, please'],
    ['Tom &amp; Jerry &copy 3 < 4', 'Tom & Jerry &copy 3 < 4'],
    ['<script>alert(1)</script><img src=x>', '<script>alert(1)</script><img src=x>'],
    ['size: large', 'size: large'],
    ['NOTE this --> that', 'NOTE this --> that'],
  ])('%s shows as plain text', async (written, shown) => {
    expect(await textOf(written)).toBe(shown);
  });

  test.each(['', '<html><body>Sign in</body></html>', '{1}{25}MicroDVD', 'WEBVTT\n\nNOTE none'])(
    'refuses %j',
    async text => {
      await expect(readSubtitles(text)).rejects.toMatchObject({ problem: 'unreadable' });
    },
  );

  test('gives back any cues that were written', async () => {
    const time = ms => new Date(ms).toISOString().slice(11, 23).replace('.', ',');
    const cue = fc.tuple(
      fc.nat(36_000_000),
      fc.integer({ min: 1, max: 9000 }),
      fc.stringMatching(/^[a-zğış0-9][a-zğış0-9 :,.?-]{0,30}[a-z0-9.]$/),
    );
    await fc.assert(
      fc.asyncProperty(fc.uniqueArray(cue, { minLength: 1, selector: c => c[0] }), async cues => {
        const timed = cues.map(([start, length, text]) => [start, start + length, text]);
        const srt = timed.map(
          ([a, b, text], n) => `${n + 1}\n${time(a)} --> ${time(b)}\n${text}\n`,
        );
        expect(await read(srt.join('\n'))).toEqual(timed.sort((a, b) => a[0] - b[0]));
      }),
      { seed: 7 },
    );
  });
});

describe('decoding', () => {
  const turkish = Uint8Array.of(0x49, 0xfe, 0xfd, 0x6b, 0x20, 0xdd, 0xf0);

  test('follows a byte-order mark, a declared charset or the choice', () => {
    expect(decode(Buffer.from('\ufeffIşık İğ', 'utf16le'), 'text/plain; charset=utf-8')).toBe(
      'Işık İğ',
    );
    expect(decode(turkish, 'text/plain; charset=ISO-8859-9')).toBe('Işık İğ');
    expect(decode(turkish, 'text/plain; charset=ISO-8859-1', 'windows-1254')).toBe('Işık İğ');
  });

  test('names the cause when it cannot', () => {
    expect(() => decode(turkish)).toThrow('encoding');
    expect(() => decode(Buffer.from('00:ş', 'utf16le'))).toThrow('encoding');
    expect(() => decode(Buffer.from('PK\x03\x04...'))).toThrow('packed');
    expect(() => decode(new Uint8Array(2 * 1024 * 1024 + 1))).toThrow('too_large');
  });
});

describe('timing', () => {
  test('a delay of +1.5 s shows a line that much later', async () => {
    const cues = await readSubtitles(SRT);
    const shown = [3.4, 3.5, 6.9, 7].map(position => textAt(cues, position, 1500) !== '');
    expect(shown).toEqual([false, true, true, false]);
  });

  test('finds what a plain scan finds, overlaps included', () => {
    const spans = fc.array(fc.tuple(fc.nat(200), fc.integer({ min: 1, max: 80 })));
    fc.assert(
      fc.property(spans, fc.nat(300), (pairs, atMs) => {
        const cues = inPlayingOrder(
          pairs.map(([startMs, length], n) => ({ startMs, endMs: startMs + length, text: `${n}` })),
        );
        const active = cues.filter(cue => cue.startMs <= atMs && atMs < cue.endMs).slice(-3);
        expect(textAt(cues, atMs / 1000, 0)).toBe(active.map(cue => cue.text).join('\n'));
      }),
      { seed: 7 },
    );
  });

  test('the delay keeps to tenths within ten seconds', () => {
    expect([1549, -20, 10_100, -99_000, NaN].map(clampDelay)).toEqual([
      1500, 0, 10_000, -10_000, 0,
    ]);
  });
});
