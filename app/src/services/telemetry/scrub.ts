import type { CrashReport } from '@iptv-player/contract';

export const scrubCrash = (error: unknown, fatal: boolean): CrashReport => ({
  errorName: error instanceof TypeError ? 'TypeError' : 'Error',
  fatal,
});
