import { foldText } from '@freight/domain/foldText';
import { and, desc, eq, isNull, not } from 'drizzle-orm';
import { isActiveTrip } from '../db/conditions.js';
import { offers } from '../db/schema/offers.js';
import { trips } from '../db/schema/trips.js';
import { users } from '../db/schema/users.js';
import { mentions } from './mentions.js';
import { hasNumber, isExpired, isOfferMeant } from './offers.js';
import { isPersonMeant } from './people.js';
import { presentBrief } from './brief.js';
import { REVIEWED_KINDS } from './reviews.js';
import { fitsFilters } from './serviceFilters.js';

const SHOWN = 5;

/** The first few of several queries' rows, each once, in the order of the queries. */
async function firstOf(queries, present = (row) => row) {
  const found = await Promise.all(queries.filter(Boolean).map((query) => query.limit(SHOWN + 1)));
  const rows = [...new Map(found.flat().map((row) => [row.id, row])).values()];
  return { items: rows.slice(0, SHOWN).map(present), hasMore: rows.length > SHOWN };
}

async function findServices(context, search) {
  const { id, status, acceptedAt, driverName, vehicle, terms } = trips;
  const select = () =>
    context.db
      .select({ id, status, driverName, vehicle, terms })
      .from(trips)
      .orderBy(desc(acceptedAt), desc(id));
  const [isNumbered, fits] = [hasNumber(search), await fitsFilters(context, { search })];
  return firstOf(
    [
      isNumbered && select().innerJoin(offers, eq(offers.id, trips.offerId)).where(isNumbered),
      select().where(and(isActiveTrip, fits)),
      select().where(and(not(isActiveTrip), fits)),
    ],
    ({ vehicle, terms, ...row }) => ({ ...row, plate: vehicle.plate, load: presentBrief(terms) }),
  );
}

// A taken offer is found as its service.
function findOffers({ db, now, region }, search) {
  const select = (condition) =>
    condition &&
    db
      .select()
      .from(offers)
      .where(and(condition, not(eq(offers.status, 'taken'))))
      .orderBy(desc(offers.createdAt), desc(offers.id));
  return firstOf([hasNumber(search), isOfferMeant(search, region)].map(select), (offer) => ({
    id: offer.id,
    status: isExpired(offer, now()) ? 'expired' : offer.status,
    load: presentBrief(offer),
  }));
}

const findPeople = ({ db, region }, search) =>
  firstOf([
    db
      .select({ id: users.id, fullName: users.fullName, phone: users.phone })
      .from(users)
      .where(isPersonMeant(search, region))
      .orderBy(desc(users.createdAt)),
  ]);

const findFleet = ({ db }, search) =>
  firstOf(
    REVIEWED_KINDS.map(({ table }) => {
      const { id, plate, status, ownerId, deletedAt } = table;
      return db
        .select({ id, plate, status, ownerId, ownerName: users.fullName })
        .from(table)
        .innerJoin(users, eq(users.id, ownerId))
        .where(and(mentions(search, plate), isNull(deletedAt)))
        .orderBy(plate);
    }),
  );

const FINDERS = {
  services: findServices,
  offers: findOffers,
  people: findPeople,
  fleet: findFleet,
};

/** The first few of each kind of record that a text could mean. */
export async function searchEverything(context, { search }) {
  const groups = Object.entries(FINDERS).map(async ([name, find]) => [
    name,
    await (foldText(search) ? find(context, search) : firstOf([])),
  ]);
  return Object.fromEntries(await Promise.all(groups));
}
