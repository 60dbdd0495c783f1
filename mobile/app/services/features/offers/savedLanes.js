import { ENTRIES } from '@freight/domain/contract/names/entries';
import { LIMITS } from '@freight/domain/limits';
import { createSelector } from '@reduxjs/toolkit';

import { refuseWith } from '../../kernel/errors.js';
import { selectOutbox } from '../../kernel/outbox/slice.js';
import { selectRecords } from '../../kernel/records/slice.js';
import { laneOf } from './search.js';

// The kind and the id of the one record that holds them all.
const LANES = 'lanes';
const NONE = { items: [], limitsNotifications: false };
const others = (items, id) => items.filter((lane) => lane.id !== id);

const WRITES = {
  [ENTRIES.saveLane]: {
    send: (api, { subject, payload }) => api.put(`/lanes/${subject}`, payload),
    effect: ({ items }, { subject, payload }) => ({
      items: [...others(items, subject), { id: subject, ...payload }],
    }),
  },
  [ENTRIES.removeLane]: {
    send: (api, { subject }) => api.delete(`/lanes/${subject}`),
    effect: ({ items }, { subject }) => ({ items: others(items, subject) }),
  },
  [ENTRIES.laneSettings]: {
    send: (api, { payload }) => api.patch('/lanes', payload),
    effect: (_lanes, { payload }) => payload,
  },
};

const isLaneWrite = ({ type }) => type in WRITES;

/** `{items, limitsNotifications, isWaiting, refusal}`, with what is still queued laid over them. */
export const selectLanes = createSelector(
  [(state) => selectRecords(state, LANES)[LANES] ?? NONE, selectOutbox],
  (confirmed, outbox) =>
    outbox
      .filter(isLaneWrite)
      .reduce(
        (lanes, entry) =>
          entry.refusal
            ? { ...lanes, refusal: entry.refusal }
            : { ...lanes, ...WRITES[entry.type].effect(lanes, entry), isWaiting: true },
        { ...confirmed, isWaiting: false, refusal: null },
      ),
);

export function startSavedLanes({ userId, device, db, store, api, outbox, records, log }) {
  const asRecord = (lanes) => ({ ...lanes, id: LANES });
  for (const [type, { send }] of Object.entries(WRITES)) {
    outbox.define(type, {
      lane: 'savedLanes',
      send: (entry) => send(api, entry),
      confirm: (tx, lanes) => records.put(tx, LANES, asRecord(lanes)),
    });
  }

  const queue = (entry, refusalOf = () => null) =>
    db.transaction(async (tx) => {
      refuseWith(refusalOf(selectLanes(store.getState())));
      const refused = outbox.entries().filter((other) => isLaneWrite(other) && other.refusal);
      for (const seen of refused) await outbox.remove(tx, seen);
      await outbox.add(tx, entry);
    });

  return {
    /** Asked for only when they are shown, so that a reconnect costs nothing more. */
    loadLanes: () =>
      records
        .refetch(LANES, async () => [asRecord(await api.get('/lanes'))])
        .catch(log.noting('offers/lanes')),
    saveLane: (search) =>
      queue(
        { type: ENTRIES.saveLane, subject: device.uuid(), payload: laneOf(search) },
        ({ items }) => items.length >= LIMITS.lanes && 'too_many_lanes',
      ),
    removeLane: (id) => queue({ type: ENTRIES.removeLane, subject: id, payload: {} }),
    limitNotificationsToLanes: (limitsNotifications) =>
      queue({ type: ENTRIES.laneSettings, subject: userId, payload: { limitsNotifications } }),
  };
}
