import { TRIP_STATUSES } from '../vocabulary.js';
import { across, choice, date, id, line, optional, record } from './fields.js';

const SECTIONS = ['active', 'unsettled', 'flagged', 'history', 'cancelled', 'all'];
export const FILTERED_DATES = ['pickup', 'end'];

const narrowing = {
  status: optional(choice(TRIP_STATUSES)),
  shipper: optional(line),
  origin: optional(line),
  destination: optional(line),
  from: optional(date),
  to: optional(date),
};

export const SERVICE_FILTERS = Object.keys(narrowing);

/** The query of the agents' list of services, and of its export. */
export const serviceFiltersSchema = (more) =>
  record({
    section: optional(choice(SECTIONS)),
    search: optional(line),
    userId: optional(id),
    dateOf: choice(FILTERED_DATES).default('pickup'),
    ...narrowing,
    ...more,
  }).check(across(['to', 'from'], ({ from, to }) => !from || !to || from <= to, 'dates_reversed'));

/** Unless a section is named, filters look through every service, and a bare list is the active ones. */
export const sectionOf = (filters) =>
  filters.section ?? (SERVICE_FILTERS.some((name) => filters[name]) ? 'all' : 'active');
