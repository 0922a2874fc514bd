import { type CrashReport, MAX_CRASH_FRAMES } from '@iptv-player/contract';

const ERROR_TYPE = /^[A-Za-z]{0,40}(Error|Exception)$/;
// Hermes and V8: "    at method (file:line:column)". The file is skipped.
const FRAME = /^ +at (?:(?:async |new )?([\w$.<>]{1,100}) \()?.*:(\d{1,9}):(\d{1,9})\)?$/;

const framesOf = ({ stack, message }: Error): CrashReport['frames'] =>
  // A stack begins with the message, whose lines could pass for frames.
  String(stack)
    .replace(String(message).includes('\n') ? message : '', '')
    .split('\n')
    .flatMap(line => {
      const [, method = '', row, column] = FRAME.exec(line) ?? [];
      return row ? [{ method, line: Number(row), column: Number(column) }] : [];
    })
    .slice(0, MAX_CRASH_FRAMES);

/** Picks what is known to be harmless, instead of hunting for what is secret. */
export const scrubCrash = (error: unknown, fatal: boolean): CrashReport => {
  const isError = error instanceof Error;
  return {
    name: 'crash',
    errorType: isError && ERROR_TYPE.test(error.name) ? error.name : 'Unknown',
    fatal,
    frames: isError ? framesOf(error) : [],
  };
};

/** The same error with nothing but what a report keeps of it. */
export const withoutMessage = (error: unknown): Error => {
  const { errorType, frames } = scrubCrash(error, false);
  const lines = frames.map(
    ({ method, line, column }) => `    at ${method || 'anonymous'} (bundle:${line}:${column})`,
  );
  return Object.assign(new Error(errorType), { stack: [errorType, ...lines].join('\n') });
};
