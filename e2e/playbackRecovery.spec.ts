import { SAMPLES } from '@iptv-player/provider';
import { expect, shot, test } from './support/fixtures';
import { expectMoving, isPaused, positionOf } from './support/player';
import { button, openTitle, playChannel, startWithSource, text } from './support/steps';
import { streamsOpened } from './support/streams';

const { channel, tsChannel, film } = SAMPLES;
const RECONNECTING = 'Reconnecting (1 of 5)…';

for (const [format, { id, name }] of [
  ['m3u8', channel],
  ['ts', tsChannel],
] as const) {
  test(`a channel that ends, then stalls, reconnects each time: ${format}`, async ({
    page,
    provider,
  }) => {
    await page.clock.install();
    await startWithSource(page, provider, 'm3u');
    provider.set({ fault: { type: 'ends', afterSec: 4, times: 1 } });
    await playChannel(page, name);
    await expectMoving(page);
    provider.set({ fault: { type: 'stalls', afterSec: 6, times: 1 } });
    await expect.poll(() => streamsOpened(provider)).toHaveLength(2);
    await expectMoving(page);

    await expect(text(page, 'Buffering…')).toBeVisible();
    // The stream really stands still, so the watchdog's seconds need not be real ones.
    await expect(async () => {
      await page.clock.runFor(1000);
      expect(await text(page, 'Reconnecting (2 of 5)…').count()).toBe(1);
    }).toPass({ intervals: [20] });
    await expectMoving(page);
    expect(streamsOpened(provider)).toEqual(Array(3).fill(`${id}.${format}`));
    expect(provider.peakStreams).toBe(1);
  });
}

test('a film carries on from where it broke', async ({ page, provider }) => {
  await startWithSource(page, provider);
  provider.set({ fault: { type: 'breaks', afterSec: 60, times: 1 }, delayMs: 200 });
  await openTitle(page, 'Movies', film.name);
  await button(page, 'Play').click();
  await expectMoving(page);
  await page.evaluate(() => {
    const video = document.querySelector('video');
    const note = () => Object.assign(window, { brokeAt: video.currentTime });
    document.addEventListener('error', note, { capture: true, once: true });
    video.playbackRate = 3;
  });
  await expect(text(page, RECONNECTING)).toBeVisible({ timeout: 40_000 });
  await shot(page, 'playback-reconnecting');
  const brokeAt = await page.evaluate<number>('window.brokeAt');
  expect(brokeAt).toBeGreaterThan(5);
  await expectMoving(page);
  const resumedAt = await positionOf(page);
  expect(resumedAt).toBeGreaterThan(brokeAt - 1.5);
  expect(resumedAt).toBeLessThan(brokeAt + 4);
});

test('with no connection it says so, and carries on when the network returns', async ({
  page,
  context,
  provider,
}) => {
  await startWithSource(page, provider);
  await playChannel(page, channel.name);
  await expectMoving(page);
  await context.setOffline(true);
  await expect(text(page, /^No connection$/)).toBeVisible();
  expect(await isPaused(page)).toBe(true);
  await context.setOffline(false);
  await expectMoving(page);
  await expect(text(page, /^No connection$/)).toHaveCount(0);
});
