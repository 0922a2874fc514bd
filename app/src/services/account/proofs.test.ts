import { AppState, Linking, Platform } from 'react-native';
import { startBackend } from '../../../testing/backend';
import { discardPhone } from '../../../testing/phone';
import { proveWithProvider } from './proofs';

const PERSON = { sub: 'viewer', email: 'viewer@example.com', email_verified: true };
const isIos = Platform.OS === 'ios';

let server;
let closesBrowser: boolean;

const listenersOf = (emitter: typeof Linking | typeof AppState) => {
  const listeners = new Set<(event: unknown) => void>();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
};
const [linkListeners, stateListeners] = [Linking, AppState].map(listenersOf);

const mockBrowser = {
  // iOS hands back the link, if it has the scheme that was asked for.
  async openAuthSessionAsync(page: string, returnTo: string) {
    const url = closesBrowser ? '' : await server.ask('browse', page);
    return url.startsWith(new URL(returnTo).protocol)
      ? { type: 'success', url }
      : { type: 'cancel' };
  },
  // Android only opens a tab. The link comes as an intent, and then the app is in front again.
  async openBrowserAsync(page: string) {
    stateListeners.forEach(listener => listener('background'));
    setTimeout(async () => {
      const url = !closesBrowser && (await server.ask('browse', page));
      if (url) linkListeners.forEach(listener => listener({ url }));
      stateListeners.forEach(listener => listener('active'));
    });
    return { type: 'opened' };
  },
};
jest.mock('../../../../node_modules/expo-web-browser/build/ExpoWebBrowser', () => ({
  openAuthSessionAsync: (page, returnTo) => mockBrowser.openAuthSessionAsync(page, returnTo),
  openBrowserAsync: page => mockBrowser.openBrowserAsync(page),
}));

const mockSheet = jest.fn();
jest.mock(
  '../../../../node_modules/expo-apple-authentication/build/ExpoAppleAuthentication',
  () => ({
    isAvailableAsync: async () => require('react-native').Platform.OS === 'ios',
    requestAsync: options => mockSheet(options),
  }),
);

beforeAll(async () => {
  server = await startBackend();
});
beforeEach(async () => {
  closesBrowser = false;
  mockSheet.mockReset().mockImplementation(({ nonce }) => server.ask('appleCredential', nonce));
  await server.ask('signInAs', PERSON);
});
afterAll(() => {
  server.stop();
  discardPhone();
});

test('Google signs in through the system browser', async () => {
  expect((await proveWithProvider('google')).user.email).toBe(PERSON.email);
  expect(linkListeners.size).toBe(0);
});

test("Apple signs in on the system's sheet on iOS, and in the browser elsewhere", async () => {
  expect((await proveWithProvider('apple')).user.email).toBe(PERSON.email);
  expect(mockSheet).toHaveBeenCalledTimes(isIos ? 1 : 0);
});

test('closing the browser, or declining in it, is no failure', async () => {
  closesBrowser = true;
  expect(await proveWithProvider('google')).toBeNull();
  closesBrowser = false;
  await server.ask('signInAs', null);
  expect(await proveWithProvider('google')).toBeNull();
});

if (isIos) {
  test("closing Apple's sheet is no failure, and its other errors are", async () => {
    const failure = (code: string) => Object.assign(new Error(code), { code });
    mockSheet.mockRejectedValueOnce(failure('ERR_REQUEST_CANCELED'));
    expect(await proveWithProvider('apple')).toBeNull();
    mockSheet.mockRejectedValueOnce(failure('ERR_REQUEST_UNKNOWN'));
    await expect(proveWithProvider('apple')).rejects.toMatchObject({ code: 'provider_failed' });
  });
}
