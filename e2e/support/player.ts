import { expect, type Locator, type Page } from '@playwright/test';
import { button, openTitle } from './steps';

const video = (page: Page): Locator => page.locator('video');

export const positionOf = (page: Page): Promise<number> =>
  video(page).evaluate((element: HTMLVideoElement) => element.currentTime);

export const isPaused = (page: Page): Promise<boolean> =>
  video(page).evaluate((element: HTMLVideoElement) => element.paused);

/** Passes once the video's own clock is seen to advance. */
export async function expectMoving(page: Page): Promise<void> {
  await expect(async () => {
    const before = await positionOf(page);
    await page.waitForTimeout(400);
    const gained = (await positionOf(page)) - before;
    expect(gained).toBeGreaterThan(0.1);
    expect(gained).toBeLessThan(5);
  }).toPass({ timeout: 30_000 });
}

/** Moves a playing video on, as if that much had been watched. */
export const jumpTo = (page: Page, seconds: number): Promise<void> =>
  video(page).evaluate((element: HTMLVideoElement, to) => {
    element.currentTime = to;
  }, seconds);

/** Taps a control on the veil, and first the picture if the veil has hidden itself. */
export async function tapControl(page: Page, name: string): Promise<void> {
  const picture = button(page, /^(Show controls|Kontrolleri göster)$/);
  await expect(async () => {
    if (await picture.isVisible()) await picture.click({ timeout: 2000 });
    await button(page, name).click({ timeout: 2000 });
  }).toPass({ timeout: 30_000 });
}

/** Pauses at a multiple of ten seconds, by the player's own buttons. */
export async function pauseAt(page: Page, seconds: number): Promise<void> {
  await tapControl(page, 'Pause');
  const stepsBack = Math.ceil((await positionOf(page)) / 10) + 1;
  await button(page, 'Back 10 seconds').click({ clickCount: stepsBack });
  for (let at = 0; at < seconds; at += 10) await button(page, 'Forward 10 seconds').click();
  await expect.poll(() => positionOf(page)).toBe(seconds);
}

export async function playTitle(page: Page, tab: 'Movies' | 'Series', name: string): Promise<void> {
  await openTitle(page, tab, name);
  await button(page, 'Play').click();
  await expectMoving(page);
}

export const heading = (page: Page, name: string): Locator =>
  page.getByRole('heading', { name, exact: true });

export const choice = (page: Page, section: string, name: string | RegExp): Locator =>
  page.getByRole('group', { name: section, exact: true }).getByRole('radio', { name });
