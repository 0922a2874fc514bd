import type { SqlDatabase } from '../model/database';
import { addressFrom } from '../user/rows';
import { queueEdit, readAttachment, setVersion } from './ledger';
import { forgetSource, type Step } from './step';

const IN_ACCOUNT = `EXISTS (SELECT 1 FROM account_records
  WHERE table_name = 'sources' AND record_key = json_array(sources.id))`;
/** Neither signing in nor signing out may turn reporting back on. */
const SWITCHED_OFF = "name IN ('analyticsOn', 'crashReportsOn') AND value = 'false'";

export async function sourceIds(sql: SqlDatabase, whose: 'account' | 'device'): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    `SELECT id FROM sources WHERE ${whose === 'account' ? '' : 'NOT'} ${IN_ACCOUNT} ORDER BY created_at`,
  );
  return rows.map(({ id }) => id);
}

export async function detach(step: Step): Promise<void> {
  const { sql, topics, events } = step;
  if (!(await readAttachment(sql))) {
    return;
  }
  // A pull that broke off can leave children whose source never came.
  const parents = await sql.all<{ id: string }>(
    "SELECT DISTINCT source_id AS id FROM account_records WHERE source_id <> ''",
  );
  for (const sourceId of new Set([
    ...(await sourceIds(sql, 'account')),
    ...parents.map(({ id }) => id),
  ])) {
    await forgetSource(step, sourceId);
    events.push({ type: 'removed', sourceId });
  }
  await sql.exec(
    `DELETE FROM account; DELETE FROM account_records;
     DELETE FROM preferences WHERE NOT (name = 'uiLanguage' OR ${SWITCHED_OFF})`,
  );
  topics.add('preferences').add('sources');
}

export async function suspend({ sql }: Step): Promise<void> {
  await sql.run('UPDATE account SET suspended = 1');
}

export async function attach(step: Step, userId: string, now: number): Promise<void> {
  const { sql } = step;
  if ((await readAttachment(sql))?.user_id === userId) {
    // Pulling everything again brings back secrets that a restore has lost.
    await sql.run('UPDATE account SET cursor = 0, suspended = 0, attached_at = attached_at + 1');
    return;
  }
  await detach(step);
  await sql.run('INSERT INTO account VALUES (?, ?, 0, 0)', [userId, now]);
  const chosen = await sql.all<{ name: string; off: number }>(
    `SELECT name, ${SWITCHED_OFF} AS off FROM preferences`,
  );
  for (const { name, off } of chosen) {
    const address = addressFrom('preferences', [name]);
    // As version 0, the device's choice fills a gap in the account and replaces nothing.
    await (off ? queueEdit(sql, address, now) : setVersion(sql, address, 0, 1));
  }
}
