import type { Source } from '@iptv-player/library';
import type { RootState } from '..';

export type SourceStatus = 'unchecked' | 'checking' | 'ok' | 'error';

export const selectSources = (state: RootState): Source[] => state.sources.list;

export const selectSource = (state: RootState, id: string | undefined): Source | undefined =>
  state.sources.list.find(source => source.id === id);

/** The source that the browsing screens show. */
export const selectShownSource = (state: RootState): Source | undefined =>
  selectSource(state, state.sources.chosenId ?? undefined) ?? state.sources.list[0];

export const selectLoginMissing = (state: RootState, id: string): boolean =>
  state.sources.withoutLogin.includes(id);

export const selectSourceStatus = (state: RootState, id: string): SourceStatus => {
  if (state.sources.checks[id]) return 'checking';
  if (selectLoginMissing(state, id)) return 'error';
  const verdict = selectSource(state, id)?.lastCheck?.report.verdict;
  if (!verdict) return 'unchecked';
  return verdict === 'ok' ? 'ok' : 'error';
};
