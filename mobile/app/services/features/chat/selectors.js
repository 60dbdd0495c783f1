import { ENTRIES } from '@freight/domain/contract/names/entries';
import { createSelector } from '@reduxjs/toolkit';

import { selectOutbox } from '../../kernel/outbox/slice.js';
import { selectRecords } from '../../kernel/records/slice.js';

export const THREAD_KIND = 'chatThread';

// The phone holds every message from its oldest up to `syncedSeq`, which is null until first fetched.
export const NEW_THREAD = { id: 'own', syncedSeq: null, userReadSeq: 0, agentReadSeq: 0 };

export const selectThread = (state) => selectRecords(state, THREAD_KIND).own ?? NEW_THREAD;
export const selectUnreadCount = (state) => state.chat.unreadCount;
export const selectHasOlderMessages = (state) =>
  selectThread(state).syncedSeq !== null && state.chat.messages[0]?.seq > 1;

const asMessage = ({ id, payload, createdAt, refusal, stuck }) => ({
  id,
  ...payload,
  fromAgent: false,
  sentAt: createdAt,
  state: refusal ? 'failed' : 'queued',
  refusal,
  stuck,
});

/** Oldest first: what the server has numbered, then what is `queued` or `failed` on this phone. */
export const selectMessages = createSelector(
  [(state) => state.chat.messages, selectOutbox],
  (confirmed, outbox) => {
    const confirmedIds = new Set(confirmed.map((message) => message.id));
    const unsent = outbox.filter(
      ({ id, type }) => type === ENTRIES.message && !confirmedIds.has(id),
    );
    return unsent.length > 0 ? [...confirmed, ...unsent.map(asMessage)] : confirmed;
  },
);
