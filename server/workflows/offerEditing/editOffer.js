import { editableInOffer, OFFER_MERGING } from '@freight/domain/edits/offer';
import { editTerms } from '@freight/domain/roads/offerRoute';
import { editedAmountsSchema, offerSchema } from '@freight/domain/schemas/offer';
import { offers } from '../../db/schema/offers.js';
import { differences, isEmpty, revise, transact } from '../../platform/database/transact.js';
import { mergeOrRefuse } from '../../platform/edits.js';
import { parseInput, Refusal, refusalOf } from '../../platform/errors.js';
import { announceOffer } from '../../subjects/offers/hints.js';
import { termsOf } from '../../subjects/offers/present.js';
import { lockOffer, termColumns } from '../../subjects/offers/records.js';
import { changeTerms } from '../../subjects/trips/changeTerms.js';
import { liveTripOf } from '../../subjects/trips/offerOfTrip.js';

async function mergeInto(tx, offer, { seen, mine }) {
  const trip = await liveTripOf(tx, offer);
  const current = editableInOffer({ ...termsOf(offer), serviceId: trip?.id ?? null });
  return mergeOrRefuse({ seen: editableInOffer(seen), mine, current }, OFFER_MERGING);
}

// Whoever edits a taken offer must have seen that it was taken.
const oldestEditable = (offer) => (offer.status === 'taken' ? offer.version : offer.termsVersion);

/** Changes an offer's terms, or withdraws it. On a taken offer, the new terms reach its trip. */
export function editOffer(context, agent, id, { status, version, seen, ...typed }) {
  return transact(context, async (tx, afterCommit) => {
    const offer = await lockOffer(tx, id);
    const before = termsOf(offer);
    const mine = parseInput(editedAmountsSchema(offer), typed);
    const edits = seen ? await mergeInto(tx, offer, { seen, mine }) : mine;
    const { terms, problems } = editTerms(before, edits);
    if (problems) throw refusalOf(problems);
    const changes = differences(before, terms);
    const withdraws = status !== undefined && status !== offer.status;
    if (isEmpty(changes) && !withdraws) return offer;

    if (offer.status === 'withdrawn') throw new Refusal(409, 'offer_withdrawn');
    if (withdraws && offer.status === 'taken') throw new Refusal(409, 'offer_on_service');
    if (version < oldestEditable(offer)) throw new Refusal(409, 'record_changed');
    // The rules between fields need the whole offer.
    parseInput(offerSchema(context), terms);

    if (offer.status === 'taken')
      await changeTerms(tx, context, afterCommit, { agent, offer, changes });
    const edited = await revise(tx, offers, offer, {
      ...termColumns(terms),
      status,
      termsVersion: offer.version + 1,
    });
    afterCommit(() => announceOffer(context, offer, edited));
    return edited;
  });
}
