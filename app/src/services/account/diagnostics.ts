import { diagnosticsSchema, MAX_EVENTS_PER_CALL, type Diagnostics } from '@iptv-player/contract';
import { appInfo } from '@services/device/appInfo';
import { getLibrary } from '@services/library';
import { loggedEvents } from '@services/telemetry';

const MOST_SOURCES = 100;

/** The schema keeps only the fields that it names, and none of them can hold text from a source. */
export const gatherDiagnostics = async (): Promise<Diagnostics> =>
  diagnosticsSchema.parse({
    app: appInfo(),
    sources: (await getLibrary().sources.all())
      .slice(0, MOST_SOURCES)
      .map(({ type, lastCheck }) => ({ type, check: lastCheck?.report ?? null })),
    events: (await loggedEvents()).slice(0, MAX_EVENTS_PER_CALL),
  });
