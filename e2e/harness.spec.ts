import { expect, test } from './support/fixtures';

test('the guard sees an uncaught error on any device', async ({ openDevice, violations }) => {
  const tv = await openDevice({ kind: 'tv', locale: 'tr-TR' });
  expect(await tv.evaluate('[innerWidth, navigator.language, location.search]')).toEqual([
    1920,
    'tr-TR',
    '?tv=1',
  ]);
  await tv.evaluate("setTimeout(() => { throw new Error('planted'); })");
  await expect.poll(() => violations).toEqual([expect.stringContaining('planted')]);
  violations.length = 0;
});

test('the guard sees a request for another machine', async ({ page, provider, violations }) => {
  const elsewhere = 'http://elsewhere.invalid/logo.png';
  // Answered inside the browser, so that nothing is sent.
  await page.route(elsewhere, route => route.fulfill({ status: 204 }));
  await page.setContent(`<img src="${provider.url}/logos/101.svg"><img src="${elsewhere}">`);
  expect(violations.splice(0)).toEqual([`A request left loopback: ${elsewhere}`]);
});

test('a sign-in code sent by the backend reaches the test', async ({ backend, request }) => {
  const email = backend.newEmail();
  await request.post('/auth/email/start', { data: { email, language: 'en' } });
  expect(await backend.codeFor(email)).toMatch(/^\d{6}$/);
});
