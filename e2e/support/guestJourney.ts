import type { Provider } from '@iptv-player/provider';
import { expect, type Page } from '@playwright/test';
import { button, openSettings, text } from './steps';

export async function recheckOnlySource(page: Page, provider: Provider, status = 'OK') {
  await openSettings(page, 'Sources');
  // Slow enough for "Checking" to be seen, so that the status after it is the new one.
  provider.set({ delayMs: 1000 });
  await button(page, 'Recheck').click();
  await expect(text(page, /^Checking$/)).toBeVisible();
  provider.set({ delayMs: 0 });
  await expect(text(page, new RegExp(`^${status}$`))).toBeVisible();
}

/** Everything that a guest can do with a saved source without asking for the backend. */
export async function useEveryGuestFeature(page: Page, provider: Provider) {
  await recheckOnlySource(page, provider);

  for (const section of ['Languages', 'Hidden categories', 'Account', 'Privacy']) {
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
