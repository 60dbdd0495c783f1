import { estimateOnRoads } from '@freight/domain/arrival/onRoads';
import { instantsOf } from '@freight/domain/arrival/outcome';
import { Estimate } from '@freight/domain/contract/arrival';
import { declaredIn } from '@freight/domain/contract/trim';

const msOf = (time) => time && new Date(time).getTime();

/** A trip's Arrival, from its row with its `marks`, and its `{lat, lng, seenAt, stoppedSince}` if any. */
export function presentArrival(trip, marker, now) {
  const { lat, lng, seenAt, stoppedSince } = marker ?? {};
  const position = seenAt && { lat, lng, time: msOf(seenAt), stoppedSince: msOf(stoppedSince) };
  const { estimate, line } = estimateOnRoads({ ...trip, offer: trip.terms }, { position, now });
  if (!estimate) return { estimate, line };
  const times = { ...instantsOf(estimate), basisAt: new Date(estimate.basisAt).toISOString() };
  return { estimate: { ...declaredIn(Estimate, estimate), ...times }, line };
}
