import { decode } from 'jpeg-js';
import jsQR from 'jsqr';

/** Reads a QR code from a JPEG, here and not with Google's scanner, which sends telemetry. */
export const readQrCode = (base64Jpeg: string): string | null => {
  const binary = atob(base64Jpeg.slice(base64Jpeg.indexOf(',') + 1));
  const bytes = Uint8Array.from(binary, character => character.charCodeAt(0));
  const { data, width, height } = decode(bytes, { useTArray: true });
  const pixels = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
  return jsQR(pixels, width, height, { inversionAttempts: 'dontInvert' })?.data ?? null;
};
