import type { Source, SourceDraft } from '@iptv-player/library';
import type { Connection } from '@iptv-player/sources';
import { getLibrary, removeSource } from '@services/library';
import { connections } from '@services/storage/connections';
import { track } from '@services/telemetry';
import { stopChecks, type CheckRun } from './checkRun';

/** Stores a source, and shows what its check has downloaded. */
export const saveSource = async (
  draft: SourceDraft,
  connection: Connection,
  run: CheckRun | null,
): Promise<void> => {
  const { sources } = getLibrary();
  // The login goes first, since saving the source starts whatever needs it, such as a sync.
  await connections.save(draft.id, connection);
  await sources.save(draft);
  const success = run?.progress.get()?.success;
  if (success) await sources.recordCheck(draft.id, success);
  await run?.publish();
  track({ name: 'source_saved', type: draft.type });
};

export const deleteSource = async ({ id, type }: Source): Promise<void> => {
  await stopChecks(id);
  await removeSource(id);
  track({ name: 'source_deleted', type });
};
