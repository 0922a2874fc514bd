import type { AccountSync } from '../model/sync';
import { takeRecord } from './incoming';
import { markSent, readAttachment, readOutbox, type Attachment } from './ledger';
import { takeBatch } from './outgoing';
import { attach, detach, sourceIds, suspend } from './ownership';
import { runStep, type Step, type SyncParts } from './step';
import { queueLocalSources } from './upload';

/** After this long the device's clock may have been set, so it is compared again before a push. */
const SKEW_TRUSTED_MS = 60_000;

type Job = (account: Attachment) => Promise<void>;

export function createAccountSync(parts: SyncParts): AccountSync {
  const { api, database, clock } = parts;
  /** The server's clock less this device's. TV boxes are often hours or years out. */
  let skew = 0;
  let comparedAt = -Infinity;

  function compareClocks(serverTime: number): void {
    comparedAt = clock.now();
    skew = serverTime - comparedAt;
  }

  /** Does nothing once the account has gone, so that a late reply cannot undo a wipe. */
  function whileAttached<Result>(
    account: Attachment,
    work: (step: Step) => Promise<Result>,
  ): Promise<Result | null> {
    return runStep(parts, async step => {
      const now = await readAttachment(step.sql);
      const same = now?.user_id === account.user_id && now.attached_at === account.attached_at;
      return same ? work(step) : null;
    });
  }

  const pull: Job = async account => {
    for (let more: boolean | null = true; more;) {
      const page = await api.pullChanges({ since: account.cursor });
      compareClocks(page.serverTime);
      if (page.records.length === 0) {
        return;
      }
      more = await whileAttached(account, async step => {
        for (const record of page.records) {
          await takeRecord(step, record, 'pulled', skew);
        }
        await step.sql.run('UPDATE account SET cursor = ?', [page.cursor]);
        return page.more;
      });
      account.cursor = page.cursor;
    }
  };

  const push: Job = async account => {
    const waiting = await database.task(readOutbox);
    if (waiting.length > 0 && Math.abs(clock.now() - comparedAt) > SKEW_TRUSTED_MS) {
      await pull(account);
    }
    while (waiting.length > 0) {
      const batch = await whileAttached(account, step =>
        takeBatch(step, waiting, clock.now(), skew),
      );
      if (!batch?.records.length) {
        return;
      }
      const { winners, serverTime } = await api.pushChanges({ records: batch.records });
      compareClocks(serverTime);
      await whileAttached(account, async step => {
        for (const entry of batch.entries) {
          await markSent(step.sql, entry);
        }
        for (const winner of winners) {
          await takeRecord(step, winner, 'won', skew);
        }
      });
    }
  };

  const upload: Job = async account => {
    await whileAttached(account, step => queueLocalSources(step, skew));
  };

  let last: Promise<unknown> = Promise.resolve();

  /** Callers share a run that has not begun, so that calls do not pile up behind a slow server. */
  function inTurn(...jobs: Job[]): () => Promise<void> {
    let next: Promise<void> | null = null;
    return () => {
      if (!next) {
        next = last.then(async () => {
          next = null;
          const account = await database.task(readAttachment);
          for (const job of jobs) {
            await (account && job(account));
          }
        });
        last = next.catch(() => undefined);
      }
      return next;
    };
  }

  return {
    owner: async () => (await database.task(readAttachment))?.user_id ?? null,
    attach: userId => runStep(parts, step => attach(step, userId, clock.now())),
    suspend: () => runStep(parts, suspend),
    pull: inTurn(pull),
    push: inTurn(push),
    sync: inTurn(pull, push),
    unsentCount: async () => (await database.task(readOutbox)).length,
    localSourceIds: () => database.task(sql => sourceIds(sql, 'device')),
    uploadLocal: inTurn(pull, upload, push),
    wipe: () => runStep(parts, detach),
  };
}
