import fc from 'fast-check';
import { channel, entry, film, PANEL, PLAYLIST, type TestItem } from '../testing/rig';
import { planStream, type PlanInput } from './planStream';

const plan = (item: TestItem, more: Partial<PlanInput> = {}) =>
  planStream({
    ...item,
    connection: item.locator.type === 'panel' ? PANEL : PLAYLIST,
    platform: 'android',
    outputFormats: [],
    liveFormat: 'auto',
    remembered: null,
    ...more,
  });
const formats = (...input: Parameters<typeof plan>) =>
  plan(...input).candidates.map(({ format }) => format);

test.each<[Partial<PlanInput>, string[]]>([
  [{}, ['ts', 'hls']],
  [{ platform: 'web' }, ['hls', 'ts']],
  [{ platform: 'ios' }, ['hls']],
  [{ platform: 'ios', liveFormat: 'ts', remembered: 'ts' }, ['hls']],
  [{ outputFormats: ['m3u8'] }, ['hls', 'ts']],
  [{ platform: 'web', outputFormats: ['ts', 'rtmp'] }, ['ts', 'hls']],
  [{ remembered: 'hls' }, ['hls', 'ts']],
  [{ remembered: 'hls', liveFormat: 'ts' }, ['ts', 'hls']],
])('a panel’s channel with %j is tried as %j', (input, expected) => {
  expect(formats(channel(7), input)).toEqual(expected);
});

test('a panel’s playlist gets HLS on iOS, and no other address is renamed', () => {
  const urls = (address: string, more = {}) =>
    plan(entry(address), { platform: 'ios', ...more }).candidates.map(({ url }) => url);
  const playlistUrl = 'http://tv.example/get.php?username=ann&password=pw';
  expect(urls('http://tv.example/live/ann/pw/7.ts')).toEqual([
    'http://tv.example/live/ann/pw/7.m3u8',
  ]);
  expect(urls('http://tv.example/ann/pw/7', { connection: { ...PLAYLIST, playlistUrl } })).toEqual([
    'http://tv.example/ann/pw/7',
    'http://tv.example/live/ann/pw/7.m3u8',
  ]);
  expect(urls('http://tv.example/a/b/7.ts')).toEqual([]);
});

test.each([
  ['rtsp://cam.example/1', 'RTSP'],
  ['RTSP://cam.example/1.m3u8', 'RTSP'],
  ['rtspt://cam.example/1', 'RTSP'],
  ['rtmp://tv.example/1', 'RTMP'],
  ['udp://@239.0.0.1:1234', 'UDP/RTP'],
  ['acestream://0123abcd', 'ACESTREAM'],
  ['http://tv.example/a.ism', 'Smooth Streaming'],
  ['http://tv.example/a.ISML/Manifest?token=x.m3u8', 'Smooth Streaming'],
  ['http://tv.example/a.ism/manifest(video)#x.mp4', 'Smooth Streaming'],
  ['http://tv.example/a.ism/Manifest.mp4', 'Smooth Streaming'],
  ['http://tv.example/a%2Eism//', 'Smooth Streaming'],
])('%s is refused as %s', (address, formatName) => {
  const { candidates, refusal } = plan(entry(address));
  expect(refusal).toEqual({ code: 'unsupported_format', formatName });
  expect(candidates.filter(({ format }) => format !== 'hls')).toEqual([]);
});

test('what only looks like Smooth Streaming still plays', () => {
  expect(formats(entry('http://tv.example/a.isml/a.m3u8'))).toEqual(['hls']);
  expect(formats(entry('http://tv.example/a.ism/manifest(format=m3u8-aapl)'))).toEqual(['hls']);
  expect(formats(entry('http://tv.example/a.ts?from=b.ism'))).toEqual(['ts']);
});

test.each(['MKV', 'avi'])('iOS refuses %s by name, and Android plays it', extension => {
  expect(plan(film(1, extension), { platform: 'ios' })).toEqual({
    candidates: [],
    refusal: { code: 'unsupported_format', formatName: extension.toUpperCase() },
  });
  expect(formats(film(1, extension))).toEqual(['file']);
});

test('DRM is refused', () => {
  const locked = entry('http://tv.example/live/a/b/1.m3u8', { drm: true });
  expect(plan(locked)).toEqual({ candidates: [], refusal: { code: 'drm' } });
});

test('no address that Android would take for RTSP or Smooth Streaming is ever planned', () => {
  const parts = '/ a . .ism .ISML %2e ism /Manifest (x) .mp4 .ts ?q= #'.split(' ');
  const address = fc
    .tuple(fc.constantFrom('http', 'HTTPS', 'rtsp', 'Rtspt'), fc.array(fc.constantFrom(...parts)))
    .map(([scheme, path]) => `${scheme}://tv.example/${path.join('')}`);
  fc.assert(
    fc.property(address, text => {
      for (const { url, format } of plan(entry(text)).candidates) {
        const [pathname = ''] = url.split(/[?#]/);
        const isSmooth = /\.isml?(\/(manifest.*)?)?$/i.test(decodeURIComponent(pathname));
        expect(url).toMatch(/^https?:/i);
        expect(isSmooth && format !== 'hls').toBe(false);
      }
    }),
    { seed: 4, numRuns: 2000 },
  );
});
