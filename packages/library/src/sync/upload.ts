import { normaliseConnection, panelOf, type Connection } from '@iptv-player/sources';
import {
  addressFrom,
  KEY_COLUMNS,
  readRow,
  storeRow,
  type Row,
  type RowAddress,
  type SyncedTable,
} from '../user/rows';
import { queueEdit, readEntry, sourceAddress } from './ledger';
import { TOPIC_OF } from './mapping';
import { sourceIds } from './ownership';
import { forgetSource, type Step } from './step';

const CHILD_TABLES = (Object.keys(KEY_COLUMNS) as SyncedTable[]).filter(table =>
  KEY_COLUMNS[table].includes('source_id'),
);

/** Equal for one subscription however it was typed, as a panel or as that panel's playlist link. */
function identityOf(typed: Connection): string {
  const connection = normaliseConnection(typed) ?? typed;
  const panel = panelOf(connection);
  return JSON.stringify(
    panel ? [panel.serverUrl, panel.username] : connection.type === 'm3u' && connection.playlistUrl,
  );
}

/** When the account's record last changed, by this device's clock. A deletion counts. */
async function changedAt({ sql }: Step, address: RowAddress, skew: number): Promise<number> {
  const entry = await readEntry(sql, address);
  return entry ? (entry.edited_at ?? entry.version - skew) : -Infinity;
}

async function queueChildren(step: Step, from: string, into: string, skew: number): Promise<void> {
  const { sql } = step;
  for (const table of CHILD_TABLES) {
    for (const local of await sql.all<Row>(`SELECT * FROM ${table} WHERE source_id = ?`, [from])) {
      const row: Row = { ...local, source_id: into };
      const address = addressFrom(
        table,
        KEY_COLUMNS[table].map(column => row[column]),
      );
      if (row.updated_at > (await changedAt(step, address, skew))) {
        await storeRow(sql, { ...address, values: row }, row.updated_at);
        await queueEdit(sql, address, row.updated_at);
        step.topics.add(TOPIC_OF[table]);
      }
    }
  }
}

/** The same subscription may have had a new password since the account's copy was saved. */
async function keepNewerLogin(step: Step, local: Row, into: string, skew: number): Promise<void> {
  const { sql, connections } = step;
  const [ours, theirs] = [await connections.load(String(local.id)), await connections.load(into)];
  const passwordOf = (login: Connection | null) => login && panelOf(login)?.password;
  const newer = local.updated_at > (await changedAt(step, sourceAddress(into), skew));
  if (ours && newer && passwordOf(ours) !== passwordOf(theirs)) {
    await connections.save(into, ours);
    await sql.run('UPDATE sources SET type = ? WHERE id = ?', [ours.type, into]);
    await queueEdit(sql, sourceAddress(into), local.updated_at);
    step.events.push({ type: 'reconnected', sourceId: into });
  }
}

/** Puts the device's own sources in the outbox. Pull first, so that the account's are known. */
export async function queueLocalSources(step: Step, skew: number): Promise<void> {
  const { sql, connections } = step;
  const identify = async (id: string): Promise<string> => {
    const connection = await connections.load(id);
    return connection ? identityOf(connection) : id;
  };
  const inAccount = new Map<string, string>();
  for (const id of await sourceIds(sql, 'account')) {
    inAccount.set(await identify(id), id);
  }
  for (const id of await sourceIds(sql, 'device')) {
    const source = (await readRow(sql, sourceAddress(id))) as Row;
    const into = inAccount.get(await identify(id));
    await queueChildren(step, id, into ?? id, skew);
    if (into === undefined) {
      await queueEdit(sql, sourceAddress(id), source.updated_at);
    } else {
      await keepNewerLogin(step, source, into, skew);
      await forgetSource(step, id);
      step.events.push({ type: 'merged', sourceId: id, into });
    }
    step.topics.add('sources');
  }
}
