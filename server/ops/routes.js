import { AgentBenefit } from '@freight/domain/contract/benefits';
import { Submission } from '@freight/domain/contract/fleet';
import { DueList } from '@freight/domain/contract/money';
import { OfferRow } from '@freight/domain/contract/offers';
import { Findings, ServiceRow, Summary, TruckMap } from '@freight/domain/contract/ops';
import { ServiceLog } from '@freight/domain/contract/queue';
import { pageOf } from '@freight/domain/contract/shapes';
import { Person, PersonRecord } from '@freight/domain/contract/users';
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
import { serviceFiltersSchema } from '@freight/domain/schemas/serviceFilters';
import { dueListSchema } from '@freight/domain/schemas/money';
import { OFFER_STATUSES } from '@freight/domain/vocabulary';
import { listAllBenefits } from './benefits.js';
import { listDues } from './dues.js';
import { listOffers, readOffer } from './offers.js';
import { findPeople, readPerson } from './people.js';
import { listReviews } from './reviews.js';
import { searchEverything } from './search.js';
import { readServiceLog } from './serviceLog.js';
import { listServiceRows, readServiceRow } from './services.js';
import { countUnanswered, summarise } from './summary.js';
import { groupTrucks } from './truckMap.js';

/** What the console reads. Its writes are with their subjects. */
export async function opsRoutes(app, { context }) {
  const list = (url, summary, fields, read, reply) =>
    app.get(url, { schema: { summary, querystring: record(fields), reply } }, ({ query }) =>
      read(context, query),
    );
  const one = (url, summary, read, reply) =>
    app.get(url, { schema: { summary, params: idParams, reply } }, ({ params }) =>
      read(context, params.id),
    );
  const searchable = { ...pageFields, search: optional(line) };

  list(
    '/ops/summary',
    'How many records, trucks, threads, services and offers need an agent',
    {},
    summarise,
    Summary,
  );

  list(
    '/ops/unanswered',
    'Of that summary, the one figure that a message changes',
    {},
    async ({ db }) => ({ unanswered: await countUnanswered(db) }),
    Summary.pick({ unanswered: true }),
  );

  list(
    '/ops/search',
    'The first services, offers, people and plates that hold every word of a text',
    { search: line },
    searchEverything,
    Findings,
  );

  list(
    '/ops/offers',
    'Offers in any status, newest first; `search` is a number, a reference, a town, a shipper or a phone',
    { ...searchable, status: optional(choice([...OFFER_STATUSES, 'expired', 'needs_times'])) },
    listOffers,
    pageOf(OfferRow),
  );
  one('/ops/offers/:id', 'One offer, with its shipper and its service', readOffer, OfferRow);

  list(
    '/ops/accounts',
    'Balances or advances to pay, oldest first; `search` is a number, a plate or an owner',
    dueListSchema.shape,
    listDues,
    DueList,
  );

  list(
    '/ops/reviews',
    'Vehicles and trailers waiting, oldest first',
    pageFields,
    listReviews,
    pageOf(Submission),
  );

  list(
    '/ops/users',
    'Find users by phone, national ID or name',
    { ...pageFields, search: line },
    findPeople,
    pageOf(Person),
  );
  one('/ops/users/:id', 'One person, with a count of their services', readPerson, PersonRecord);

  app.get(
    '/ops/services',
    {
      schema: {
        summary: 'Services in brief, filtered. Of the active ones, silent trucks come first',
        querystring: serviceFiltersSchema(pageFields),
        reply: pageOf(ServiceRow),
      },
    },
    ({ query }) => listServiceRows(context, query),
  );
  one(
    '/ops/services/:id',
    'One service in brief, with its contacts and flags',
    readServiceRow,
    ServiceRow,
  );
  one('/ops/services/:id/log', 'Who did what to a service', readServiceLog, ServiceLog);

  list(
    '/ops/trucks',
    'Running trucks inside a map’s view, grouped',
    { south: latitude, north: latitude, west: longitude, east: longitude },
    groupTrucks,
    TruckMap,
  );

  list(
    '/ops/benefits',
    'Current or past benefits, newest first',
    { ...pageFields, section: choice(['current', 'past']).default('current') },
    listAllBenefits,
    pageOf(AgentBenefit),
  );
}
