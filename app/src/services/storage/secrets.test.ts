import fc from 'fast-check';

import { discardPhone, phone, quitApp } from '../../../testing/phone';

const start = (): typeof import('./secrets').secrets => require('./secrets').secrets;
const keychainText = () => [...phone.keychain.values()].map(({ value }) => value).join('');

afterEach(discardPhone);

test('any name and value come back after a restart', async () => {
  const text = fc.string({ unit: 'binary', maxLength: 1500, size: 'max' });
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), text, async (name, value) => {
      await start().set(name, value);
      expect(await start().get(name)).toBe(value);
    }),
    { seed: 5, numRuns: 40 },
  );
  await start().set('long', '📺ş'.repeat(4000));
  quitApp();
  expect(await start().get('long')).toBe('📺ş'.repeat(4000));
  expect(await start().get('missing')).toBeNull();
});

test('every entry is for this device only', async () => {
  await start().set('a', 'x'.repeat(3000));
  expect(new Set([...phone.keychain.values()].map(entry => entry.accessible))).toEqual(
    new Set(['AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY']),
  );
});

test('replacing or removing a value leaves none of it', async () => {
  await start().set('a', 'OLD'.repeat(1000));
  await start().set('a', 'NEW');
  expect(keychainText()).not.toContain('OLD');
  await start().remove('a');
  expect(keychainText()).not.toContain('NEW');
  expect(await start().names()).toEqual([]);
});

test('a hundred names saved at once are all listed', async () => {
  const names = Array.from({ length: 100 }, (_, index) => `connection-${'0'.repeat(34)}${index}`);
  await Promise.all(names.map(name => start().set(name, name)));
  expect(await start().names()).toEqual(names);
});

test('a write cut off at any step leaves the old value or the new, and can be erased', async () => {
  const [before, after] = ['OLD'.repeat(500), 'NEW'.repeat(700)];
  const outcomes = new Set();
  for (let cutAt = 0; cutAt < 20; cutAt++) {
    await start().set('a', before);
    let calls = 0;
    phone.beforeKeychainCall = () => {
      if (calls++ >= cutAt) {
        throw new Error('killed');
      }
    };
    await start()
      .set('a', after)
      .catch(() => {});
    phone.beforeKeychainCall = () => {};
    outcomes.add(await start().get('a'));
    await start().remove('a');
    expect(keychainText()).not.toMatch(/OLD|NEW/);
  }
  expect(outcomes).toEqual(new Set([before, after]));
});

test('an entry that cannot be decrypted is gone, but a locked keychain is an error', async () => {
  await start().set('a', 'value');
  const failWith = (code: string) => () => {
    throw Object.assign(new Error('keychain'), { code });
  };
  phone.beforeKeychainCall = failWith('ERR_DECRYPT');
  expect(await start().get('a')).toBeNull();
  phone.beforeKeychainCall = failWith('ERR_KEY_CHAIN');
  await expect(start().get('a')).rejects.toThrow('keychain');
});
