import { BODY_TYPES } from '../vocabulary.js';
import { NewOffers } from './offers.js';
import { id, instant, listOf, oneOf, pageOf, shape, text, variants } from './shapes.js';
import { gather } from './subjects.js';

const kinds = Object.entries(gather('news')).map(([kind, data]) => [
  kind,
  shape({ id, data, createdAt: instant }),
]);

export const Notification = variants('kind', Object.fromEntries(kinds));

export const Feed = pageOf(Notification).extend({
  newOffers: NewOffers.nullable(),
  bodyTypes: listOf(oneOf(BODY_TYPES)).describe('Of the user’s approved vehicles'),
  checkpoint: text.describe('The `until` of further pages, and the `since` of the next reading'),
});
