import { isWebAddress, resolveAddress } from './link';
import type { Redactor } from './secrets';

const LONGEST_ADDRESS = 4096;
const RELATIVE_PICTURE = /^[^:"[\]]+\.(?:png|jpe?g|gif|webp|svg|avif)(?:\?|$)|^\/[^"]/i;

/** A logo or poster that is safe to store and load: on the web, and free of the login. */
export function pictureAddress(typed: string, base: string, redactor: Redactor): string | null {
  if (!typed || typed.length > LONGEST_ADDRESS) {
    return null;
  }
  const isAbsolute = typed.startsWith('http://') || isWebAddress(typed);
  const address = isAbsolute ? typed : RELATIVE_PICTURE.test(typed) && resolveAddress(typed, base);
  return address ? redactor.unlessSecret(address) : null;
}
