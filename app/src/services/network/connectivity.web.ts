// netinfo's web version probes the page's own server, and in Chromium misses going offline.
export const isOnline = (): boolean => navigator.onLine;

export const watchConnectivity = (listener: (online: boolean) => void): (() => void) => {
  const watching = new AbortController();
  for (const change of ['online', 'offline']) {
    addEventListener(change, () => listener(isOnline()), { signal: watching.signal });
  }
  return () => watching.abort();
};
