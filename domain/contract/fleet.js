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
  roadworthinessExpiry: date.nullable(),
});

const RegisteredTrailer = Registered.extend({ trailerType: text });

const busy = flag.describe('It is on an active service');

export const Vehicle = RegisteredVehicle.extend({
  busy,
  needsTrailer: flag,
  ownerName: text.nullable(),
  driverName: text.nullable(),
  invitedName: text
    .nullable()
    .describe('Of a driver who has yet to agree. `driverId` is then null'),
  driverPhone: text.nullable().describe('Of a hired or invited driver, for the owner and agents'),
  driverLicenceExpiry: date.nullable(),
  driverLicenceCategory: text.nullable(),
});

export const Trailer = RegisteredTrailer.extend({ busy });

export const DriverName = shape({ name: text });

const forReview = {
  owner: Person,
  driver: Person.nullable(),
  isDriverInvited: flag.describe('`driver` has yet to agree'),
  plateHolder: text.nullable().describe('Whose other record holds this plate'),
  plateHolderId: id.nullable(),
};

export const Submission = variants('kind', {
  vehicle: RegisteredVehicle.extend(forReview),
  trailer: RegisteredTrailer.extend(forReview),
});

const Plated = Verdict.pick({ id: true, plate: true });

export const news = {
  [NEWS.driverChanged]: Plated.extend({
    change: oneOf(['invited', 'uninvited', 'removed', 'agreed', 'declined', 'left']),
  }),
  [NEWS.vehicleInReview]: Plated,
  [NEWS.vehicleReviewed]: Verdict,
  [NEWS.trailerReviewed]: Verdict,
};
