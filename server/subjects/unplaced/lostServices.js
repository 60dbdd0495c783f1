// A service that was accepted after the backup exists only on its people's phones.
import { completeTerms } from '@freight/domain/roads/offerRoute';
import { termsSeenWith } from '@freight/domain/terms/access';
import { eventOf, isActive, wasEndedByOthers } from '@freight/domain/tripFlow';
import { and, eq } from 'drizzle-orm';
import { offers } from '../../db/schema/offers.js';
import { trips } from '../../db/schema/trips.js';
import { unplacedWork } from '../../db/schema/unplaced.js';
import {
  differences,
  isEmpty,
  lockRows,
  revise,
  transact,
} from '../../platform/database/transact.js';
import { Refusal, refusalOf } from '../../platform/errors.js';
import { termsOf } from '../offers/present.js';
import { termColumns } from '../offers/records.js';
import { takeOffer } from '../trips/accept.js';
import { refuseIf } from '../trips/access.js';
import { loadService } from '../trips/read.js';
import { isReport, keepReport, SERVICE } from './reports.js';

const BY_ITSELF_WITHIN_MS = 7 * 24 * 3_600_000;

/** Accepts again, by every rule of accepting and as of that time, the offer that `prepare` gives. */
function reinstate(context, user, serviceId, copy, prepare) {
  const then = { ...context, now: () => Date.parse(copy.acceptedAt) };
  return transact(context, async (tx, afterCommit) => {
    const [stored] = await lockRows(tx, offers, eq(offers.id, copy.offerId));
    if (await tx.$count(trips, eq(trips.id, serviceId))) return;
    const offer = await prepare(tx, stored);
    const request = { ...copy, serviceId, offerVersion: offer.version, isGivenBack: true };
    const service = await takeOffer(tx, afterCommit, then, user, offer, request).catch((error) => {
      throw error.code === 'not_found' ? new Refusal(409, 'vehicle_lost') : error;
    });
    refuseIf(service.driverId !== copy.driverId && 'vehicle_lost');
    await tx
      .delete(unplacedWork)
      .where(and(eq(unplacedWork.caseId, serviceId), eq(unplacedWork.type, SERVICE)));
  });
}

// Without an agent, a phone's word settles nothing that the server's own records do not bear out.
function requireBorneOut(offer, copy) {
  refuseIf(!(offer?.createdAt <= Date.parse(copy.acceptedAt)) && 'offer_lost');
  const terms = termsOf(offer);
  const claimed = termsSeenWith('service', { ...terms, ...copy.offer });
  refuseIf(!isEmpty(differences(termsSeenWith('service', terms), claimed)) && 'terms_differ');
  refuseIf(wasEndedByOthers(copy) && 'ended_by_others');
  return offer;
}

function knowsMore(copy, service) {
  const isLost = ({ id, cause }) =>
    cause !== 'delivery' && !service.changes.some((kept) => kept.id === id);
  return copy.changes.some(isLost) || (wasEndedByOthers(copy) && isActive(service.status));
}

/** Squares a phone's copy of a service with the server. Gives the outcome. */
export async function placeCopy(context, user, id, copy) {
  const { db, runs, now } = context;
  const report = { userId: user.id, id, caseId: id, type: SERVICE, payload: copy };
  const tellAgents = (reason) =>
    keepReport(context, { ...report, reason, madeAt: new Date(copy.acceptedAt) });

  if (await db.$count(trips, eq(trips.id, id))) {
    if (knowsMore(copy, await loadService(db, user, id))) await tellAgents('changes_lost');
    return 'placed';
  }

  const forgotten = runs.forgottenAround(Date.parse(copy.acceptedAt));
  if (!forgotten) throw new Refusal(404, 'not_found');
  const [earlier] = await db.select().from(unplacedWork).where(isReport(user.id, id));
  const cameToNothing = copy.status === 'cancelled' && !eventOf(copy, 'en_route_pickup');
  if (earlier ? earlier.closedAt : cameToNothing) return 'closed';

  try {
    refuseIf(now() - forgotten.to > BY_ITSELF_WITHIN_MS && 'reported_late');
    await reinstate(context, user, id, copy, (tx, offer) => requireBorneOut(offer, copy));
    return 'placed';
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await tellAgents(error.code);
    return 'with_agent';
  }
}

async function openOnTermsOf(tx, copy, offer, givenPhone) {
  const shipperPhone = givenPhone ?? copy.offer.shipperPhone ?? offer?.shipperPhone;
  if (!shipperPhone) throw new Refusal(400, 'invalid_input', { shipperPhone: 'required' });
  const { terms, problems } = completeTerms({ ...copy.offer, shipperPhone });
  if (problems) throw refusalOf(problems);
  const values = { ...termColumns(terms), status: 'open' };
  refuseIf(offer?.status === 'taken' && 'offer_taken');
  if (offer) return revise(tx, offers, offer, { ...values, termsVersion: offer.version + 1 });

  const published = { ...values, id: copy.offerId, createdAt: new Date(copy.acceptedAt) };
  return (await tx.insert(offers).values(published).returning())[0];
}

/** An agent takes one phone's word for the terms. The phones then send the rest. */
export async function reinstateAsAgent(context, id, { userId, shipperPhone }) {
  const [report] = await context.db.select().from(unplacedWork).where(isReport(userId, id));
  if (report?.type === SERVICE) {
    const copy = report.payload;
    await reinstate(context, { id: userId }, id, copy, (tx, offer) =>
      openOnTermsOf(tx, copy, offer, shipperPhone),
    );
  }
  return loadService(context.db, { isAgent: true }, id);
}
