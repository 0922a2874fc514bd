import { type LoggedEvent, loggedEventSchema } from '@iptv-player/contract';

import { backend, sessionToken } from '../backend';
import { appInfo } from '../device/appInfo';
import { getLibrary } from '../library/current';
import type { TelemetryService } from './types';

// Nothing waits in a queue, so a switch turned off or a later sign-in sends nothing older.
const record = async (event: LoggedEvent['event']): Promise<void> => {
  const signedIn = (await sessionToken.load()) !== null;
  await getLibrary().journal.addEvent(JSON.stringify(event));
  if (signedIn) {
    await backend.sendEvents({ app: appInfo(), events: [{ at: Date.now(), event }] });
  }
};

/** Everything goes to the log on the device; a signed-in user's goes to the backend too. */
export const recorder: TelemetryService = { track: record, report: record };

/** The log on the device, newest first, as Privacy shows it and support can attach it. */
export const loggedEvents = async (): Promise<LoggedEvent[]> =>
  (await getLibrary().journal.events()).flatMap(
    ({ at, body }) => loggedEventSchema.safeParse({ at, event: JSON.parse(body) }).data ?? [],
  );
