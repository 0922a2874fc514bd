import { SAMPLES, type Provider } from '@iptv-player/provider';
import { expect, type Page } from '@playwright/test';
import { expectMoving, jumpTo, playTitle, tapControl } from './player';
import { button, field, openSettings, openTab, openTitle, playChannel, text } from './steps';

export async function recheckOnlySource(page: Page, provider: Provider, status = 'OK') {
  await openSettings(page, 'Sources');
  // Slow enough for "Checking" to be seen, so that the status after it is the new one.
  provider.set({ delayMs: 1000 });
  await button(page, 'Recheck').click();
  await expect(text(page, /^Checking$/)).toBeVisible();
  provider.set({ delayMs: 0 });
  await expect(text(page, new RegExp(`^${status}$`))).toBeVisible();
}

async function watchLive(page: Page) {
  for (const { name } of [SAMPLES.channel, SAMPLES.tsChannel]) {
    await playChannel(page, name);
    await expectMoving(page);
    await tapControl(page, 'Back');
  }
  await button(page, 'Guide').click();
  await expect(page.getByTestId('now-line')).toBeVisible();
  await button(page, 'Back').click();
  await playChannel(page, SAMPLES.radio.name, 'Radio');
  await expectMoving(page);
  await tapControl(page, 'Back');
}

async function watchFilmWithSubtitles(page: Page, provider: Provider) {
  const link = `${provider.url}/film.srt?${new URLSearchParams({ key: provider.password })}`;
  const body = '1\n00:00:00,000 --> 00:14:00,000\nA line from a link\n';
  await page.route(/film\.srt/, route => route.fulfill({ body }));
  await playTitle(page, 'Movies', SAMPLES.film.name);
  await jumpTo(page, 300);
  await expectMoving(page);
  await tapControl(page, 'Audio and subtitles');
  await button(page, 'Add subtitles from a link').click();
  await field(page, 'Link to an SRT or WebVTT file').fill(link);
  await button(page, 'Download').click();
  await expect(text(page, 'A line from a link')).toBeVisible();
  await button(page, 'Close').click();
  await tapControl(page, 'Back');
  await expect(button(page, /^Resume at 5:/)).toBeVisible();
  for (const list of await page.getByRole('checkbox').all()) {
    await list.click();
    await expect(list).toBeChecked();
  }
  await button(page, 'Back').click();
}

async function watchEpisodeAfterFailure(page: Page, provider: Provider) {
  provider.set({ fault: { type: 'status', status: 404 } });
  await openTitle(page, 'Series', SAMPLES.show.name);
  await button(page, /^Play/).first().click();
  await expect(button(page, 'Retry')).toBeVisible({ timeout: 40_000 });
  provider.set({ fault: null });
  await button(page, 'Retry').click();
  await expectMoving(page);
  await tapControl(page, 'Back');
  await button(page, 'Back').click();
}

/** Everything that a guest can do with a saved source without asking for the backend. */
export async function useEveryGuestFeature(page: Page, provider: Provider) {
  await recheckOnlySource(page, provider);
  await watchLive(page);
  await watchFilmWithSubtitles(page, provider);
  await watchEpisodeAfterFailure(page, provider);

  await openTab(page, 'Home');
  await expect(text(page, 'Continue watching').first()).toBeVisible();
  await openTab(page, 'Search');
  await page.getByRole('textbox').fill('harbour');
  await expect(button(page, SAMPLES.film.name)).toBeVisible();

  await openSettings(page, 'Hidden categories');
  await page.getByRole('checkbox').last().click();
  await button(page, 'Back').click();
  for (const section of ['Languages', 'Account', 'Privacy']) {
    await openSettings(page, section);
    await button(page, 'Back').click();
  }
}

export async function deleteOnlySource(page: Page) {
  await openSettings(page, 'Sources');
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(text(page, 'Add your first source')).toBeVisible();
}
