import { gzipSync } from 'node:zlib';
import { checkPanel, checkPlaylist, entry, m3u, programme, tv } from '../testing/harness';

// The real limits take minutes and gigabytes to reach.
const ENTRIES = 3000;
const BYTES = 400_000;
jest.mock('../limits', () => {
  const actual = jest.requireActual('../limits');
  return { ...actual, LIMITS: { ...actual.LIMITS, entries: 3000, unpackedBytes: 400_000 } };
});

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index + 1));
const entries = count => m3u(...times(count, id => entry(`,Channel ${id}`, `${id}.m3u8`)));
const streams = count => JSON.stringify(times(count, id => ({ stream_id: id, name: `No ${id}` })));
const RIDGE = m3u(entry(' tvg-id="ridge.tv",Ridge'));
const ofLength = bytes => RIDGE.padEnd(bytes, '# a comment\n');

test.each([
  ['as many entries as allowed', entries(ENTRIES), ENTRIES],
  ['as many bytes as allowed', ofLength(BYTES), 1],
  ['as many bytes as allowed, packed', gzipSync(ofLength(BYTES)), 1],
])('a playlist of %s is taken whole', async (_, reply, live) => {
  const { report } = await checkPlaylist(reply);
  expect([report.verdict, report.counts.live]).toEqual(['ok', live]);
});

test.each([
  ['one entry too many', entries(ENTRIES + 1)],
  ['too many entries with no address', RIDGE + '#EXTINF:-1,Lost\n'.repeat(ENTRIES)],
  ['entries without end', { body: RIDGE, repeated: entries(100), then: 'repeat' }],
  ['one byte too many', ofLength(BYTES + 1)],
  ['one byte too many, packed', gzipSync(ofLength(BYTES + 1))],
  [
    'packed bytes without end that unpack to nothing',
    {
      body: gzipSync(RIDGE),
      repeated: Buffer.concat(times(500, () => gzipSync(''))),
      then: 'repeat',
    },
  ],
])('a playlist of %s is too large, and commits nothing', async (_, reply) => {
  const { report, committed } = await checkPlaylist(reply);
  expect([report.verdict, committed]).toEqual(['too_large', []]);
});

test('a panel whose only list is too long is too large', async () => {
  const { report, committed } = await checkPanel({
    get_live_streams: streams(ENTRIES + 1),
    get_vod_streams: '[]',
    get_series: '[]',
  });
  expect([report.verdict, committed]).toEqual(['too_large', []]);
});

test('a panel’s lists count together, and the one that passes the limit is left out', async () => {
  const { report, committed } = await checkPanel({
    get_live_streams: streams(ENTRIES - 10),
    get_vod_streams: streams(11),
  });
  expect(report).toMatchObject({ verdict: 'ok', counts: { live: ENTRIES - 10, movie: 0 } });
  expect(report.warnings).toContain('list_failed');
  expect(committed).not.toContain('movie');
});

test('a guide of too many bytes leaves the source ok', async () => {
  const guide = gzipSync(tv(...times(4000, () => programme('ridge.tv', 'Old', -9000, -8900))));
  const { report, committed } = await checkPlaylist(RIDGE, { guide });
  expect([report.verdict, report.guide.problem]).toEqual(['ok', 'too_large']);
  expect(committed).toEqual(['playlist']);
});
