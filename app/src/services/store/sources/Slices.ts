import type { Source } from '@iptv-player/library';
import type { CheckProgress } from '@iptv-player/sources';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface LoadedSources {
  list: Source[];
  chosenId: string | null;
  /** Sources whose secrets are gone, as after a restore from a backup. */
  withoutLogin: string[];
}

interface SourcesState extends LoadedSources {
  /** The checks under way. Progress is null until the first step starts. */
  checks: Record<string, { progress: CheckProgress | null }>;
}

const initialState: SourcesState = { list: [], chosenId: null, withoutLogin: [], checks: {} };

export const sourcesSlice = createSlice({
  name: 'sources',
  initialState,
  reducers: {
    sourcesLoaded: (state, { payload }: PayloadAction<LoadedSources>) => ({
      ...state,
      ...payload,
      // A choice made during the read is the newer.
      chosenId: state.chosenId ?? payload.chosenId,
    }),
    sourceChosen: (state, { payload }: PayloadAction<string>) => {
      state.chosenId = payload;
    },
    checkProgressed: (
      state,
      { payload }: PayloadAction<{ sourceId: string; progress: CheckProgress | null }>,
    ) => {
      state.checks[payload.sourceId] = { progress: payload.progress };
    },
    checkEnded: (state, { payload }: PayloadAction<string>) => {
      delete state.checks[payload];
    },
  },
});

export const { sourcesLoaded, sourceChosen, checkProgressed, checkEnded } = sourcesSlice.actions;

export const recheckRequested = createAction<string>('sources/recheckRequested');
/** The form has saved this source; its check carries on behind. */
export const checkHandedOver = createAction<string>('sources/checkHandedOver');
