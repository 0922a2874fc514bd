import { useEffect, useState } from 'react';
import { ensureDetails } from '@services/catalogue/details';
import type { HomeEntry } from './useHomeRows';

const lacksEpisodes = (entry: HomeEntry): boolean =>
  'episode' in entry && entry.kind === 'series' && !!entry.item && !entry.episode;

/** Fetches the episodes of shows begun on another device, one at a time, as panels ban bursts. */
export const useMissingEpisodes = (sourceId: string, entries: HomeEntry[]): void => {
  const [tried, setTried] = useState<string[]>([]);
  const key = entries.find(entry => lacksEpisodes(entry) && !tried.includes(entry.key))?.key;
  useEffect(() => {
    if (key === undefined) return;
    const leaving = new AbortController();
    // After a failure the card opens the show's page, which tries again and says why.
    const goOn = (): void => {
      if (!leaving.signal.aborted) setTried(keys => [...keys, key]);
    };
    ensureDetails({ sourceId, key, kind: 'series' }, leaving.signal).then(goOn, goOn);
    return () => leaving.abort();
  }, [sourceId, key]);
};
