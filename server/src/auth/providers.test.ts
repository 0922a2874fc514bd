import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { sha256 } from '../security/vault';
import { clientOf, newDevice, newEmail, startIssuer } from '../testing';
import { outcome, refusal, times, runForTests, serveForTests } from '../testing/harness';
import { CLIENTS, visitIssuer } from '../testing/issuer';

const issuer = runForTests(startIssuer);
const server = serveForTests(() => issuer().options);
const VERIFIER = 'v'.repeat(43);

const person = (email = newEmail(), verified = true) => ({
  sub: randomUUID(),
  email,
  email_verified: verified,
});
const tokenFor = async (provider, claims, key?) =>
  issuer().idToken(provider, { ...(await server.guest.createNonce()), ...claims }, key);
const withGoogle = async (claims, key?) =>
  server.guest.signInWithGoogle({
    idToken: await tokenFor('google', claims, key),
    device: newDevice(),
  });
const withApple = async (claims, authorizationCode?: string) =>
  server.guest.signInWithApple({
    idToken: await tokenFor('apple', claims),
    authorizationCode,
    device: newDevice(),
  });
const startInBrowser = (provider, returnTo = 'iptvplayer://auth') =>
  server.guest.startBrowserSignIn({ provider, returnTo, challenge: sha256(VERIFIER) });
const returnFrom = async provider =>
  new URL((await visitIssuer((await startInBrowser(provider)).url)).headers.get('location'));
const finish = (back: URL, verifier = VERIFIER) =>
  server.guest.finishBrowserSignIn({
    code: back.searchParams.get('code'),
    verifier,
    device: newDevice(),
  });

test('a provider whose keys cannot be fetched is reported as failing', async () => {
  issuer().down = true;
  const refused = await outcome(withGoogle(person()));
  issuer().down = false;
  expect(refused).toBe('provider_failed');
});

test('a verified address joins e-mail, Google and Apple in one account', async () => {
  const { user, email } = await server.signIn();
  expect((await withGoogle(person(email.toUpperCase()))).user).toEqual(user);
  const atApple = { ...person(email), email_verified: 'true' };
  expect((await withApple(atApple)).user).toEqual(user);
  expect((await withApple({ sub: atApple.sub })).user).toEqual(user);
});

test.each([false, 'false', undefined])('an address verified as %p joins nothing', async flag => {
  const { user, email } = await server.signIn();
  const stranger = await withGoogle({ ...person(email), email_verified: flag });
  expect(stranger.user.id).not.toBe(user.id);
  expect(stranger.user.email).toBeNull();
});

test('first sign-ins at once make one user', async () => {
  const newcomer = { sub: randomUUID() };
  const sessions = await Promise.all(times(4, () => withApple(newcomer)));
  expect(new Set(sessions.map(({ user }) => user.id)).size).toBe(1);
});

test.each([
  ['audience', { aud: 'another-app' }],
  ['issuer', { iss: 'https://issuer.example' }],
  ['expiry', { exp: 1000 }],
  ['missing expiry', { exp: undefined }],
  ['missing nonce', { nonce: undefined }],
])('a token is refused for its %s', async (_, claims) => {
  expect(await outcome(withGoogle({ ...person(), ...claims }))).toBe('invalid_token');
});

test("a token needs the issuer's signature, and a nonce of ours that is unused", async () => {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  expect(await outcome(withGoogle(person(), privateKey))).toBe('invalid_token');
  expect(await outcome(withGoogle({ ...person(), nonce: 'made up' }))).toBe('sign_in_expired');

  const fields = { idToken: await tokenFor('google', person()), device: newDevice() };
  expect(await outcome(server.guest.signInWithApple(fields))).toBe('invalid_token');
  expect(await outcome(server.guest.signInWithGoogle(fields))).toBe('ok');
  expect(await outcome(server.guest.signInWithGoogle(fields))).toBe('sign_in_expired');
});

describe.each(['google', 'apple'])('%s in the browser', provider => {
  test('returns to the app with a code that works once, with its verifier', async () => {
    issuer().person = person();
    const back = await returnFrom(provider);
    expect(back.href).toMatch(/^iptvplayer:\/\/auth\?code=/);
    expect((await finish(back)).user.email).toBe(issuer().person.email);
    expect(await outcome(finish(back))).toBe('sign_in_expired');
    expect(await outcome(finish(await returnFrom(provider), 'w'.repeat(43)))).toBe('invalid_token');
  });

  test('says when it was cancelled', async () => {
    issuer().person = null;
    expect((await returnFrom(provider)).search).toBe('?error=cancelled');
  });
});

test('a callback fails for a token of another sign-in, and cannot be used twice', async () => {
  issuer().person = person();
  const url = new URL((await startInBrowser('google')).url);
  url.searchParams.set('nonce', 'of another sign-in');
  expect((await visitIssuer(url.href)).headers.get('location')).toMatch(/\?error=failed$/);
  const again = await visitIssuer(url.href);
  expect([again.status, again.headers.get('location')]).toEqual([400, null]);
  expect(await again.text()).toContain('This sign-in has expired');
});

test("the way back leads only to the app or the server's own origin", async () => {
  expect(await outcome(startInBrowser('google', `${server.url}/signed-in`))).toBe('ok');
  for (const foreign of [
    'https://other.example/',
    `${server.url}@other.example/`,
    `blob:${server.url}/x`,
    '//other.example',
    'otherapp://auth',
  ]) {
    expect(await refusal(startInBrowser('google', foreign))).toMatchObject({ field: 'returnTo' });
  }
});

test("deleting an account revokes Apple's token, or says that it could not", async () => {
  const deleteAs = async ({ token }) => clientOf(server.url, token).deleteAccount();
  const [sheet, browser, late] = [person(), person(), person()];
  issuer().person = browser;
  for (const session of [
    await withApple(sheet, issuer().codeFor(sheet)),
    await finish(await returnFrom('apple')),
  ]) {
    expect(await deleteAs(session)).toEqual({ revokeAppleByHand: false });
  }
  expect(issuer().revoked).toEqual([
    `${CLIENTS.appleApp} refresh-${sheet.sub}`,
    `${CLIENTS.appleWeb} refresh-${browser.sub}`,
  ]);

  expect(await deleteAs(await withApple(person(), 'stale'))).toEqual({ revokeAppleByHand: true });
  const session = await withApple(late, issuer().codeFor(late));
  issuer().down = true;
  expect(await deleteAs(session)).toEqual({ revokeAppleByHand: true });
  issuer().down = false;
  expect((await withApple(late)).user.id).not.toBe(session.user.id);
});
