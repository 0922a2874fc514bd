import fc from 'fast-check';
import { gzipSync } from 'node:zlib';
import { SourceFailure } from './failure';
import { DEFAULT_SOURCE_OPTIONS } from './model/connection';
import { openBody } from './net/body';
import { createSession } from './net/session';
import { systemClock } from './net/systemClock';
import { entry, m3u } from './testing/harness';
import { readGuide, readJsonList, readPlaylist } from './testing/readText';
import { UNTIDY_GUIDE, UNTIDY_PLAYLIST } from './testing/untidySamples';
import { readLogin } from './xtream/account';
import { readDetails } from './xtream/details';
import { panelRow } from './xtream/panelRow';

const SEEDED = { seed: 20300504, numRuns: 300 };
const cuts = fc.array(fc.nat(), { maxLength: 40 });

function split(whole, places, from = 0) {
  const ends = places.map(place => from + (place % (whole.length + 1))).sort((a, b) => a - b);
  return [0, ...ends].map((start, index) => whole.slice(start, ends[index]));
}

async function textOf(chunks) {
  const network = { clock: systemClock, platform: 'android', isOnline: () => true };
  const session = createSession(network, DEFAULT_SOURCE_OPTIONS, new AbortController().signal);
  const read = async () => chunks.shift() ?? null;
  let text = '';
  const body = await openBody(session, { header: () => null, read }, 1000);
  await body.eachPiece(piece => {
    text += piece;
  });
  return text;
}

test.each([
  ['playlist', readPlaylist, UNTIDY_PLAYLIST],
  ['guide', readGuide, UNTIDY_GUIDE],
])('any split of a %s gives the same rows', (_, read, text) => {
  const whole = read(text);
  expect(read(text.split(''))).toEqual(whole);
  fc.assert(
    fc.property(cuts, places => expect(read(split(text, places))).toEqual(whole)),
    SEEDED,
  );
});

test('any split of any JSON list gives its rows, and no part of it passes as whole', () => {
  const tricky = fc.constantFrom('},{', '"}]', '\\', [{ a: 1 }, { b: [] }]);
  const rows = fc.array(fc.dictionary(fc.string(), fc.oneof(tricky, fc.jsonValue())), {
    minLength: 1,
  });
  fc.assert(
    fc.property(rows, cuts, fc.boolean(), fc.nat(2), fc.nat(), (list, places, keyed, indent, n) => {
      const text = JSON.stringify(keyed ? { ...list } : list, null, indent);
      expect(readJsonList(split(text, places, 1))).toEqual({
        rows: JSON.parse(JSON.stringify(list)),
        isWhole: true,
      });
      expect(readJsonList(text.slice(0, n % text.length)).isWhole).toBe(false);
    }),
    SEEDED,
  );
});

test('any split of the bytes gives the same text, packed or not', async () => {
  const text = Array.from({ length: 90 }, (_, n) => `${n * n}${UNTIDY_PLAYLIST}`).join('');
  const plain = Buffer.from(text);
  const forms = [
    plain,
    Buffer.from(`\ufeff${text}`, 'utf16le'),
    gzipSync(plain),
    gzipSync(gzipSync(plain, { level: 0 })),
    Buffer.concat([gzipSync(plain.subarray(0, 999)), gzipSync(plain.subarray(999))]),
    Buffer.concat([gzipSync(plain), Buffer.from('\n')]),
    Buffer.concat([gzipSync(plain), Buffer.alloc(512)]),
  ];
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...forms), cuts, async (bytes, places) => {
      expect((await textOf(split(bytes, places))) === text).toBe(true);
    }),
    { ...SEEDED, numRuns: 60 },
  );
});

test('a gzip file cut anywhere in its data is incomplete', async () => {
  const packed = gzipSync(UNTIDY_GUIDE);
  for (let length = 2; length < packed.length - 9; length++) {
    await expect(textOf([packed.subarray(0, length)])).rejects.toThrow('incomplete');
  }
});

