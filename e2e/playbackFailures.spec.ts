import { SAMPLES, type Provider } from '@iptv-player/provider';
import { readFile } from 'node:fs/promises';
import { expect, shot, test } from './support/fixtures';
import { expectMoving, tapControl } from './support/player';
import { button, openTab, openTitle, playChannel, startWithSource, text } from './support/steps';
import { streamsOpened } from './support/streams';

const { channel, tsChannel, film } = SAMPLES;

type Changes = Parameters<Provider['set']>[0];
const answering = (status: number): Changes => ({ fault: { type: 'status', status } });

const STREAM_FAULTS: [Changes, string][] = [
  [answering(403), 'The provider refused this stream (403)'],
  [answering(404), 'This stream is gone (404)'],
  [answering(500), 'The provider has a problem (500)'],
  [answering(429), 'Too many requests'],
  [{ fault: { type: 'html' } }, 'This is not a video'],
  [{ mode: 'down' }, 'The provider cannot be reached'],
];
const ACCOUNT_FAULTS: [Changes, string][] = [
  [{ mode: 'wrongPassword' }, 'Wrong username or password'],
  [{ mode: 'expired' }, 'Your account has expired'],
  [{ mode: 'disabled' }, 'The provider has disabled your account'],
];
const UNDECODABLE: [Changes, string] = [
  { fault: { type: 'undecodable' } },
  'Unsupported format or codec',
];

const CASES = [
  ['a panel’s channel', 'xtream', channel, [...STREAM_FAULTS, ...ACCOUNT_FAULTS]],
  ['a panel’s film', 'xtream', film, [...STREAM_FAULTS, ...ACCOUNT_FAULTS, UNDECODABLE]],
  ['a playlist’s HLS channel', 'm3u', channel, [...STREAM_FAULTS, UNDECODABLE]],
  ['a playlist’s TS channel', 'm3u', tsChannel, [...STREAM_FAULTS, UNDECODABLE]],
] as const;

for (const [what, type, item, faults] of CASES) {
  test(`each fault of ${what} has its own message, and Retry plays it`, async ({
    page,
    provider,
  }) => {
    await startWithSource(page, provider, type);
    await (item === film ? openTitle(page, 'Movies', film.name) : openTab(page, 'Live'));
    let start = button(page, item === film ? 'Play' : item.name);
    for (const [changes, message] of faults) {
      provider.set({ mode: 'ok', fault: null, ...changes });
      const before = streamsOpened(provider).length;
      await start.click();
      await expect(text(page, message)).toBeVisible();
      if (message === 'Too many requests') {
        // A plain video element hides the status, so a film needs one probe.
        expect(streamsOpened(provider).length - before).toBe(item === film ? 2 : 1);
      }
      start = button(page, 'Retry');
    }
    provider.set({ mode: 'ok', fault: null });
    await start.click();
    await expectMoving(page);
  });
}

test('a provider that never answers ends in a timeout', async ({ page, provider }) => {
  await page.clock.install();
  await startWithSource(page, provider, 'm3u');
  provider.set({ fault: { type: 'noAnswer' } });
  await playChannel(page, channel.name);
  await expect(text(page, 'Connecting…')).toBeVisible();
  await expect(async () => {
    await page.clock.runFor(2000);
    expect(await text(page, 'The stream did not start in time').count()).toBe(1);
  }).toPass({ intervals: [20] });
});

test('another device’s stream is waited for, then named', async ({ page, provider }) => {
  await page.clock.install();
  await startWithSource(page, provider);
  provider.set({ maxConnections: 1, connectionsElsewhere: 1 });
  await playChannel(page, channel.name);
  for (const [index, seconds] of [1, 2, 3, 4, 4, 4].entries()) {
    await expect(text(page, `Waiting for a free connection (${index + 1} of 6)…`)).toBeVisible();
    await page.clock.runFor(seconds * 1000 - 500);
  }
  await expect(text(page, '1 of 1 connections in use')).toBeVisible();
  await shot(page, 'playback-connection-limit');
  provider.set({ connectionsElsewhere: 0 });
  await button(page, 'Retry').click();
  await expectMoving(page);
});

test('what cannot play is refused by name, and can be handed to another player', async ({
  page,
  provider,
}) => {
  provider.set({ withProblems: true });
  await startWithSource(page, provider, 'm3u');
  await openTab(page, 'Live');
  await button(page, /^Problems/).click();
  for (const [name, message, offers] of [
    ['RTSP camera', 'RTSP cannot be played here', 1],
    ['Smooth Streaming', 'Smooth Streaming cannot be played here', 1],
    ['DRM protected', 'This stream is protected by DRM', 0],
  ] as const) {
    await button(page, name).click();
    await expect(text(page, message)).toBeVisible();
    await expect(button(page, 'Open in another player')).toHaveCount(offers);
    await tapControl(page, 'Back');
  }
  expect(provider.requests.filter(({ url }) => /smooth|protected/.test(url))).toEqual([]);

  await button(page, 'Needs headers').click();
  await expect(text(page, 'The provider refuses this stream to browsers')).toBeVisible();
  await shot(page, 'playback-needs-headers');
  const download = page.waitForEvent('download');
  await button(page, 'Open in another player').click();
  const playlist = await readFile(await (await download).path(), 'utf8');
  expect(playlist).toContain('#EXTVLCOPT:http-referrer=https://portal.example/\n');
  expect(playlist).toContain(`\n${provider.url}/media/live/`);
});
