import { createSlice } from '@reduxjs/toolkit';

export const accountsSlice = createSlice({
  name: 'accounts',
  initialState: { awaitedSave: null },
  reducers: {
    saveAwaited(state, { payload: entryId }) {
      state.awaitedSave = entryId;
    },
  },
});

export const { saveAwaited } = accountsSlice.actions;
