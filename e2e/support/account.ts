import type { Provider } from '@iptv-player/provider';
import { expect, type Page } from '@playwright/test';
import type { Backend } from './backend';
import { addSource, button, field, openSettings, text } from './steps';

/** From a screen with the sign-in buttons, as far as submitting the code. */
export async function enterEmailCode(page: Page, backend: Backend, email: string): Promise<void> {
  await button(page, 'Sign in with Email').click();
  await field(page, 'Email').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill(await backend.codeFor(email));
  await button(page, 'Sign in').click();
}

export async function signIn(
  page: Page,
  backend: Backend,
  email = backend.newEmail(),
): Promise<string> {
  if (page.url() === 'about:blank') await page.goto('/');
  await enterEmailCode(page, backend, email);
  await expect(page.getByRole('navigation')).toBeVisible();
  return email;
}

/** A new account with the provider's panel in it, which has reached the server. */
export async function startWithAccount(
  page: Page,
  backend: Backend,
  provider: Provider,
): Promise<string> {
  const email = await signIn(page, backend);
  const pushed = page.waitForResponse(
    response =>
      response.request().method() === 'PUT' &&
      response.request().postData()!.includes(provider.url),
  );
  await addSource(page, provider, 'xtream', 'My provider');
  await pushed;
  return email;
}

export async function expectImported(page: Page): Promise<void> {
  await openSettings(page, 'Sources');
  await expect(text(page, /^OK$/)).toBeVisible();
}

/** An app that returns to the foreground syncs at once. */
export const comeBackTo = (page: Page): Promise<unknown> =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
