import { ROLES } from '../vocabulary.js';
import { NEWS } from './names/news.js';
import { date, flag, id, instant, integer, listOf, oneOf, shape, text } from './shapes.js';

/** Name and phone are null before the profile is saved, and once the account is deleted. */
export const Contact = shape({ id, fullName: text.nullable(), phone: text.nullable() });

export const Claims = Contact.extend({ nationalId: text.nullable() });

/** Someone as an agent sees them. */
export const Person = Claims.extend({
  email: text.nullable(),
  roles: listOf(oneOf(ROLES)),
  licenceNumber: text.nullable(),
  licenceCategory: text.nullable(),
  licenceExpiry: date.nullable(),
  licencePhotoId: id.nullable(),
  consents: listOf(shape({ policyVersion: text, givenAt: instant })).describe(
    'Their authorisations of the use of their data, oldest first',
  ),
  suspendedAt: instant.nullable(),
  suspensionNote: text.nullable(),
  createdAt: instant,
});

/** Someone as they see themselves. */
export const User = Person.extend({
  authSubject: text,
  givenName: text.nullable(),
  version: integer,
  isNew: flag.describe('True until the profile is saved'),
  isAgent: flag,
  suspended: flag,
});

export const PersonRecord = Person.extend({
  deletedAt: instant.nullable(),
  services: shape({
    active: integer,
    delivered: integer,
    cancelled: integer,
    cancelledByThem: integer,
  }),
});

export const Download = shape({ url: text.describe('A path on this server'), expiresAt: instant });

export const news = {
  [NEWS.suspensionChanged]: shape({ suspended: flag, note: text.nullable() }),
};
