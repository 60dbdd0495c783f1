import { proofFileName } from '@freight/domain/proof';
import { gatherProof } from './gather.js';

/** A route's `config`. One thread prints for everyone, so nobody may keep it to themselves. */
export const PRINTING = { rateLimit: { max: 60 } };

/** The PDF of a delivered trip. `edition` is `{copy, language}`. */
export const makeProof = async (context, trip, edition) =>
  context.printer.print(await gatherProof(context, trip, edition));

export async function sendProof(context, reply, trip, edition) {
  const pdf = await makeProof(context, trip, edition);
  const name = proofFileName({ id: trip.offerId, ...trip.terms }, edition);
  return reply
    .type('application/pdf')
    .header('content-disposition', `inline; filename="${name}"`)
    .send(pdf);
}
