import { streamAddress } from './streamAddress';
import { describeStream } from './streamFormat';

const PANEL = { type: 'xtream', serverUrl: 'tv.example/x/', username: 'a b', password: 'q#7/+' };
const live = { type: 'panel', folder: 'live', id: '7', extension: null };

test('a panel’s addresses are built from the login as it is now', () => {
  expect(streamAddress(PANEL, live)).toBe('http://tv.example/x/live/a%20b/q%237%2F%2B/7.ts');
  expect(streamAddress(PANEL, live, 'm3u8')).toMatch(/\/7\.m3u8$/);
  expect(streamAddress(PANEL, { ...live, folder: 'movie', extension: 'MKV' })).toMatch(
    /\/movie\/.*\/7\.MKV$/,
  );
});

test('a playlist link that a panel answered plays as that panel', () => {
  const link = { type: 'm3u', playlistUrl: 'http://tv.example/get.php?username=a&password=b' };
  expect(streamAddress(link, live)).toBe('http://tv.example/live/a/b/7.ts');
});

test.each([
  ['http://tv.example/a.M3U8?b=c.ts', {}, 'hls', 'android ios web'],
  ['http://tv.example/a.b/7', {}, 'unknown', 'android ios web'],
  ['https://tv.example/7.ts', {}, 'ts', 'android web'],
  ['http://tv.example/a.mkv', {}, 'mkv', 'android web'],
  ['http://tv.example/a', { formatHint: 'dash' }, 'dash', 'android'],
  ['http://tv.example/a.mpd', { drm: true }, 'drm', ''],
  ['http://tv.example/a.isml/.m3u8', {}, 'hls', 'android ios web'],
  ['http://tv.example/a.ISM/Manifest(x=1)?a.m3u8', {}, 'ism', ''],
  ['http://tv.example/a.ism/Manifest(format=m3u8-aapl)', {}, 'hls', 'android ios web'],
  ['RTSP://tv.example/a.m3u8', {}, 'rtsp', ''],
  ['udp://@127.0.0.1:9', {}, 'udp', ''],
  ['file:///a.mp4', {}, 'other_scheme', ''],
  ['https://www.youtube.com/watch?v=1', {}, 'web_page', ''],
])('%s %j is %s and plays on: %s', (address, more, format, platforms) => {
  const locator = { type: 'playlist', address, formatHint: null, drm: false, ...more };
  const playing = ['android', 'ios', 'web'].filter(each => describeStream(locator, each).playable);
  expect([describeStream(locator, 'web').format, playing.join(' ')]).toEqual([format, platforms]);
});
