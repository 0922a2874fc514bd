import { isDeletedSource, type RecordOf, type SyncRecord } from '@iptv-player/contract';
import { hasSource } from '../user/records';
import { readRow, storeRow, type RecordChange } from '../user/rows';
import { readEntry, setVersion, sourceAddress } from './ledger';
import { clip, toChange, toRecord, TOPIC_OF } from './mapping';
import { forgetSource, type Step } from './step';

type SourceRecord = RecordOf<'source'>;

const wayIn = ({ value }: SourceRecord): string =>
  JSON.stringify(value && [value.type, value.options, value.connection]);

async function takeSource(step: Step, record: SourceRecord, isKnown: boolean): Promise<void> {
  const { sql, connections, events } = step;
  const { sourceId, value } = record;
  const row = await readRow(sql, sourceAddress(sourceId));
  if (value === null) {
    await forgetSource(step, sourceId);
    events.push(...(row ? [{ type: 'removed', sourceId } as const] : []));
    return;
  }
  const held = await connections.load(sourceId);
  // A version that is known here has nothing new, and the user may just be saving a new password.
  if (row && held && isKnown) {
    return;
  }
  const before = toRecord(sourceAddress(sourceId), row, held, 0) as SourceRecord | null;
  if (value.connection) {
    await connections.save(sourceId, value.connection);
  }
  if (!row || !before || wayIn(before) !== wayIn(record)) {
    events.push({ type: row ? 'reconnected' : 'added', sourceId });
  }
}

/** The file stays on this device, and is of use for as long as the choice names the same one. */
async function withSubtitleText({ sql }: Step, change: RecordChange): Promise<RecordChange> {
  const { values } = change;
  const row = await readRow(sql, change);
  const same =
    row && values && row.online_id === values.online_id && clip(row.label) === values.label;
  return { ...change, values: values && { ...values, text: same ? (row.text ?? null) : null } };
}

async function isDeletedHere({ sql }: Step, sourceId: string | undefined): Promise<boolean> {
  return (
    sourceId !== undefined &&
    !(await hasSource(sql, sourceId)) &&
    (await readEntry(sql, sourceAddress(sourceId))) !== undefined
  );
}

/**
 * Stores the account's version of a record. An unsent edit stays in its place until the server has
 * ruled on it, unless its source has been deleted. `skew` is the server's clock less this device's.
 */
export async function takeRecord(
  step: Step,
  record: SyncRecord,
  arrival: 'pulled' | 'won',
  skew: number,
): Promise<void> {
  const { sql } = step;
  let change = toChange(record);
  const entry = await readEntry(sql, change);
  const outranked = entry !== undefined && entry.unsent_edits > 0 && !isDeletedSource(record);
  if (outranked || (await isDeletedHere(step, change.key.source_id))) {
    return;
  }
  if (record.type === 'source') {
    await takeSource(step, record, arrival === 'pulled' && entry?.version === record.updatedAt);
  } else if (record.type === 'subtitleChoice') {
    change = await withSubtitleText(step, change);
  }
  await storeRow(sql, change, record.updatedAt - skew);
  await setVersion(sql, change, record.updatedAt, 0);
  step.topics.add(TOPIC_OF[change.table]);
}
