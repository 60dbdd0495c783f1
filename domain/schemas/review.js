import { across, choice, note, optional, record, version } from './fields.js';

/** An agent's verdict on the version of a vehicle or trailer that they saw. */
export const reviewSchema = record({
  status: choice(['approved', 'rejected']),
  rejectReason: optional(note),
  version,
}).check(
  across(
    ['rejectReason', 'status'],
    (review) => review.status === 'approved' || review.rejectReason !== null,
    'reject_reason_required',
  ),
);
