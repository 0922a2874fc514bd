import {
  runCheck,
  type CheckProgress,
  type CheckReport,
  type Connection,
  type SourceOptions,
} from '@iptv-player/sources';
import { currentLanguage } from '@services/i18n';
import { getLibrary } from '@services/library';
import { networkFor } from '@services/network/sourceNetwork';
import { reportCrash, track } from '@services/telemetry';
import { observable, type Observable } from '@utils/observable';

export interface CheckRequest {
  sourceId: string;
  connection: Connection;
  options: SourceOptions;
  /** The source is already saved, so each list shows as soon as it is whole. */
  refresh?: boolean;
  /** The source has changed type, so nothing of its old catalogue may stay. */
  replace?: boolean;
}

/** A check with its download. It holds a login, so it lives here and never in Redux. */
export interface CheckRun {
  progress: Observable<CheckProgress | null>;
  /** Null when it was stopped first. */
  finished: Promise<CheckReport | null>;
  publish(): Promise<void>;
  /** Cancels what is left, and drops what was not published. */
  stop(): Promise<void>;
}

const runs = new Map<string, CheckRun>();

export const runOf = (sourceId: string): CheckRun | undefined => runs.get(sourceId);

/** Resolves once nothing more will be written for that source, or for any. */
export const stopChecks = async (sourceId?: string): Promise<void> => {
  const stopping = [...runs].filter(([id]) => id === (sourceId ?? id));
  await Promise.all(stopping.map(([, run]) => run.stop()));
};

/** Starts a check, in place of any that the source has under way. */
export const startCheck = (request: CheckRequest): CheckRun => {
  const { sourceId, connection, options, refresh = false, replace } = request;
  const cancelling = new AbortController();
  const progress = observable<CheckProgress | null>(null);
  const opened = stopChecks(sourceId).then(() => getLibrary().beginImport(sourceId, { replace }));

  const check = async (): Promise<CheckReport> => {
    const download = await opened;
    if (refresh) await download.publish();
    const report = await runCheck({
      connection,
      options,
      language: currentLanguage(),
      acceptHeaderless: refresh,
      hasCatalogue: !replace && (await getLibrary().catalogue.importedAt(sourceId)) !== null,
      sink: download.sink,
      network: networkFor(sourceId),
      signal: cancelling.signal,
      onProgress: progress.set,
      onFault: reportCrash,
    });
    track({ name: 'source_checked', type: report.type, verdict: report.verdict });
    return report;
  };
  const finished = check().catch((error: unknown) => {
    if (cancelling.signal.aborted) return null;
    throw error;
  });

  const close = async (): Promise<void> => {
    cancelling.abort();
    // Whoever awaits `finished` reports its failure; what is left staged goes at the next start.
    await finished.catch(() => null);
    await opened.then(download => download.close()).catch(() => null);
    if (runs.get(sourceId) === run) runs.delete(sourceId);
  };
  let closing: Promise<void> | undefined;

  const run: CheckRun = {
    progress,
    finished,
    publish: async () => (await opened).publish(),
    stop: () => (closing ??= close()),
  };
  runs.set(sourceId, run);
  return run;
};
