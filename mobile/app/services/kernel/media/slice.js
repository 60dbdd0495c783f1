import { createSlice } from '@reduxjs/toolkit';

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: {},
  reducers: {
    uploadChanged(state, { payload: { id, uploadState, progress = 0 } }) {
      state[id] = { uploadState, progress: uploadState === 'done' ? 1 : progress };
    },
    uploadForgotten(state, { payload: id }) {
      delete state[id];
    },
  },
});

export const { uploadChanged, uploadForgotten } = uploadsSlice.actions;

/** `{uploadState, progress}` while the phone answers for the photo; undefined once the server does. */
export const selectUpload = (state, mediaId) => state.uploads[mediaId];

/** Whether it is one of the server's that the phone keeps, to show without signal. */
export const isPinned = (state, mediaId) => state.uploads[mediaId]?.uploadState === 'pinned';

export const selectPinnedIds = (state) =>
  Object.keys(state.uploads).filter((id) => isPinned(state, id));
