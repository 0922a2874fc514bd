import { DEFAULT_PREFERENCES, type Preferences } from '@iptv-player/library';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesLoaded: (_, { payload }: PayloadAction<Preferences>) => payload,
  },
});

export const { preferencesLoaded } = preferencesSlice.actions;

/** It shows only once it is stored, so that a switch seen to be off is off. */
export const preferencesChanged = createAction<Partial<Preferences>>('preferences/changed');
