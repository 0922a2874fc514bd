import { discardPhone, phone } from '../../../testing/phone';
import { until } from '../../../testing/serve';

const setConnected = (connected: boolean | null) =>
  require('../../../testing/native/netInfo').setConnected(connected);

afterEach(discardPhone);

test('it follows the system, and asks no server whether the internet is there', async () => {
  const probe = jest.fn();
  Object.defineProperty(globalThis, 'fetch', { value: probe, configurable: true });
  phone.connected = false;
  const { isOnline, watchConnectivity } = require('./connectivity');
  await until(() => !isOnline());

  const changes: boolean[] = [];
  const stop = watchConnectivity((online: boolean) => changes.push(online));
  [true, true, false, null].forEach(setConnected);
  stop();
  setConnected(false);

  expect(changes).toEqual([true, false, true]);
  expect(isOnline()).toBe(false);
  expect(probe).not.toHaveBeenCalled();
});
