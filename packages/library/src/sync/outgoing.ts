import { MAX_RECORDS_PER_CALL, type SyncRecord } from '@iptv-player/contract';
import { readRow } from '../user/rows';
import { addressOf, readEntry, setVersion, type Entry } from './ledger';
import { toRecord } from './mapping';
import type { Step } from './step';

/** Even at three bytes a character, a batch stays under the server's limit of 1 MB. */
const MOST_CHARACTERS = 200_000;

export interface Batch {
  entries: Entry[];
  records: SyncRecord[];
}

/**
 * The edit's time by the server's clock, and later than the version that it replaced. It is fixed
 * before the first send, so that a repeat cannot beat what another device has written since.
 */
function versionFor({ version, edited_at }: Entry, now: number, skew: number): number {
  return edited_at === null
    ? version
    : Math.max(Math.round(Math.min(edited_at, now) + skew), version + 1);
}

/**
 * Takes the next batch off the front of `waiting`. A record that the server would refuse is passed
 * over: it holds up no other, and still counts as unsent.
 */
export async function takeBatch(
  { sql, connections }: Step,
  waiting: Entry[],
  now: number,
  skew: number,
): Promise<Batch> {
  const batch: Batch = { entries: [], records: [] };
  let characters = 0;
  let taken = 0;
  for (const queued of waiting) {
    if (batch.records.length === MAX_RECORDS_PER_CALL || characters > MOST_CHARACTERS) {
      break;
    }
    taken++;
    const address = addressOf(queued);
    const entry = await readEntry(sql, address);
    if (!entry?.unsent_edits) {
      continue;
    }
    const row = await readRow(sql, address);
    const connection = row && address.key.id ? await connections.load(address.key.id) : null;
    const record = toRecord(address, row, connection, versionFor(entry, now, skew));
    if (record) {
      await setVersion(sql, address, record.updatedAt, entry.unsent_edits);
      batch.entries.push(entry);
      batch.records.push(record);
      characters += JSON.stringify(record).length;
    }
  }
  waiting.splice(0, taken);
  return batch;
}
