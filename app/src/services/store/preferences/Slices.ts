import { DEFAULT_PREFERENCES, type Preferences } from '@iptv-player/library';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesLoaded: (_, { payload }: PayloadAction<Preferences>) => payload,
    /** Shows at once, and is then stored. */
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesLoaded, preferencesChanged } = preferencesSlice.actions;
