import { createSlice } from '@reduxjs/toolkit';

export const tripsSlice = createSlice({
  name: 'trips',
  // Undefined until History's first page has come; null after its last.
  initialState: { historyCursor: undefined },
  reducers: {
    historyReached(state, { payload: cursor }) {
      state.historyCursor = cursor;
    },
  },
});

export const { historyReached } = tripsSlice.actions;
