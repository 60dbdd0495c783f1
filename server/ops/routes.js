import {
  choice,
  idParams,
  latitude,
  line,
  longitude,
  optional,
  pageFields,
  record,
} from '@freight/domain/schemas/fields';
import { OFFER_STATUSES } from '@freight/domain/vocabulary';
import { listAllBenefits } from './benefits.js';
import { listOffers, readOffer } from './offers.js';
import { findPeople } from './people.js';
import { listReviews } from './reviews.js';
import { SERVICE_SECTIONS, listServiceRows, readServiceRow } from './services.js';
import { summarise } from './summary.js';
import { groupTrucks } from './truckMap.js';

/** What the console reads. Its writes are with their subjects. */
export async function opsRoutes(app, { context }) {
  const list = (url, summary, fields, read) =>
    app.get(url, { schema: { summary, querystring: record(fields) } }, ({ query }) =>
      read(context, query),
    );
  const one = (url, summary, read) =>
    app.get(url, { schema: { summary, params: idParams } }, ({ params }) =>
      read(context, params.id),
    );
  const searchable = { ...pageFields, search: optional(line) };

  list('/ops/summary', 'How many records, trucks and threads need an agent', {}, summarise);

  list(
    '/ops/offers',
    'Offers in any status, newest first; `search` is a town or a shipper',
    { ...searchable, status: optional(choice([...OFFER_STATUSES, 'expired'])) },
    listOffers,
  );
  one('/ops/offers/:id', 'One offer, with its shipper and its service', readOffer);

  list('/ops/reviews', 'Vehicles and trailers waiting, oldest first', pageFields, listReviews);

  list(
    '/ops/users',
    'Find users by phone, national ID or name',
    { ...pageFields, search: line },
    findPeople,
  );

  list(
    '/ops/services',
    'Services in brief, silent trucks first; `search` is a plate or a driver',
    { ...searchable, section: choice(SERVICE_SECTIONS).default('active') },
    listServiceRows,
  );
  one('/ops/services/:id', 'One service in brief, with its contacts and flags', readServiceRow);

  list(
    '/ops/trucks',
    'Running trucks inside a map’s view, grouped',
    { south: latitude, north: latitude, west: longitude, east: longitude },
    groupTrucks,
  );

  list(
    '/ops/benefits',
    'Current or past benefits, newest first',
    { ...pageFields, section: choice(['current', 'past']).default('current') },
    listAllBenefits,
  );
}
