import { setTimeout as sleep } from 'node:timers/promises';
import { channelNamed, REQUIRED_HEADERS, SAMPLES, startProvider } from '..';
import { mediaFile } from './media';

let provider;
beforeEach(async () => (provider = await startProvider({ withProblems: true })));
afterEach(() => provider.stop());

const open = (kind, file, headers = {}) =>
  fetch(`${provider.url}/${kind}/demo/open-sesame/${file}`, { headers });
const film = headers => open('movie', `${SAMPLES.film.id}.mp4`, headers);

async function openHls(id) {
  const top = await (await open('live', `${id}.m3u8`)).text();
  const address = top.trim().split('\n').pop();
  return async () => (await fetch(address)).text();
}

async function until(isMet) {
  while (!(await isMet())) {
    await sleep(20);
  }
}

test('a film answers range requests', async () => {
  const file = mediaFile('film.mp4');
  const part = await film({ Range: 'bytes=1000-1999' });
  expect(part.status).toBe(206);
  expect(part.headers.get('content-range')).toBe(`bytes 1000-1999/${file.length}`);
  expect(Buffer.from(await part.arrayBuffer())).toEqual(file.subarray(1000, 2000));
  expect((await film({ Range: `bytes=${file.length}-` })).status).toBe(416);
});

test('a film that breaks once refuses its rest once', async () => {
  provider.set({ fault: { type: 'breaks', afterSec: 60, times: 1 } });
  await expect((await film({})).arrayBuffer()).rejects.toThrow();
  expect((await film({ Range: 'bytes=900000-' })).status).toBe(502);
  expect((await film({ Range: 'bytes=900000-' })).status).toBe(206);
});

test('a one-connection account refuses a second stream until the first is released', async () => {
  provider.set({ maxConnections: 1, releaseLagMs: 60_000 });
  const account = `${provider.url}/player_api.php?username=demo&password=open-sesame`;
  const inUse = async () => (await (await fetch(account)).json()).user_info.active_cons;

  const first = await open('live', '101.ts');
  expect([provider.openStreams, await inUse()]).toEqual([1, '1']);
  await first.body.cancel();
  await until(() => provider.openStreams === 0);
  expect([(await open('live', '102.ts')).status, await inUse()]).toEqual([458, '1']);

  provider.set({ releaseLagMs: 0 });
  expect((await open('live', '102.ts')).status).toBe(200);
  expect(provider.peakStreams).toBe(1);
  expect((await open('live', '103.ts')).status).toBe(458);
  expect(provider.peakStreams).toBe(2);
});

test('two HLS streams overlap only if the first is still asked for', async () => {
  const first = await openHls(101);
  await first();
  const second = await openHls(102);
  await second();
  expect(provider.peakStreams).toBe(1);
  await first();
  expect(provider.peakStreams).toBe(2);
});

test('live HLS moves on, and ends when told to', async () => {
  const endless = await openHls(101);
  const before = await endless();
  await until(async () => (await endless()) !== before);
  expect(await endless()).not.toContain('#EXT-X-ENDLIST');

  provider.set({ fault: { type: 'ends', afterSec: 0.1 } });
  const ending = await openHls(101);
  await sleep(150);
  expect(await ending()).toContain('#EXT-X-ENDLIST');
});

test('raw TS ends, breaks or is dropped', async () => {
  provider.set({ fault: { type: 'ends', afterSec: 0.1 } });
  const ended = Buffer.from(await (await open('live', '101.ts')).arrayBuffer());
  expect([ended[0], ended.length % 188]).toEqual([0x47, 0]);

  provider.set({ fault: { type: 'breaks', afterSec: 0.1, times: 1 } });
  await expect((await open('live', '101.ts')).arrayBuffer()).rejects.toThrow();

  const playing = await open('live', '101.ts');
  provider.dropStreams();
  await expect(playing.arrayBuffer()).rejects.toThrow();
});

test('a fault can be held to one stream, one format and a number of times', async () => {
  provider.set({ fault: { type: 'status', status: 503, id: 101, extension: 'm3u8', times: 1 } });
  const statuses = [];
  for (const file of ['102.m3u8', '101.ts', '101.m3u8', '101.m3u8']) {
    statuses.push((await open('live', file)).status);
  }
  expect(statuses).toEqual([200, 200, 503, 200]);
});

test('a ts-only account answers HLS with 405', async () => {
  provider.set({ formats: ['ts'] });
  expect((await open('live', '101.m3u8')).status).toBe(405);
});

test.each([
  ['Refused', {}, 403, null],
  ['Web page', {}, 200, 'text/html; charset=utf-8'],
  ['Needs headers', {}, 403, null],
  ['Needs headers', REQUIRED_HEADERS, 200, 'application/vnd.apple.mpegurl'],
  ['HLS with no extension', {}, 200, 'application/vnd.apple.mpegurl'],
  ['HLS behind a redirect', {}, 200, 'application/vnd.apple.mpegurl'],
])('the problem channel "%s" with %j answers %i', async (name, headers, status, type) => {
  const { id, playlistLines } = channelNamed(name);
  const address = playlistLines?.(provider.url).pop();
  const response = await (address ? fetch(address, { headers }) : open('live', `${id}.m3u8`));
  expect([response.status, response.headers.get('content-type')]).toEqual([status, type]);
});
