import { createSlice } from '@reduxjs/toolkit';

export const recordsSlice = createSlice({
  name: 'records',
  initialState: {},
  reducers: {
    recordsSaved(state, { payload: records }) {
      for (const { kind, body } of records) (state[kind] ??= {})[body.id] = body;
    },
    recordRemoved(state, { payload: { kind, id } }) {
      delete state[kind]?.[id];
    },
  },
});

export const { recordsSaved, recordRemoved } = recordsSlice.actions;

const NONE = {};

/** Confirmed records of one kind, by id. */
export const selectRecords = (state, kind) => state.records[kind] ?? NONE;
