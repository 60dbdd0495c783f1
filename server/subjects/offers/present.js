import { AgentOffer, Offer } from '@freight/domain/contract/offers';
import { declaredIn } from '@freight/domain/contract/trim';
import { messageFor } from '@freight/domain/messages/index';
import { roadOfOffer, warningsOf } from '@freight/domain/roads/offerRoute';
import { termsSeenWith } from '@freight/domain/terms/access';
import { languageOf } from '../../platform/language.js';

/** An Offer as any user sees it, which names no shipper. Given the table, it picks the columns. */
export const presentOffer = (row) => declaredIn(Offer, row);

export const presentOfferToAgent = (row) => declaredIn(AgentOffer, row);

export const presentOfferWithRoad = (row) => ({ ...presentOffer(row), road: roadOfOffer(row) });

export function presentSavedOffer(row, headers) {
  const language = languageOf(headers['accept-language']);
  const said = Object.entries(warningsOf(row)).map(([name, doubt]) => [
    name,
    messageFor(doubt.code, language, doubt),
  ]);
  return {
    ...presentOfferToAgent(row),
    ...(said.length > 0 && { warnings: Object.fromEntries(said) }),
  };
}

/** What was agreed, as plain JSON. A trip keeps a copy. */
export const termsOf = (row) => JSON.parse(JSON.stringify(termsSeenWith('agent', row)));
