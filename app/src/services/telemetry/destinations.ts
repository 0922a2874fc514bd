import { getLibrary } from '../library/current';
import type { TelemetryService } from './types';

export const deviceJournal: TelemetryService = {
  track: event => getLibrary().journal.addEvent(JSON.stringify(event)),
  report: crash => getLibrary().journal.addEvent(JSON.stringify(crash)),
};
