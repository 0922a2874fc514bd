import * as SecureStore from 'expo-secure-store';

const OPTIONS: SecureStore.SecureStoreOptions = {
  // Never in a backup, and still readable when radio reconnects behind the lock screen.
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

// Some iOS versions refuse 2,048 bytes, and a character takes up to four.
const PART_CHARACTERS = 500;

/** A value is written beside the one it replaces, so an interrupted write loses neither. */
type Slot = 'a' | 'b';

const partKey = (key: string, slot: string, index: number): string => `${key}.${slot}${index}`;

const readItem = (key: string): Promise<string | null> =>
  SecureStore.getItemAsync(key, OPTIONS).catch((error: { code?: string }) => {
    // Android's keystore has lost the key: the item is as good as gone.
    if (error.code === 'ERR_DECRYPT') {
      return null;
    }
    throw error;
  });

const clearSlot = async (key: string, slot: Slot): Promise<void> => {
  let count = 0;
  while ((await readItem(partKey(key, slot, count))) !== null) {
    count += 1;
  }
  // Last first, so that whatever an interruption leaves is found next time.
  while (count-- > 0) {
    await SecureStore.deleteItemAsync(partKey(key, slot, count), OPTIONS);
  }
};

export const readKeychain = async (key: string): Promise<string | null> => {
  const head = await readItem(key);
  if (head === null) {
    return null;
  }
  const parts = await Promise.all(
    Array.from({ length: Number(head.slice(1)) }, (_, index) =>
      readItem(partKey(key, head.charAt(0), index)),
    ),
  );
  return parts.includes(null) ? null : parts.join('');
};

export const writeKeychain = async (key: string, value: string): Promise<void> => {
  const [slot, oldSlot]: [Slot, Slot] = (await readItem(key))?.startsWith('a')
    ? ['b', 'a']
    : ['a', 'b'];
  await clearSlot(key, slot);
  const characters = Array.from(value);
  const count = Math.ceil(characters.length / PART_CHARACTERS);
  for (let index = 0; index < count; index++) {
    const part = characters.slice(index * PART_CHARACTERS, (index + 1) * PART_CHARACTERS);
    await SecureStore.setItemAsync(partKey(key, slot, index), part.join(''), OPTIONS);
  }
  await SecureStore.setItemAsync(key, `${slot}${count}`, OPTIONS);
  await clearSlot(key, oldSlot);
};

export const deleteKeychain = async (key: string): Promise<void> => {
  await SecureStore.deleteItemAsync(key, OPTIONS);
  await clearSlot(key, 'a');
  await clearSlot(key, 'b');
};
