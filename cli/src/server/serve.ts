import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { optionsFromEnvironment, startServer } from '@iptv-player/server';
import type { LogEntry } from '@iptv-player/server';

export interface ServeFlags {
  port: number;
  host: string;
  data: string;
  web: string;
  subtitles?: string;
  quiet?: boolean;
}

export async function serve({
  port,
  host,
  data,
  web,
  subtitles,
  quiet,
}: ServeFlags): Promise<void> {
  const options = optionsFromEnvironment(process.env, data);
  const hasWebApp = existsSync(join(web, 'index.html'));
  const log = (entry: LogEntry): void => {
    if (!quiet || entry.event === 'failure') {
      process.stderr.write(`${JSON.stringify({ time: new Date().toISOString(), ...entry })}\n`);
    }
  };
  const server = await startServer({
    ...options,
    port,
    host,
    log,
    webRoot: hasWebApp ? web : undefined,
    subtitlesDir: subtitles ?? join(data, 'subtitles'),
  }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new Error(`Port ${port} is in use. Choose another with --port.`)
      : error;
  });

  // Under npm, Ctrl-C arrives twice, and the second must not cut the shutdown short.
  const stopped = new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log(`Listening on ${server.url}`);
  if (!hasWebApp) {
    console.log('The web app is not built, so only the API is served.');
  }
  if (!options.mailer) {
    console.log('SMTP_URL is not set, so sign-in codes are printed here.');
  }
  await stopped;
  await server.close();
}