test('no text throws anything but a verdict', () => {
  const tokens = [UNTIDY_PLAYLIST, UNTIDY_GUIDE, '[{"a":"\\"},{"},null]'].flatMap(text =>
    text.split(/(?<=[\s"<>=,|:/])/),
  );
  const soup = fc.array(
    fc.oneof(fc.constantFrom(...tokens), fc.constantFrom('\n', '\ud800', '%', '#EXTINF:', '|a=')),
    { maxLength: 150, size: 'max' },
  );
  fc.assert(
    fc.property(soup, fc.constantFrom(readPlaylist, readGuide, readJsonList), (pieces, read) => {
      try {
        return Array.isArray(read(pieces).rows);
      } catch (error) {
        return error instanceof SourceFailure;
      }
    }),
    { ...SEEDED, numRuns: 1500 },
  );
});

test('a long line of one repeated token is read, not searched for ever', () => {
  const tokens = [
    ' ',
    'a',
    '/',
    '"',
    'a="b"c ',
    ',',
    '1',
    '.',
    '<',
    '<a',
    '[',
    '&',
    '|',
    '<tv ',
    '<title>',
    '\\',
  ];
  for (const token of tokens) {
    const long = token.repeat(300_000 / token.length);
    const playlist = readPlaylist([
      `#EXTM3U url-tvg="a${long}a"\n#EXTINF:-1 ${long}x\n${long}x\n#EXTINF:-1,${long}\n`,
      `#EXTHTTP:${long}x\nhttp://${long}/${long}.x\n${entry(',Last')}`,
    ]);
    expect(playlist.rows.at(-1).name).toBe('Last');
    const element = `<programme channel="a" ${long} start='2030'><title>${long}</title>`;
    expect(readGuide([element, '</tv>']).isWhole).toBe(true);
    expect(readJsonList(['[', `${long}x`]).isWhole).toBe(false);
  }
});

test('no JSON value throws in place of a row, an account or details', () => {
  const names = 'user_info exp_date auth info episodes id stream_id name cover category_ids year 1';
  const { value } = fc.letrec(tie => ({
    value: fc.oneof(
      { depthSize: 'small' },
      fc.jsonValue({ maxDepth: 1 }),
      fc.dictionary(fc.constantFrom(...names.split(' ')), tie('value')),
      fc.array(tie('value'), { maxLength: 3 }),
    ),
  }));
  fc.assert(
    fc.property(value, reply => {
      expect(panelRow('movie', reply, () => null)?.key ?? 'movie:').toMatch(/^movie:/);
      expect(readLogin(reply, 0)).toBeDefined();
      expect(readDetails(reply, () => null).episodes).toBeInstanceOf(Array);
    }),
    SEEDED,
  );
});

test('keys survive shuffling, a new host and a new password', () => {
  const entries = Array.from({ length: 24 }, (_, n) =>
    [
      entry(`,Channel ${n}`, `ayla/WORD/${n + 1}`),
      entry(` tvg-id="c${n}",Channel`, `hls/x.m3u8?token=WORD${n}`),
      entry(`,Show${' 2'.repeat(n % 3)} S01E${n}`, `files/e${n}.mp4`),
      entry(`,Film ${n}`, `movie/ayla/WORD/${n}.mkv`),
    ].at(n % 4),
  );
  const keysOf = text =>
    readPlaylist(text)
      .rows.map(row => `${row.name} ${row.key} ${row.episode?.showKey}`)
      .sort();
  const before = keysOf(m3u(...entries));
  expect(new Set(before).size).toBe(24);
  fc.assert(
    fc.property(fc.shuffledSubarray(entries, { minLength: 24 }), shuffled => {
      const moved = m3u(...shuffled)
        .replaceAll('WORD', 'new')
        .replaceAll(':9/', ':19/');
      expect(keysOf(moved)).toEqual(before);
    }),
    SEEDED,
  );
});
