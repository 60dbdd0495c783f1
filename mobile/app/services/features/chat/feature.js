import { openHistory } from './history.js';
import { startReceiving } from './receiving.js';
import { startSending } from './sending.js';
import { chatSlice, readerCame, readerLeft } from './slice.js';

export const chatFeature = {
  name: 'chat',
  reducer: chatSlice.reducer,
  async start(session) {
    const history = await openHistory(session);
    const { receive, ...reading } = startReceiving(session, history);
    return {
      ...reading,
      ...startSending(session, receive),
      /** Keeps every message that gets shown in the store, until the returned function is called. */
      open() {
        session.store.dispatch(readerCame());
        return () => void session.store.dispatch(readerLeft());
      },
    };
  },
};
