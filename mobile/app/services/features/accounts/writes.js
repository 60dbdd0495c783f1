import { ENTRIES } from '@freight/domain/contract/names/entries';

import { isProfileSave } from './entryTypes.js';

const LANE = 'accounts';

const urlOf = ({ subject, payload: { kind } }) =>
  kind === 'profile' ? '/me' : `/${kind}s/${subject}`;

// Removing what the server never had, or no longer shows to this user, has had its effect.
function goneAlready(error) {
  if (error.status !== 404) throw error;
}

// Sent out of turn, an older write would undo a newer one.
const followsAnother = (entry, { earlier }) =>
  earlier.some((other) => other.subject === entry.subject && !other.refusal);

/** How queued saves and removals reach the server. `onVerdict(entryId)` hears how a save ended. */
export function defineAccountWrites({ userId, api, outbox, records, refreshers }, onVerdict) {
  const refreshFleet = (tx) => tx.afterCommit(() => refreshers.request('fleet'));

  // The server takes no vehicle before the first profile, so they wait while that is corrected.
  const awaitsProfile = (entry, { all }) =>
    !isProfileSave(entry) && records.get('profile', userId).isNew && all.some(isProfileSave);

  outbox.define(ENTRIES.save, {
    lane: LANE,
    mustWait: (entry, queue) => followsAnother(entry, queue) || awaitsProfile(entry, queue),
    send: (entry) => api.put(urlOf(entry), { ...entry.payload.values, saveId: entry.id }),
    async confirm(tx, record, entry) {
      await records.put(tx, entry.payload.kind, record);
      // Vehicles carry their driver's name and licence date.
      if (isProfileSave(entry)) refreshFleet(tx);
      tx.afterCommit(() => onVerdict(entry.id));
    },
    async onRefused(tx, entry) {
      const newest = outbox.entries().findLast(({ subject }) => subject === entry.subject);
      if (newest.id !== entry.id) await outbox.remove(tx, entry);
      tx.afterCommit(() => onVerdict(entry.id));
    },
  });

  const removal = {
    lane: LANE,
    mustWait: followsAnother,
    async confirm(tx, _reply, { subject, payload }) {
      await records.remove(tx, payload.kind, subject);
      refreshFleet(tx);
    },
    onRefused: refreshFleet,
  };
  outbox.define(ENTRIES.delete, {
    ...removal,
    send: (entry) => api.delete(urlOf(entry)).catch(goneAlready),
  });
  outbox.define(ENTRIES.leave, {
    ...removal,
    send: (entry) => api.post(`${urlOf(entry)}/leave`).catch(goneAlready),
  });
}
