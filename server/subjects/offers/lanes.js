import { LIMITS } from '@freight/domain/limits';
import { eq, or } from 'drizzle-orm';
import { savedLanes } from '../../db/schema/offers.js';
import { differences, isEmpty, transact } from '../../platform/database/transact.js';
import { Refusal } from '../../platform/errors.js';
import { lockCaller, noteEarlyDeletion, wasDeletedEarly } from '../users/saves.js';
import { laneCriteria } from './criteria.js';
import { isOnLane, laneValues } from './laneFilter.js';

const NONE = { items: [], limitsNotifications: false, version: 1 };

export async function readLanes(db, userId) {
  const [{ items, limitsNotifications, version } = NONE] = await db
    .select()
    .from(savedLanes)
    .where(eq(savedLanes.id, userId));
  return { items, nextCursor: null, limitsNotifications, version };
}

const change = (context, userId, changesTo) =>
  transact(context, async (tx) => {
    await lockCaller(tx, userId);
    const before = await readLanes(tx, userId);
    const changes = differences(before, await changesTo(before, tx));
    if (isEmpty(changes)) return before;
    const set = { ...changes, version: before.version + 1 };
    await tx
      .insert(savedLanes)
      .values({ id: userId, ...set })
      .onConflictDoUpdate({ target: savedLanes.id, set });
    return { ...before, ...set };
  });

/** A lane is never edited. One that the user has, under any id, or has removed, is a repeat. */
export function saveLane(context, userId, lane) {
  const placesOf = (each) => JSON.stringify(laneCriteria(each));
  const places = placesOf(lane);
  return change(context, userId, async ({ items }, tx) => {
    const isSaved = items.some((saved) => saved.id === lane.id || placesOf(saved) === places);
    if (isSaved || (await wasDeletedEarly(tx, userId, lane.id))) return {};
    if (items.length >= LIMITS.lanes) throw new Refusal(409, 'too_many_lanes');
    return { items: [...items, lane] };
  });
}

export const removeLane = (context, userId, id) =>
  change(context, userId, async ({ items }, tx) => {
    await noteEarlyDeletion(tx, userId, id);
    return { items: items.filter((lane) => lane.id !== id) };
  });

export const setLaneSettings = (context, userId, settings) =>
  change(context, userId, () => settings);

/** The condition on offers that a user has limited notifications to, if any. */
export async function isOnNotifiedLane(db, userId) {
  const { items, limitsNotifications } = await readLanes(db, userId);
  const isOn = (lane) => isOnLane(laneValues(laneCriteria(lane)));
  return limitsNotifications ? or(...items.map(isOn)) : undefined;
}
