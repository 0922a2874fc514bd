import { useRef, useState } from 'react';
import { explainFailure } from '@services/account/wording';

export interface BackendTask {
  busy: boolean;
  /** In the user's words. */
  failure: string | null;
  /** Does nothing while an earlier run is under way. */
  run(work: () => Promise<unknown>): Promise<void>;
}

/** The progress and failure of something that the user asked the backend for. */
export const useBackendTask = (explain = explainFailure): BackendTask => {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const run: BackendTask['run'] = async work => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    try {
      await work();
    } catch (error) {
      setFailure(explain(error));
    }
    running.current = false;
    setBusy(false);
  };
  return { busy, failure, run };
};
