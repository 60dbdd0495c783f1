import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { uploadsSlice } from './media/slice.js';
import { outboxSlice } from './outbox/slice.js';
import { recordsSlice } from './records/slice.js';
import { sessionSlice, signedOut, storageFailed } from './session/slice.js';
import { connectionSlice, loadsSlice } from './sync/slice.js';

export function createStore(features) {
  const reduce = combineSlices(
    ...[sessionSlice, connectionSlice, loadsSlice, recordsSlice, outboxSlice, uploadsSlice],
    ...features.filter(({ reducer }) => reducer).map(({ name, reducer }) => ({ [name]: reducer })),
  );
  const endsSession = (action) => signedOut.match(action) || storageFailed.match(action);

  return configureStore({
    reducer: (state, action) =>
      reduce(endsSession(action) ? { session: state.session } : state, action),
    middleware: () => [],
  });
}
