import { SUBTITLES_DIR } from '@iptv-player/provider';
import { startServer, type Mail, type RunningServer } from '@iptv-player/server';
import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { WEB_DIR } from '../../scripts/support/paths';

export interface Backend extends RunningServer {
  /** An address that no other test has used, since a worker's tests share one database. */
  newEmail(): string;
  /** Waits for the next sign-in code sent to `email`. */
  codeFor(email: string): Promise<string>;
}

/** The real server on an in-memory database, serving the web build. */
export async function startBackend(): Promise<Backend> {
  const unread = new Map<string, Mail>();
  const server = await startServer({
    database: 'memory',
    webRoot: WEB_DIR,
    subtitlesDir: SUBTITLES_DIR,
    mailer: async mail => {
      unread.set(mail.to, mail);
    },
  });
  return {
    ...server,
    newEmail: () => `viewer-${randomUUID().slice(0, 8)}@example.com`,
    async codeFor(email) {
      await expect.poll(() => unread.has(email), `an e-mail to ${email}`).toBe(true);
      const [code] = /\b\d{6}\b/.exec(unread.get(email).text);
      unread.delete(email);
      return code;
    },
  };
}
