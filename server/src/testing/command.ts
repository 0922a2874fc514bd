import { execFile, spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const COMMAND = join(__dirname, '../../../bin/iptv-player');

type Settings = Record<string, string | undefined>;

/** Only what a test sets, so that a developer's own database or mail server is never reached. */
const environment = (settings: Settings) => ({ PATH: process.env.PATH, ...settings });

export const runCommand = (args: string[], settings: Settings = {}) =>
  promisify(execFile)(process.execPath, [COMMAND, ...args], { env: environment(settings) });

/** `iptv-player serve` in a process of its own, on a free loopback port. */
export const spawnServer = async (args: string[], settings: Settings = {}) => {
  const child = spawn(process.execPath, [COMMAND, 'serve', '--port', '0', ...args], {
    env: environment(settings),
  });
  const ended = once(child, 'close') as Promise<[number | null]>;
  const output = createInterface(child.stdout);
  const lines: string[] = [];
  let errors = '';
  output.on('line', line => lines.push(line));
  child.stderr.on('data', chunk => (errors += chunk));

  /** Waits for a line of output, and uses it up. */
  const take = async (pattern: RegExp): Promise<string> => {
    const arrivals = on(output, 'line');
    const exit = ended.then(() => Promise.reject(new Error(`The server ended: ${errors}`)));
    exit.catch(() => undefined);
    for (;;) {
      const at = lines.findIndex(line => pattern.test(line));
      if (at >= 0) {
        await arrivals.return?.();
        return pattern.exec(lines.splice(at, 1)[0]!)![1]!;
      }
      await Promise.race([arrivals.next(), exit]);
    }
  };

  return {
    url: await take(/^Listening on (.*)/),
    pid: child.pid!,
    errors: () => errors,
    codeFor: (email: string) => take(new RegExp(`^Mail to ${email}: .*(\\d{6})$`)),
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await ended)[0];
    },
  };
};
