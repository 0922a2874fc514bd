import { type AnalyticsEvent, analyticsEventSchema } from '@iptv-player/contract';
import type { Preferences } from '@iptv-player/library';

import { libraryIfOpen } from '../library/current';
import { watchCrashes } from './crashHandlers';
import { loggedEvents, recorder } from './recorder';
import { scrubCrash } from './scrub';
import { noAnalytics, noCrashReporter, type TelemetryService } from './types';

export { loggedEvents, type TelemetryService };

let service: TelemetryService | null = null;

/** Reads the switch each time, so that it acts at once. While it cannot be read, it is off. */
const serviceIfOn = async (
  preference: keyof Pick<Preferences, 'analyticsOn' | 'crashReportsOn'>,
): Promise<TelemetryService | null> =>
  service && (await libraryIfOpen()?.preferences.get())?.[preference] ? service : null;

// A failure to record must not become one more crash to record.
const ignore = (): void => {};

/** Parsing drops any field that the event does not declare. */
export const track = (event: AnalyticsEvent): void => {
  serviceIfOn('analyticsOn')
    .then(analytics => (analytics ?? noAnalytics).track(analyticsEventSchema.parse(event)))
    .catch(ignore);
};

const sendCrash = (error: unknown, fatal: boolean): Promise<void> =>
  serviceIfOn('crashReportsOn')
    .then(reporter => (reporter ?? noCrashReporter).report(scrubCrash(error, fatal)))
    .catch(ignore);

/** Records the kind of an error and its place in the code, and never its message. */
export const reportCrash = (error: unknown): void => {
  void sendCrash(error, false);
};

/** Starts recording, uncaught errors included. */
export const startTelemetry = (destination: TelemetryService = recorder): void => {
  if (service === null) {
    watchCrashes(sendCrash);
  }
  service = destination;
};
