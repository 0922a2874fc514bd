import { PIECE_BYTES } from '../limits';

/** Gives the next bytes, or null at the end. */
export type ByteSource = () => Promise<Uint8Array | null>;

export interface Pieces {
  /** The first piece, which `read` gives again. */
  start: Uint8Array;
  /** What cut the first piece short, if anything did. */
  startError: unknown;
  read: ByteSource;
}

/**
 * Recuts bytes into pieces of one size, so that neither the result nor the length of a step
 * depends on how the network split them. Bytes that came before a failure are given before it.
 */
export async function evenPieces(source: ByteSource): Promise<Pieces> {
  let rest: Uint8Array | null = new Uint8Array(0);
  let failure: unknown;

  const take = (from: Uint8Array, length: number) => {
    rest = from.subarray(length);
    return from.subarray(0, length);
  };

  async function gather(): Promise<Uint8Array> {
    if (rest && rest.length >= PIECE_BYTES) {
      return take(rest, PIECE_BYTES);
    }
    const piece = new Uint8Array(PIECE_BYTES);
    let length = 0;
    try {
      while (rest && length < PIECE_BYTES) {
        if (rest.length) {
          const part = take(rest, PIECE_BYTES - length);
          piece.set(part, length);
          length += part.length;
        } else {
          rest = await source();
        }
      }
    } catch (error) {
      rest = null;
      failure = error;
    }
    return piece.subarray(0, length);
  }

  const start = await gather();
  let isAtStart = true;
  return {
    start,
    startError: failure,
    async read() {
      const piece = isAtStart ? start : await gather();
      isAtStart = false;
      if (!piece.length && failure) {
        throw failure;
      }
      return piece.length ? piece : null;
    },
  };
}

const SIGNATURES = {
  gzip: [0x1f, 0x8b],
  xz: [0xfd, 0x37, 0x7a, 0x58, 0x5a, 0x00],
  zip: [0x50, 0x4b, 0x03, 0x04],
};
export type Packing = keyof typeof SIGNATURES;

/** Goes by the first bytes, since names and content types often say nothing. */
export const packingOf = (start: Uint8Array): Packing | null =>
  (Object.keys(SIGNATURES) as Packing[]).find(packing =>
    SIGNATURES[packing].every((byte, index) => start[index] === byte),
  ) ?? null;
