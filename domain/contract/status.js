import { Offer } from './offers.js';
import { flag, integer, listOf, oneOf, shape, text } from './shapes.js';

export const Health = shape({
  status: oneOf(['ok', 'degraded']),
  failing: listOf(oneOf(['photos'])).optional(),
});

export const Config = shape({
  country: text,
  timeZone: text,
  currency: text,
  trailerPlatePattern: text,
  supportPhone: text.nullable(),
  defaultTerms: Offer.pick({ paymentDays: true, freeWaitingHours: true, waitingRatePerHour: true }),
  testSignIn: flag,
  googleClientId: text.nullable(),
  policyVersion: text.describe('Of the privacy policy, which is at `/privacy`'),
  minAppVersion: text.nullable(),
  appUpdateUrl: text.nullable(),
});

export const Switches = shape({ slow: integer.min(0).max(600_000), offline: flag, refuse: flag });
