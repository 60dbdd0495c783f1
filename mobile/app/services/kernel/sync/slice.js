import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true },
  reducers: {
    reachChanged(state, { payload: online }) {
      state.online = online;
    },
  },
});

const NEVER_LOADED = { loading: false, loaded: false, error: null };

export const loadsSlice = createSlice({
  name: 'loads',
  initialState: {},
  reducers: {
    loadChanged(state, { payload: { name, ...changes } }) {
      state[name] = { ...(state[name] ?? NEVER_LOADED), ...changes };
    },
  },
});

export const { reachChanged } = connectionSlice.actions;
export const { loadChanged } = loadsSlice.actions;

export const selectOnline = (state) => state.connection.online;

/** How the refresher of that name is doing: `{loading, loaded, error: {code, message} | null}`. */
export const selectLoad = (state, name) => state.loads[name] ?? NEVER_LOADED;
