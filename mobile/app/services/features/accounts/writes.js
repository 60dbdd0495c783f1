import { ENTRIES } from '@freight/domain/contract/names/entries';
import { seenBeneath } from '@freight/domain/edits/merge';

import { isProfileSave } from './entryTypes.js';

export const LANE = 'accounts';

const urlOf = ({ subject, payload: { kind } }) =>
  kind === 'profile' ? '/me' : `/${kind}s/${subject}`;

// Removing what the server never had, or no longer shows to this user, has had its effect.
function goneAlready(error) {
  if (error.status !== 404) throw error;
}

// Sent out of turn, an older write would undo a newer one.
const followsAnother = (entry, { earlier }) =>
  earlier.some((other) => other.subject === entry.subject && !other.refusal);

/** How queued saves and removals reach the server. `onVerdict(entryId)` hears how one ended. */
export function defineAccountWrites(session, { refetch, onVerdict }) {
  const { userId, api, outbox, records, refreshers } = session;
  const refreshFleet = (tx) => tx.afterCommit(() => refreshers.request('fleet'));

  // The server takes no vehicle before the first profile, so they wait while that is corrected.
  const awaitsProfile = (entry, { all }) =>
    !isProfileSave(entry) && records.get('profile', userId).isNew && all.some(isProfileSave);

  outbox.define(ENTRIES.save, {
    lane: LANE,
    mustWait: (entry, queue) => followsAnother(entry, queue) || awaitsProfile(entry, queue),
    async send(entry) {
      const { kind, values, seen } = entry.payload;
      try {
        return await api.put(urlOf(entry), { ...values, seen, saveId: entry.id });
      } catch (error) {
        // The form must have the other side's values to show, also if it is opened offline.
        if (error.code === 'edit_clash') await refetch(kind);
        throw error;
      }
    },
    async confirm(tx, record, entry) {
      await records.put(tx, entry.payload.kind, record);
      // Vehicles carry their driver's name and licence date.
      if (isProfileSave(entry)) refreshFleet(tx);
      tx.afterCommit(() => onVerdict(entry.id));
    },
    async onRefused(tx, entry) {
      const writes = outbox.entries().filter(({ subject }) => subject === entry.subject);
      const next = writes[writes.findIndex(({ id }) => id === entry.id) + 1];
      if (next) await outbox.remove(tx, entry);
      // The next save was made on top of this one, and now carries its changes too.
      if (next?.payload.seen) {
        await outbox.amend(tx, next, { seen: seenBeneath(entry.payload, next.payload.seen) });
      }
      tx.afterCommit(() => onVerdict(entry.id));
    },
  });

  function settle(tx, entry) {
    refreshFleet(tx);
    tx.afterCommit(() => onVerdict(entry.id));
  }

  const removal = {
    lane: LANE,
    mustWait: followsAnother,
    async confirm(tx, _reply, entry) {
      await records.remove(tx, entry.payload.kind, entry.subject);
      settle(tx, entry);
    },
    onRefused: settle,
  };
  outbox.define(ENTRIES.join, {
    ...removal,
    send: (entry) => api.post(`${urlOf(entry)}/join`).catch(goneAlready),
    // A notification tells of an invitation that was withdrawn meanwhile.
    async confirm(tx, vehicle, entry) {
      if (!vehicle) return removal.confirm(tx, vehicle, entry);
      await records.put(tx, 'vehicle', vehicle);
      settle(tx, entry);
    },
  });
  outbox.define(ENTRIES.delete, {
    ...removal,
    send: (entry) => api.delete(urlOf(entry)).catch(goneAlready),
  });
  outbox.define(ENTRIES.leave, {
    ...removal,
    send: (entry) => api.post(`${urlOf(entry)}/leave`).catch(goneAlready),
  });
}
