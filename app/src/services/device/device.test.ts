import { discardPhone, phone, quitApp } from '../../../testing/phone';

const device = (): typeof import('.') => require('.');

afterEach(discardPhone);

test('a device has its own name, or else its model', () => {
  expect(device().deviceName()).toBe('Kitchen phone');
  quitApp();
  phone.hardware.name = 'unknown';
  expect(device().deviceName()).toBe('Model 9');
});

test('phones, tablets and TVs are told apart', () => {
  expect(device().deviceKind()).toBe('phone');
  quitApp();
  phone.hardware.isTablet = true;
  expect(device().deviceKind()).toBe('tablet');
  quitApp();
  jest.spyOn(require('react-native').Platform, 'isTV', 'get').mockReturnValue(true);
  expect([device().isTv, device().deviceKind()]).toEqual([true, 'tv']);
});

test('the install id is random, lasts, and does not follow a backup to another device', async () => {
  const [id, askedMeanwhile] = await Promise.all([device().installId(), device().installId()]);
  expect(id).toMatch(/^[\da-f]{8}-[\da-f]{4}-4/);
  expect(askedMeanwhile).toBe(id);
  quitApp();
  expect(await device().installId()).toBe(id);
  phone.keychain.clear();
  expect(await device().installId()).not.toBe(id);
});
