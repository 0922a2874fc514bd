import type { Library, Topic } from '@iptv-player/library';
import { useCallback, useEffect, useRef, useState } from 'react';
import { getLibrary } from '@services/library';
import { reportCrash } from '@services/telemetry';

export interface Query<Data> {
  /** Undefined until the first answer for the current key. */
  data: Data | undefined;
  failed: boolean;
  /** Reads again, showing nothing meanwhile. */
  retry(): void;
  /** Reads again, keeping the last answer meanwhile. */
  reload(): void;
}

/**
 * Reads from the library, and again whenever one of the topics changes. The key is plain data
 * that holds everything `read` depends on.
 */
export const useLibraryQuery = <Data>(
  key: unknown,
  topics: readonly Topic[],
  read: (library: Library) => Promise<Data>,
): Query<Data> => {
  const id = JSON.stringify(key);
  const latest = useRef({ read, topics });
  latest.current = { read, topics };
  const [answer, setAnswer] = useState<{ id: string; data?: Data; failed?: boolean }>();
  const [tries, setTries] = useState(0);

  useEffect(() => {
    const library = getLibrary();
    let newest = 0;
    const load = (): void => {
      const turn = ++newest;
      latest.current.read(library).then(
        data => turn === newest && setAnswer({ id, data }),
        (error: unknown) => {
          reportCrash(error);
          if (turn === newest) setAnswer({ id, failed: true });
        },
      );
    };
    load();
    const unsubscribe = library.subscribe(topic => {
      if (latest.current.topics.includes(topic)) load();
    });
    return () => {
      newest++;
      unsubscribe();
    };
  }, [id, tries]);

  const reload = useCallback(() => setTries(count => count + 1), []);
  const retry = useCallback(() => {
    setAnswer(undefined);
    reload();
  }, [reload]);
  const current = answer?.id === id ? answer : undefined;
  return { data: current?.data, failed: current?.failed ?? false, retry, reload };
};
