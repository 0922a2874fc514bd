/** All that a log line can hold: a route is its pattern, never the address that was asked for. */
export type LogEntry =
  | { event: 'request'; method: string; route: string; status: number; ms: number }
  | { event: 'failure'; during: string; error: string; stack: string[] };

export type Log = (entry: LogEntry) => void;

const describe = (error: unknown): string => {
  if (!(error instanceof Error)) {
    return 'unknown';
  }
  const name = 'code' in error ? `${error.name} ${String(error.code)}` : error.name;
  return error.cause ? `${name}, from ${describe(error.cause)}` : name;
};

/** Leaves the message out, since drivers put query values and e-mail addresses in it. */
export const logFailure = (log: Log, during: string, error: unknown): void => {
  const trace = error instanceof Error ? (error.stack ?? '').replace(error.message, '') : '';
  const stack = trace.match(/(?<=^ {4}at ).*/gm) ?? [];
  log({ event: 'failure', during, error: describe(error), stack });
};
