import { ENTRY_KINDS } from '../money.js';
import { STOPS } from '../stops.js';
import { TRIP_STATUSES } from '../vocabulary.js';
import { EVENTS } from './names/events.js';
import { NEWS } from './names/news.js';
import {
  date,
  decimal,
  flag,
  id,
  instant,
  integer,
  listOf,
  oneOf,
  pageOf,
  Reference,
  shape,
  text,
} from './shapes.js';
import { ServiceNews } from './trips.js';
import { Contact } from './users.js';

const AccountEntry = shape({
  id,
  kind: oneOf(ENTRY_KINDS),
  amount: decimal.describe('Never negative'),
  effect: decimal.describe('What it adds to the balance'),
  stop: oneOf(Object.keys(STOPS)).nullable().describe('Where the waiting was'),
  entryId: id.nullable().describe('The entry that a reversal undoes'),
  isAdvance: flag.describe('A payment recorded before the service ended'),
  note: text.nullable(),
  authorName: text.nullable(),
  createdAt: instant,
});

const Balance = shape({
  id: id.describe('The service’s'),
  version: integer.describe('How many entries it has'),
  currency: text,
  total: decimal,
  paid: decimal,
  balance: decimal,
  advance: decimal.nullable().describe('As promised. It counts only as a payment'),
  unpaidAdvance: decimal.describe('What is left to pay of it, while the service is active'),
  endedOn: date.nullable(),
  dueOn: date.nullable().describe('Null until the delivery, and without payment days'),
  service: shape({
    number: integer.nullable(),
    ending: oneOf(['delivered', 'cancelled']).nullable(),
    originCity: text,
    originDepartment: text.nullable(),
    destCity: text,
    destDepartment: text.nullable(),
    vehicleId: id,
    plate: text,
    paymentDays: integer.nullable(),
  }),
});

export const Account = Balance.extend({
  isOpen: flag.describe('False for a service that ended before accounts were kept'),
  pay: decimal,
  extras: decimal,
  waiting: decimal,
  deductions: decimal,
  entries: listOf(AccountEntry),
});

export const RecordedPayments = shape({ accounts: listOf(Balance) });

export const DueList = pageOf(
  Balance.extend({ owner: Contact, status: oneOf(TRIP_STATUSES), isUnsettled: flag }),
).extend({
  today: date,
  sums: listOf(shape({ currency: text, services: integer, amount: decimal, overdue: decimal })),
});

const Figures = shape({
  services: integer,
  paid: decimal,
  owed: decimal.describe('The balances of ended services, overdue ones included'),
  overdue: decimal,
});
const ByTruck = Figures.extend({ trucks: listOf(Figures.extend({ vehicleId: id, plate: text })) });

export const Earnings = shape({
  today: date,
  revision: text.describe('Changes whenever one of the owner’s accounts does'),
  currencies: listOf(
    ByTruck.extend({
      currency: text,
      months: listOf(ByTruck.extend({ month: text.describe('`YYYY-MM`') })).describe(
        'Those of the last twelve in which a service ended, oldest first',
      ),
    }),
  ),
});

export const events = {
  [EVENTS.accountChanged]: Reference,
};

export const news = {
  [NEWS.accountEntry]: ServiceNews.extend({
    entryKind: oneOf(ENTRY_KINDS),
    amount: decimal,
    currency: text,
  }),
};
