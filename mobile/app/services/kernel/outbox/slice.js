import { createSlice } from '@reduxjs/toolkit';

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [],
  reducers: {
    entriesAdded: (state, { payload: entries }) => [...state, ...entries],
    entriesReturned: (state, { payload: entries }) => [...entries, ...state],
    entryChanged: (state, { payload: changed }) =>
      state.map((entry) => (entry.id === changed.id ? changed : entry)),
    entryRemoved: (state, { payload: id }) => state.filter((entry) => entry.id !== id),
  },
});

export const { entriesAdded, entriesReturned, entryChanged, entryRemoved } = outboxSlice.actions;

/**
 * Oldest first: `{id, lane, type, subject, payload, mediaIds, createdAt, refusal}`. `refusal` is
 * null while the entry is queued, and `{code, message, fields}` once it was refused. One that met a
 * bug also has `stuck: {appVersion}`.
 */
export const selectOutbox = (state) => state.outbox;
