import { BODY_TYPES } from '../vocabulary.js';
import { NEWS } from './names/news.js';
import { date, flag, id, instant, integer, oneOf, shape, text, variants } from './shapes.js';
import { Person } from './users.js';

const Verdict = shape({
  id,
  plate: text,
  status: oneOf(['pending_review', 'approved', 'rejected']),
  rejectReason: text.nullable(),
});

const documentId = id.nullable().describe('Null for all but the owner and agents');

const Registered = Verdict.extend({
  ownerId: id,
  capacityKg: integer,
  registrationPhotoId: documentId,
  version: integer,
  createdAt: instant,
  updatedAt: instant,
});

const RegisteredVehicle = Registered.extend({
  driverId: id.nullable(),
  bodyType: oneOf(BODY_TYPES),
  brand: text,
  modelYear: integer,
  insuranceExpiry: date,
  insurancePhotoId: documentId,
});

const RegisteredTrailer = Registered.extend({ trailerType: text });

const busy = flag.describe('It is on an active service');

export const Vehicle = RegisteredVehicle.extend({
  busy,
  needsTrailer: flag,
  driverName: text.nullable(),
  driverPhone: text.nullable().describe('Of a hired driver, for the owner and agents'),
  driverLicenceExpiry: date.nullable(),
});

export const Trailer = RegisteredTrailer.extend({ busy });

export const DriverName = shape({ name: text });

const forReview = {
  owner: Person,
  driver: Person.nullable(),
  plateHolder: text.nullable().describe('Whose approved record has this plate'),
};

export const Submission = variants('kind', {
  vehicle: RegisteredVehicle.extend(forReview),
  trailer: RegisteredTrailer.extend(forReview),
});

export const news = {
  [NEWS.vehicleReviewed]: Verdict,
  [NEWS.trailerReviewed]: Verdict,
};
