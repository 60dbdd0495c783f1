import { createSlice } from '@reduxjs/toolkit';

export const PAGE_SIZE = 50;

const bySeq = (a, b) => a.seq - b.seq;

function merged(shown, arrived) {
  const known = new Set(shown.map((message) => message.seq));
  const added = arrived.filter((message) => !known.has(message.seq));
  return added.length > 0 ? [...shown, ...added].sort(bySeq) : shown;
}

// While nobody is reading, only a page is held, so the screen opens as fast for any thread.
const trimmed = (state) =>
  state.readers > 0 || state.messages.length <= PAGE_SIZE
    ? state
    : { ...state, messages: state.messages.slice(-PAGE_SIZE) };

/** `messages` is the newest part of the confirmed history, oldest first. The rest is on disk. */
export const chatSlice = createSlice({
  name: 'chat',
  initialState: { messages: [], unreadCount: 0, readers: 0 },
  reducers: {
    messagesSaved(state, { payload: { messages, unreadCount } }) {
      // One that is older than a full page would leave a hole; paging back will reach it.
      const floor = state.messages.length < PAGE_SIZE ? 0 : state.messages[0].seq;
      const recent = messages.filter((message) => message.seq > floor);
      return trimmed({ ...state, messages: merged(state.messages, recent), unreadCount });
    },
    olderLoaded: (state, { payload: older }) =>
      trimmed({ ...state, messages: merged(state.messages, older) }),
    historyCut: (state, { payload: firstKeptSeq }) => ({
      ...state,
      messages: state.messages.filter((message) => message.seq >= firstKeptSeq),
    }),
    readerCame: (state) => ({ ...state, readers: state.readers + 1 }),
    readerLeft: (state) => trimmed({ ...state, readers: state.readers - 1 }),
  },
});

export const { messagesSaved, olderLoaded, historyCut, readerCame, readerLeft } = chatSlice.actions;
