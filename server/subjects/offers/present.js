import { rowsSeenWith, termsSeenWith } from '@freight/domain/terms/access';

function presenterFor(access) {
  const terms = rowsSeenWith(access).map(([name]) => name);
  const names = ['id', ...terms, 'status', 'version', 'createdAt'];
  return (row) => Object.fromEntries(names.map((name) => [name, row[name]]));
}

/** An Offer as any user sees it, which names no shipper. Given the table, it picks the columns. */
export const presentOffer = presenterFor('offer');

export const presentOfferToAgent = presenterFor('agent');

/** What was agreed, as plain JSON. A trip keeps a copy. */
export const termsOf = (row) => JSON.parse(JSON.stringify(termsSeenWith('agent', row)));
