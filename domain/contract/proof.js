import { flag, id, instant, integer, oneOf, shape, text } from './shapes.js';

export const CustomerLink = shape({
  id,
  url: text.describe('A page that needs no token and no script'),
  createdAt: instant,
  expiresAt: instant.describe('30 days after the service’s end, and until then after its deadline'),
  revokedAt: instant.nullable(),
  madeBy: oneOf(['owner', 'operations']),
});

export const PhotoRelease = shape({
  id: id.describe('Of one of the service’s photos'),
  isReleased: flag.describe('Whether the customer’s copy of the proof has it'),
});

export const ShipperProofs = shape({
  shipper: text,
  proofs: integer,
  withHeldPhotos: integer.describe('How many have a photo that the customer’s copy leaves out'),
});
