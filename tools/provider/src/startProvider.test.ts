import { parseXmltv } from '@iptv/xmltv';
import { parse } from 'iptv-playlist-parser';
import { COUNTS, SAMPLES, startProvider } from '.';

let provider;
beforeEach(async () => (provider = await startProvider({ password: 'p@ss #1&=%' })));
afterEach(() => provider.stop());

const text = async (url, init?) => (await fetch(url, init)).text();
const status = async (url, init?) => (await fetch(url, init)).status;

async function panel(parameters = {}, base = provider.url) {
  const { username, password } = provider;
  const query = new URLSearchParams({ username, password, ...parameters });
  return JSON.parse(await text(`${base}/player_api.php?${query}`));
}

test('the panel and the playlists offer the same catalogue', async () => {
  const live = await panel({ action: 'get_live_streams' });
  const films = await panel({ action: 'get_vod_streams' });
  const shows = await panel({ action: 'get_series' });
  expect(live.filter(row => row.stream_type === 'live')).toHaveLength(COUNTS.live);
  expect(live.filter(row => row.stream_type === 'radio_streams')).toHaveLength(COUNTS.radio);
  expect([films.length, shows.length]).toEqual([COUNTS.movies, COUNTS.series]);

  for (const address of [provider.playlistUrl, provider.panelPlaylistUrl]) {
    const names = parse(await text(address)).items.map(item => item.name);
    expect(names).toEqual(expect.arrayContaining([...live, ...films].map(row => row.name)));
    expect(names).toContain('Night Shift S02 E03');
  }
});

test('a list can be asked for by category, and a title has details', async () => {
  const news = await panel({ action: 'get_live_streams', category_id: '1' });
  expect(news.map(row => row.name)).toContain('Işık TV');
  expect(news).toHaveLength(4);
  const film = await panel({ action: 'get_vod_info', vod_id: SAMPLES.film.id });
  expect(film.info).toMatchObject({ plot: SAMPLES.film.plot, duration_secs: 900 });
  const show = await panel({ action: 'get_series_info', series_id: SAMPLES.show.id });
  expect(Object.keys(show.episodes)).toEqual(['1', '2']);
});

test('every picture but one dead link is served', async () => {
  const { items } = parse(await text(provider.playlistUrl));
  const statuses = await Promise.all(items.map(item => status(item.tvg.logo)));
  expect(items.filter((_, i) => statuses[i] !== 200).map(item => item.name)).toEqual(['Şölen TV']);
});

test('the guide has no gaps, and agrees with nowAndNext for the next quarter of an hour', async () => {
  const { programmes } = parseXmltv(await text(provider.guideUrl));
  const own = programmes.filter(({ channel }) => channel === SAMPLES.turkishChannel.guideId);
  expect(own.slice(1).map(({ start }) => start)).toEqual(own.slice(0, -1).map(({ stop }) => stop));
  const [now, next] = own.filter(({ stop }) => +stop > Date.now());
  expect(+now.start).toBeLessThan(Date.now());
  expect(+now.stop).toBeGreaterThan(Date.now() + 14 * 60_000);
  expect(provider.nowAndNext('Işık TV')).toEqual({
    now: now.title[0]._value,
    next: next.title[0]._value,
  });
});

test('a wrong password is refused everywhere', async () => {
  expect(await panel({ password: 'other' })).toEqual({ user_info: { auth: 0 } });
  expect(await status(`${provider.url}/live/demo/other/101.ts`)).toBe(401);
  provider.set({ mode: 'wrongPassword' });
  expect(await panel()).toEqual({ user_info: { auth: 0 } });
  expect(await status(provider.panelPlaylistUrl)).toBe(401);
});

test('a variant address changes one client, and a mode changes all', async () => {
  const expired = (await panel({}, `${provider.url}/expired`)).user_info;
  expect(expired.status).toBe('Expired');
  expect(expired.exp_date * 1000).toBeLessThan(Date.now());
  expect((await panel()).user_info.status).toBe('Active');

  provider.set({ mode: 'malformed' });
  expect(await text(provider.playlistUrl)).toMatch(/^#EXTINF/);
  provider.set({ mode: 'timeout' });
  await expect(text(provider.playlistUrl, { signal: AbortSignal.timeout(200) })).rejects.toThrow();
  provider.set({ mode: 'down' });
  await expect(text(provider.playlistUrl)).rejects.toThrow();
});

test('requests are recorded with their headers and outcome', async () => {
  provider.set({ requiredUserAgent: 'Own/1' });
  await text(provider.guideUrl);
  await text(provider.playlistUrl, { headers: { 'User-Agent': 'Own/1' } });
  expect(provider.requests).toMatchObject([
    { kind: 'guide', status: 403 },
    { kind: 'playlist', status: 200, url: '/playlist.m3u', headers: { 'user-agent': 'Own/1' } },
  ]);
});
