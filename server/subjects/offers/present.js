import { AgentOffer, Offer } from '@freight/domain/contract/offers';
import { declaredIn } from '@freight/domain/contract/trim';
import { termsSeenWith } from '@freight/domain/terms/access';

/** An Offer as any user sees it, which names no shipper. Given the table, it picks the columns. */
export const presentOffer = (row) => declaredIn(Offer, row);

export const presentOfferToAgent = (row) => declaredIn(AgentOffer, row);

/** What was agreed, as plain JSON. A trip keeps a copy. */
export const termsOf = (row) => JSON.parse(JSON.stringify(termsSeenWith('agent', row)));
