import { pairingLink } from '@iptv-player/contract';
import { photographQrCode } from '../../../testing/qrPhoto';
import { readQrCode } from './qrStill';

const LINK = pairingLink('ABCD2345');

const readOnDevice = (photo: string) => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  try {
    return readQrCode(photo);
  } finally {
    Object.assign(globalThis, { Buffer });
  }
};

test.each([
  ['near', { moduleSize: 10, degrees: 3 }],
  ['far and askew', { moduleSize: 4, degrees: 20 }],
  ['on its side', { moduleSize: 6, degrees: 95 }],
])('a photograph of the code is read when it is %s', (_, pose) => {
  expect(readOnDevice(photographQrCode(LINK, pose))).toBe(LINK);
});

test('a code that is too small to make out gives nothing', () => {
  expect(readOnDevice(photographQrCode(LINK, { moduleSize: 0.5 }))).toBeNull();
});
