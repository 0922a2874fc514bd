import type { CheckProgress, CheckReport } from '@iptv-player/sources';
import { t } from 'i18next';
import { useCallback, useEffect, useRef, useState } from 'react';
import { notify } from '@services/dialog';
import { startCheck, type CheckRequest, type CheckRun } from '@services/sourceCheck/checkRun';
import { reportCrash } from '@services/telemetry';

export interface DraftCheck {
  progress: CheckProgress | null;
  /** Null while it runs. */
  report: CheckReport | null;
}

interface Controls {
  check: DraftCheck | null;
  start(request: CheckRequest): void;
  cancel(): void;
  /** Gives the run to `keep`. Once that has succeeded, leaving the form no longer stops it. */
  handOver(keep: (run: CheckRun | null) => Promise<boolean>): Promise<boolean>;
}

/** The form's check. It is cancelled when `subject`, the input that it depends on, changes. */
export const useDraftCheck = (subject: string): Controls => {
  const current = useRef<CheckRun | null>(null);
  const [check, setCheck] = useState<DraftCheck | null>(null);

  const cancel = useCallback(() => {
    void current.current?.stop();
    current.current = null;
    setCheck(null);
  }, []);
  useEffect(() => cancel, [cancel, subject]);

  const start = (request: CheckRequest): void => {
    const run = startCheck(request);
    const show = (report: CheckReport | null): void => {
      if (current.current === run) setCheck({ progress: run.progress.get(), report });
    };
    current.current = run;
    show(null);
    run.progress.subscribe(() => show(null));
    run.finished.then(
      report => (report ? show(report) : current.current === run && cancel()),
      (error: unknown) => {
        if (current.current !== run) return;
        reportCrash(error);
        notify(t('sources.form.checkFailed'));
        cancel();
      },
    );
  };

  const handOver: Controls['handOver'] = async keep => {
    const run = current.current;
    current.current = null;
    const kept = await keep(run);
    if (!kept) {
      current.current = run;
      cancel();
    }
    return kept;
  };

  return { check, start, cancel, handOver };
};
