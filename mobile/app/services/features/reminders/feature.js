import { isSame } from '@freight/domain/edits/merge';
import { remindersOf, renewableBy } from '@freight/domain/expiry';
import { createSelector } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { selectRegion } from '../../kernel/session/slice.js';
import { accountsFeature } from '../accounts/feature.js';
import { selectProfile, selectVehicles } from '../accounts/selectors.js';
import { notifierFeature } from '../notifier/feature.js';
import { describeReminders } from './describe.js';

// With three notifications a day, this stays under the 64 that iOS keeps.
const SCHEDULED_DAYS = 20;

const selectDocuments = createSelector([selectProfile, selectVehicles], (profile, vehicles) =>
  profile ? renewableBy(profile, vehicles) : [],
);

function describeAhead(reminders) {
  const times = [...new Set(reminders.map(({ inMs }) => inMs))].filter((inMs) => inMs > 0);
  return times
    .slice(0, SCHEDULED_DAYS)
    .flatMap((time) => describeReminders(reminders.filter(({ inMs }) => inMs === time)));
}

/** A `reminder` record, `{id, key}`, says that it was shown, or left with the system to show. */
async function remind({ db, store, clock, records, needs: { notifier } }) {
  const state = store.getState();
  const reminders = remindersOf(selectDocuments(state), clock.now(), selectRegion(state));
  const due = reminders.filter(({ inMs }) => inMs <= 0);
  // Android may be late, and shows nothing for an app that was forced to stop.
  const unshown = await notifier.scheduledKeys();
  const told = due
    .map(({ id }) => records.get('reminder', id))
    .filter((record) => record && !unshown.includes(record.key));
  const toldIds = new Set(told.map(({ id }) => id));

  const shown = describeReminders(due.filter(({ id }) => !toldIds.has(id)));
  for (const notification of shown) await notifier.show(notification);
  const ahead = describeAhead(reminders);
  const given = (await notifier.schedule(ahead)) ? [...shown, ...ahead] : shown;

  const kept = told.concat(
    given.flatMap(({ key, reminderIds }) => reminderIds.map((id) => ({ id, key }))),
  );
  const keptIds = new Set(kept.map(({ id }) => id));
  const spent = records.list('reminder').filter(({ id }) => !keptIds.has(id));
  for (const key of new Set(spent.map((record) => record.key))) {
    if (!kept.some((record) => record.key === key)) await notifier.dismiss(key);
  }
  await db.transaction(async (tx) => {
    for (const { id } of spent) await records.remove(tx, 'reminder', id);
    await records.put(tx, 'reminder', ...kept);
  });
}

function startReminders(session) {
  const { device, config, scope, store, log } = session;
  const turns = new Mutex();
  let timer;

  // The pause leaves the start to the first screen, and lets a renewal on another phone arrive.
  function remindSoon() {
    clearTimeout(timer);
    if (!device.appState.isActive() || scope.isClosed()) return;
    timer = setTimeout(remindNow, config.timing.reminderPause);
  }

  function remindNow() {
    clearTimeout(timer);
    timer = undefined;
    turns.runExclusive(() => remind(session)).catch(log.noting('reminders'));
  }

  let known = selectDocuments(store.getState());
  store.subscribe(() => {
    const before = known;
    known = selectDocuments(store.getState());
    if (!isSame(before, known)) remindSoon();
  });
  // Timers stop in the background, where a renewed document's reminders would then stay set.
  const onAppState = (isActive) => (isActive ? remindSoon() : timer && remindNow());
  scope.onClose(device.appState.subscribe(onAppState));
  scope.onClose(() => clearTimeout(timer));
  remindSoon();
  return {};
}

/** Reminds of documents that run out. The system shows them, since a closed app hears no news. */
export const remindersFeature = {
  name: 'reminders',
  needs: [notifierFeature, accountsFeature],
  start: startReminders,
};
