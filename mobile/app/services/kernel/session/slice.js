import { DEFAULT_REGION } from '@freight/domain/region';
import { createSlice } from '@reduxjs/toolkit';
import { compare } from 'compare-versions';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'starting', userId: null, notice: null, config: DEFAULT_REGION },
  reducers: {
    // Features read their selectors as they start, and some of those ask who the user is.
    sessionOpening(state, { payload: userId }) {
      state.userId = userId;
    },
    signedIn(state, { payload: userId }) {
      Object.assign(state, { status: 'signedIn', userId, notice: null });
    },
    signedOut(state, { payload: notice = null }) {
      Object.assign(state, { status: 'signedOut', userId: null, notice });
    },
    storageFailed(state, { payload: notice }) {
      Object.assign(state, { status: 'broken', userId: null, notice });
    },
    configLoaded(state, { payload: config }) {
      state.config = config;
    },
  },
});

export const { sessionOpening, signedIn, signedOut, storageFailed, configLoaded } =
  sessionSlice.actions;

export const selectUserId = (state) => state.session.userId;
export const selectRegion = (state) => state.session.config;

/** Whether that version of the app is below the operator's minimum. */
export function selectIsOutdated(state, version) {
  const { minAppVersion } = state.session.config;
  return Boolean(minAppVersion) && compare(version, minAppVersion, '<');
}
