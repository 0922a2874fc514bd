import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { BackendCalls } from './backendProcess';

/**
 * The real server, with stand-ins for Google, Apple, mail and push, in a process of its own
 * because it cannot load under a phone's globals. Make one call at a time.
 */
export const startBackend = async () => {
  const child = fork(join(__dirname, 'backendProcess.ts'), { execArgv: ['--import', 'tsx'] });
  const ask = async <Name extends keyof BackendCalls>(
    name: Name,
    ...args: Parameters<BackendCalls[Name]>
  ): Promise<Awaited<ReturnType<BackendCalls[Name]>>> => {
    child.send([name, ...args]);
    const [[answer]] = await once(child, 'message');
    return answer;
  };
  process.env.EXPO_PUBLIC_API_URL = await ask('url');
  return {
    ask,
    stop() {
      delete process.env.EXPO_PUBLIC_API_URL;
      child.disconnect();
    },
  };
};
