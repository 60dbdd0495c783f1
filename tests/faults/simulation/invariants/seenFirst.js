// No save overwrites what its author never saw.
import { isDeepStrictEqual } from 'node:util';
import { TERMS } from '@freight/domain/terms/table';
import { takeExcuse } from '../ledger.js';

export const differing = (one, other, names = Object.keys(TERMS)) =>
  names.filter((name) => !isDeepStrictEqual(one[name], other[name]));

/** An agent who had `seen` an offer made an `edit`, which turned `current` into `saved`. */
export function* checkEdit({ seen, edit, current, saved }) {
  const changed = differing(current, saved);
  // A distance that nobody entered follows the towns.
  const isSet = (name) => name in edit || !/distance/i.test(name) || !current.isDistanceApproximate;
  for (const name of differing(seen, current, changed.filter(isSet)))
    yield `overwritten: an offer's ${name}`;
  if (changed.length > 0 && seen.serviceId !== current.serviceId) {
    yield 'overwritten: the terms of an offer that had changed hands';
  }
}

export function* checkDecision(action, seen, current) {
  const parts = ['events', 'photos', 'changes', 'settlements'];
  const unseen = parts.filter((part) => current[part].length > seen[part].length);
  if (unseen.length > 0)
    yield `overwritten: an agent's ${action} went over new ${unseen.join(', ')}`;
}

/** A truck's capacity is saved from one phone and its brand from another, and neither undoes the other. */
export function* keptCapacity({ ledger, vehicle }, held) {
  const { capacityKg } = held.vehicles.find(({ id }) => id === vehicle.id);
  const last = ledger
    .all('capacity')
    .findLast((deed) => deed.mark === capacityKg || !takeExcuse(deed));
  if (last && last.mark !== capacityKg) yield `overwritten: a capacity of ${last.mark} kg`;
}
