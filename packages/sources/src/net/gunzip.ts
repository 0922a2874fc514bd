import { Gunzip } from 'fflate';
import { SourceFailure } from '../failure';
import type { ByteSource } from './bytes';

const BYTES_OUT_A_STEP = 96 * 1024;
const FEWEST_BYTES_IN = 128;
const MOST_BYTES_IN = 8 * 1024;
/** fflate's code for bytes that should start a gzip member and do not. */
const NOT_A_MEMBER = 6;

/** Unpacks in steps that shrink as the packing ratio grows, and fails on a file that is cut. */
export function gunzip(source: ByteSource, pace: () => Promise<void>): ByteSource {
  const output: Uint8Array[] = [];
  let input: Uint8Array | null = new Uint8Array(0);
  let stepBytes = FEWEST_BYTES_IN;
  let produced = 0;
  let deliveries = 0;
  const unpacker = new Gunzip(bytes => {
    deliveries++;
    produced += bytes.length;
    if (bytes.length) {
      output.push(bytes);
    }
  });

  /** False once the packed data has ended and something else, such as padding, follows. */
  function push(bytes: Uint8Array): boolean {
    produced = 0;
    try {
      unpacker.push(bytes);
      return true;
    } catch (error) {
      if (deliveries && (error as { code?: number }).code === NOT_A_MEMBER) {
        return false;
      }
      throw new SourceFailure('incomplete');
    }
  }

  // fflate's own final push can miss a cut. But it delivers, if only nothing, on every push
  // inside a member, and on none after its end.
  function proveWhole(): void {
    const before = deliveries;
    push(new Uint8Array(0));
    if (!before || deliveries > before) {
      throw new SourceFailure('incomplete');
    }
  }

  return async () => {
    while (input && !output.length) {
      if (input.length) {
        await pace();
        const step: Uint8Array = input.subarray(0, stepBytes);
        input = push(step) ? input.subarray(step.length) : null;
        const fitting = Math.floor((step.length * BYTES_OUT_A_STEP) / (produced + 1));
        stepBytes = Math.max(FEWEST_BYTES_IN, Math.min(fitting, stepBytes * 2, MOST_BYTES_IN));
      } else {
        input = await source();
        if (!input) {
          proveWhole();
        }
      }
    }
    return output.shift() ?? null;
  };
}
