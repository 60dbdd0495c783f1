import { describeTerms } from '@freight/domain/terms/describe';

/** An offer's terms for `Facts`. The options are those of `describeTerms`. */
export const termFacts = (offer, format, options) =>
  Object.fromEntries(describeTerms(offer, format, options).map(({ label, text }) => [label, text]));
