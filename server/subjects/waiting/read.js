import { stopFor } from '@freight/domain/stops';
import { evidenceAt } from '@freight/domain/waiting/evidence';
import { staysOf } from '@freight/domain/waiting/stays';
import { loadSoundFixes } from '../tracking/read.js';
import { loadReviewedPosition } from '../tracking/review.js';
import { loadTrip } from '../trips/access.js';
import { loadService } from '../trips/read.js';

/** A service's stays, each with what its `track` says. They hold no pay. */
export async function loadStays(context, viewer, trip, service) {
  const now = context.now();
  const stays = staysOf(service, now);
  if (stays.length > 0) await loadReviewedPosition(context, trip);

  async function withTrack(stay) {
    const from = Date.parse(stay.arrivedAt);
    const to = stay.isOngoing ? now : Date.parse(stay.to ?? stay.arrivedAt);
    const fixes = await loadSoundFixes(context.db, viewer, trip, from, to);
    return { ...stay, track: evidenceAt(stopFor(service.offer, stay.stop), fixes, from, to) };
  }
  return Promise.all(stays.map(withTrack));
}

export async function readWaiting(context, viewer, id) {
  const trip = await loadTrip(context.db, viewer, id);
  const service = await loadService(context.db, viewer, id);
  return { id, stays: await loadStays(context, viewer, trip, service) };
}
