import type { Item, Library } from '@iptv-player/library';
import type { Verdict } from '@iptv-player/sources';
import { useEffect, useState } from 'react';
import { ensureDetails } from '@services/catalogue/details';
import { reportCrash } from '@services/telemetry';
import { useLibraryQuery } from './useLibraryQuery';

export interface DetailsState {
  /** What is saved, which shows even while newer details load or fail to. */
  details: Awaited<ReturnType<Library['catalogue']['details']>>;
  /** Null while the panel is being asked. */
  verdict: Verdict | null;
  retry(): void;
}

/** A film's or show's details, loaded from its panel on demand. */
export const useDetails = ({
  sourceId,
  key,
  kind,
}: Pick<Item, 'sourceId' | 'key' | 'kind'>): DetailsState => {
  const [verdict, setVerdict] = useState<Verdict | null>(null);
  const [tries, setTries] = useState(0);
  const { data } = useLibraryQuery([sourceId, key], ['details'], ({ catalogue }) =>
    catalogue.details({ sourceId, key }),
  );

  useEffect(() => {
    const leaving = new AbortController();
    const show = (outcome: Verdict): void => {
      if (!leaving.signal.aborted) setVerdict(outcome);
    };
    setVerdict(null);
    ensureDetails({ sourceId, key, kind }, leaving.signal).then(show, (error: unknown) => {
      if (!leaving.signal.aborted) reportCrash(error);
      show('incomplete');
    });
    return () => leaving.abort();
  }, [sourceId, key, kind, tries]);

  return { details: data ?? null, verdict, retry: () => setTries(tries + 1) };
};
