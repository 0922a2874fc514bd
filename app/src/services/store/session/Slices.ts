import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type StartFailure = 'storage' | 'busy' | 'insecure';

interface SessionState {
  phase: 'starting' | 'welcome' | 'ready';
  failure: StartFailure | null;
}

const initialState: SessionState = { phase: 'starting', failure: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startRetried: () => initialState,
    startFailed: (state, { payload }: PayloadAction<StartFailure>) => {
      state.failure = payload;
    },
    /** The user is past Welcome, as a guest or signed in. */
    entered: state => {
      state.phase = 'ready';
    },
    returnedToWelcome: state => {
      state.phase = 'welcome';
    },
  },
});

export const { startRetried, startFailed, entered, returnedToWelcome } = sessionSlice.actions;

/** Stops what is running, erases everything on this device and returns to Welcome. */
export const eraseRequested = createAction('session/eraseRequested');
export const eraseEnded = createAction<{ erased: boolean }>('session/eraseEnded');
