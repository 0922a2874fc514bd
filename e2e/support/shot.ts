import type { Page } from '@playwright/test';
import { join } from 'node:path';

/** Longer than the app's fades. */
const SETTLE_MS = 400;

/** Saves `NAME.png` in the folder that SHOTS_DIR names, and does nothing without one. */
export async function shot(page: Page, name: string) {
  const folder = process.env.SHOTS_DIR;
  if (folder) {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: join(folder, `${name}.png`) });
  }
}
