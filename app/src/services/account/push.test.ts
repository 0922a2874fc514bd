import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { backend, sessionToken } from '@services/backend';
import { startBackend } from '../../../testing/backend';
import { discardPhone } from '../../../testing/phone';
import { until } from '../../../testing/serve';
import { listenForPush } from './push';

const mockTokens = Object.assign(new globalThis.expo.EventEmitter(), {
  getDevicePushTokenAsync: jest.fn(),
});
const mockMessages = Object.assign(new globalThis.expo.EventEmitter(), {
  __expo_module_name__: 'ExpoNotificationsEmitter',
});
jest.mock('../../../../node_modules/expo-notifications/build/PushTokenManager', () => mockTokens);
jest.mock(
  '../../../../node_modules/expo-notifications/build/NotificationsEmitterModule',
  () => mockMessages,
);
jest.mock(
  '../../../../node_modules/expo-notifications/build/NotificationChannelManager',
  () => ({}),
);
jest.mock(
  '../../../../node_modules/expo-notifications/build/NotificationChannelGroupManager',
  () => ({}),
);
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));

afterEach(() => {
  delete process.env.EXPO_PUBLIC_PUSH;
});

test('the default build asks for no token', () => {
  listenForPush(jest.fn())();
  expect(mockTokens.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  let server;
  let sendToTv;
  const pushedTokens = async () => (await server.ask('pushes')).map(({ token }) => token);
  const registered = jest.spyOn(backend, 'registerPush');
  const untilRegistered = async () => {
    await until(() => registered.mock.calls.length > 0);
    await registered.mock.results.at(-1).value;
    registered.mockClear();
  };

  beforeAll(async () => {
    server = await startBackend();
    const phone = await server.ask('addDevice', 'viewer@example.com', 'phone');
    const tv = await server.ask('addDevice', 'viewer@example.com', 'tv');
    await sessionToken.save(tv.token);
    const film = { itemKind: 'movie', itemKey: 'movie:1', episodeKey: null, positionSec: 0 };
    sendToTv = async () => {
      await backend.pendingCast();
      const command = { ...film, sourceId: randomUUID(), toDeviceId: tv.id };
      await backend.sendCast(command, { bearer: phone.token });
    };
  });
  afterAll(() => {
    server.stop();
    discardPhone();
  });

  test('a video sent to the TV is pushed to its newest token, and prompts a poll', async () => {
    process.env.EXPO_PUBLIC_PUSH = '1';
    mockTokens.getDevicePushTokenAsync.mockResolvedValue('first-token');
    const onPush = jest.fn();
    const stop = listenForPush(onPush);
    await untilRegistered();
    await sendToTv();
    await until(async () => (await pushedTokens()).includes('first-token'));

    const [{ data }] = await server.ask('pushes');
    const deliver = () =>
      mockMessages.emit('onDidReceiveNotification', { request: { content: { data } } });
    deliver();
    expect(onPush).toHaveBeenCalledTimes(1);

    mockTokens.emit('onDevicePushToken', { devicePushToken: 'second-token' });
    await untilRegistered();
    await sendToTv();
    await until(async () => (await pushedTokens()).includes('second-token'));

    stop();
    deliver();
    expect(onPush).toHaveBeenCalledTimes(1);
  });

  test("a TV without Google's services registers nothing, and goes on", async () => {
    process.env.EXPO_PUBLIC_PUSH = '1';
    mockTokens.getDevicePushTokenAsync.mockRejectedValue(new Error('MISSING_INSTANCEID_SERVICE'));
    const stop = listenForPush(jest.fn());
    expect(await backend.pendingCast()).toHaveProperty('command');
    expect(registered).not.toHaveBeenCalled();
    stop();
  });
}
