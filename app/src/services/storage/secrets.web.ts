import { createStore, del, get, keys, set } from 'idb-keyval';

import type { SecretStore } from './types';

interface Sealed {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

const CIPHER = 'AES-GCM';
const store = createStore('secrets', 'sealed');

/** Each value is encrypted under its own key, which the browser lets no script export. */
export const secrets: SecretStore = {
  async get(name) {
    const sealed = await get<Sealed>(name, store);
    if (!sealed) {
      return null;
    }
    const { key, iv, data } = sealed;
    return new TextDecoder().decode(await crypto.subtle.decrypt({ name: CIPHER, iv }, key, data));
  },

  async set(name, value) {
    const key = await crypto.subtle.generateKey({ name: CIPHER, length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const plain = new TextEncoder().encode(value);
    const data = await crypto.subtle.encrypt({ name: CIPHER, iv }, key, plain);
    await set(name, { key, iv, data } satisfies Sealed, store);
  },

  remove: name => del(name, store),

  names: () => keys<string>(store),
};
