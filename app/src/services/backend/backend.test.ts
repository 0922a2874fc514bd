import { inspect } from 'node:util';
import { ENDPOINTS } from '@iptv-player/contract';

import { discardPhone, phone } from '../../../testing/phone';
import { serve, until } from '../../../testing/serve';

const TOKEN = 'token-of-the-session';
const ID = '7b0c8b53-27f5-4a3c-9a51-3d3f3f0b9f11';
const app = (): typeof import('.') => require('.');

const backendAnswering = async (status: number, body: unknown) => {
  const server = await serve((request, response) => {
    request.resume();
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  process.env.EXPO_PUBLIC_API_URL = server.url;
  return server;
};

const backendThatHangs = async () => {
  const server = await serve(() => {});
  process.env.EXPO_PUBLIC_API_URL = server.url;
  return server;
};

afterEach(() => {
  jest.useRealTimers();
  Object.assign(globalThis, { __DEV__: true });
  delete process.env.EXPO_PUBLIC_API_URL;
  discardPhone();
});

test('a guest reaches only sign-in, support and subtitles, with no token or cookie', async () => {
  const { requests } = await backendAnswering(200, {});
  phone.cookies.set('127.0.0.1', 'visitor=1');
  for (const call of Object.values(app().backend)) {
    await (call as (fields: object) => Promise<unknown>)({ id: 'x', code: 'y' }).catch(() => {});
  }
  const areas = requests.map(({ url }) => url!.split(/[/?]/)[1]);
  expect(new Set(areas)).toEqual(new Set(['auth', 'pairing', 'support', 'subtitles']));
  expect(requests.map(({ url }) => url)).not.toContain('/auth/sign-out');
  expect(requests.flatMap(({ headers }) => headers.authorization ?? headers.cookie ?? [])).toEqual(
    [],
  );
  await expect(app().backend.pullChanges({ since: 0 })).rejects.toMatchObject({
    code: 'signed_out',
  });
});

test('the token goes only to endpoints that need it', async () => {
  const { requests } = await backendAnswering(200, { devices: [], results: [] });
  await app().sessionToken.save(TOKEN);
  expect(await app().backend.listDevices()).toEqual({ devices: [] });
  await app().backend.searchSubtitles({ q: 'Işık & gölge', lang: 'tr' });
  await app().backend.removeDevice({ id: ID }, { bearer: 'ticket' });
  expect(requests.map(({ url, headers }) => [url, headers.authorization])).toEqual([
    ['/devices', `Bearer ${TOKEN}`],
    ['/subtitles?q=I%C5%9F%C4%B1k%20%26%20g%C3%B6lge&lang=tr', undefined],
    [`/devices/${ID}`, 'Bearer ticket'],
  ]);
  expect(Object.keys(app().backend)).toEqual(Object.keys(ENDPOINTS));
});

test('a body goes as JSON, and a call without one declares none', async () => {
  const received: [string | undefined, string][] = [];
  const { url } = await serve((request, response) => {
    const chunks: Buffer[] = [];
    request.on('data', chunk => chunks.push(chunk));
    request.on('end', () => {
      received.push([request.headers['content-type'], Buffer.concat(chunks).toString()]);
      response.end('{}');
    });
  });
  process.env.EXPO_PUBLIC_API_URL = `${url}/`;
  await app().sessionToken.save(TOKEN);
  await app().backend.registerPush({ token: 'ğ' });
  await app().backend.signOut();
  expect(received).toEqual([
    ['application/json', '{"token":"ğ"}'],
    [undefined, ''],
  ]);
});

test('a file comes as bytes, and its refusal as a code', async () => {
  await backendAnswering(200, 'ş');
  expect([...(await app().backend.downloadSubtitle({ id: 'a' }))]).toEqual([0xc5, 0x9f]);
  await backendAnswering(404, { code: 'not_found' });
  await expect(app().backend.downloadSubtitle({ id: 'a' })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test("our own 401 ends the session; a proxy's, or one for an earlier session, does not", async () => {
  const ended = jest.fn();
  app().watchSessionEnd(ended);
  await app().sessionToken.save(TOKEN);

  await backendAnswering(401, '<html>Sign in to the hotel Wi-Fi</html>');
  await expect(app().backend.listDevices()).rejects.toMatchObject({ code: 'server_error' });
  await backendAnswering(401, { code: 'device_removed' });
  const late = app().backend.listDevices();
  await app().sessionToken.save('a newer token');
  await expect(late).rejects.toMatchObject({ code: 'device_removed' });
  expect(ended).not.toHaveBeenCalled();

  await expect(app().backend.listDevices()).rejects.toBeInstanceOf(app().BackendError);
  expect(ended.mock.calls).toEqual([['device_removed']]);
});

test('an error tells why, and holds no token, ticket or body', async () => {
  const server = await backendAnswering(409, { code: 'device_limit', ticket: 'SECRET-ticket' });
  await app().sessionToken.save('SECRET-token');
  const fail = () =>
    app()
      .backend.registerPush({ token: 'SECRET-body' })
      .then(null, error => error);
  const refused = await fail();
  server.close();
  const unreachable = await fail();
  require('../../../testing/native/netInfo').setConnected(false);
  const errors = [refused, unreachable, await fail()];

  expect(errors.map(({ code }) => code)).toEqual(['device_limit', 'unreachable', 'offline']);
  expect(refused.details.ticket).toBe('SECRET-ticket');
  expect(inspect(errors, { depth: null }) + JSON.stringify(errors)).not.toContain('SECRET');
});

test('a call can be cancelled', async () => {
  const { requests } = await backendThatHangs();
  const controller = new AbortController();
  const call = app().backend.signInMethods(undefined, { signal: controller.signal });
  await until(() => requests.length === 1);
  controller.abort();
  await expect(call).rejects.toMatchObject({ code: 'cancelled' });
});

test('a call gives up after 15 seconds', async () => {
  await backendThatHangs();
  const { backend } = app();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const failed = jest.fn();
  const call = backend.signInMethods().catch(failed);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await call;
  expect(failed.mock.calls[0][0].code).toBe('timeout');
});

test.each([
  ['https://api.example.com', true],
  ['http://127.0.0.1:8080', true],
  ['http://localhost', true],
  ['http://api.example.com', false],
  ['http://127.0.0.1.example.com', false],
  ['http://localhost@example.com', false],
  ['', false],
])('in a release, "%s" as the address is usable: %s', (address, usable) => {
  const { backendAddress } = app();
  Object.assign(globalThis, { __DEV__: false });
  process.env.EXPO_PUBLIC_API_URL = address;
  expect(backendAddress()).toBe(usable ? address : null);
});

test('a build with no address says so', async () => {
  await expect(app().backend.signInMethods()).rejects.toMatchObject({ code: 'not_set_up' });
});
