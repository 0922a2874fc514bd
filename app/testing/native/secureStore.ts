import { phone } from '../phone';

// What older versions of iOS refuse.
const LIMIT_BYTES = 2048;

export default {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY',

  async getValueWithKeyAsync(key: string) {
    phone.beforeKeychainCall('get', key);
    return phone.keychain.get(key)?.value ?? null;
  },

  async setValueWithKeyAsync(value: string, key: string, options: { keychainAccessible?: string }) {
    phone.beforeKeychainCall('set', key);
    const bytes = Buffer.from(value);
    if (bytes.length > LIMIT_BYTES) {
      throw new Error('The value is too large for the keychain.');
    }
    // Through UTF-8, as on a device, where half of a surrogate pair is lost.
    phone.keychain.set(key, {
      value: bytes.toString(),
      accessible: options.keychainAccessible ?? 'WHEN_UNLOCKED',
    });
  },

  async deleteValueWithKeyAsync(key: string) {
    phone.beforeKeychainCall('delete', key);
    phone.keychain.delete(key);
  },
};
