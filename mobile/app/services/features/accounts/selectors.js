import { ENTRIES } from '@freight/domain/contract/names/entries';
import { changesFrom } from '@freight/domain/edits/merge';
import { needsTrailer } from '@freight/domain/eligibility';
import { createSelector } from '@reduxjs/toolkit';

import { selectOutbox } from '../../kernel/outbox/slice.js';
import { selectRecords } from '../../kernel/records/slice.js';
import { selectUserId } from '../../kernel/session/slice.js';
import { selectActiveTrips } from '../trips/selectors.js';
import { isProfileSave } from './entryTypes.js';

const compare = (a, b) => (a > b) - (a < b);

const UNKNOWN_DRIVER = {
  driverName: null,
  invitedName: null,
  driverLicenceExpiry: null,
  driverLicenceCategory: null,
};

function asQueued(record, { kind, values, seen }, userId) {
  const changes = record && seen ? changesFrom(seen, values) : values;
  if (kind === 'profile') return { ...record, ...changes };
  const queued = {
    ownerId: userId,
    ...record,
    ...changes,
    status: 'pending_review',
    rejectReason: null,
  };
  if (kind === 'trailer') return queued;
  const keepsDriver =
    (record?.driverId || record?.driverPhone) && record.driverPhone === queued.driverPhone;
  const driver = { ...UNKNOWN_DRIVER, driverId: queued.driverPhone ? null : userId };
  return { ...queued, ...(!keepsDriver && driver), needsTrailer: needsTrailer(queued.bodyType) };
}

function withEntry(record, { id: entryId, type, subject: id, payload, refusal }, userId) {
  const { values, seen } = payload;
  if (refusal) {
    // A refused first save exists only here, so it is listed, with no status, to be corrected.
    const shown = record ?? (values && { id, ownerId: userId, ...values, status: null });
    return shown && { ...shown, refusal: { ...refusal, entryId, values, seen } };
  }
  if (type === ENTRIES.join) return record && { ...record, pending: true };
  return type === ENTRIES.save ? { ...asQueued(record, payload, userId), id, pending: true } : null;
}

/**
 * Records as the user sees them: what the server confirmed, plus what is queued (`pending: true`).
 * One whose write was refused has `refusal: {message, fields, entryId, values, seen}`.
 */
function selectorOf(kind) {
  return createSelector(
    [(state) => selectRecords(state, kind), selectOutbox, selectUserId],
    (confirmed, outbox, userId) => {
      const records = { ...confirmed };
      for (const entry of outbox) {
        if (!entry.type.startsWith('account.') || entry.payload.kind !== kind) continue;
        records[entry.subject] = withEntry(records[entry.subject], entry, userId);
      }
      return Object.values(records).filter(Boolean);
    },
  );
}

function fleetSelectorOf(kind) {
  return createSelector([selectorOf(kind), selectActiveTrips], (records, trips) =>
    records
      .map((record) =>
        trips.some((trip) => trip[`${kind}Id`] === record.id) ? { ...record, busy: true } : record,
      )
      .sort((a, b) => compare(a.plate, b.plate)),
  );
}

const selectOfferedVehicles = fleetSelectorOf('vehicle');

const vehiclesWhere = (areTheirs) =>
  createSelector([selectOfferedVehicles, selectUserId], (vehicles, userId) =>
    vehicles.filter(({ ownerId, driverId }) => [ownerId, driverId].includes(userId) === areTheirs),
  );

export const selectVehicles = vehiclesWhere(true);
/** The vehicles that the user is invited to drive. One is `pending` once they have agreed. */
export const selectInvitations = vehiclesWhere(false);
export const selectTrailers = fleetSelectorOf('trailer');

const selectProfiles = selectorOf('profile');

export const selectProfile = (state) => selectProfiles(state)[0];

const EDITABLE = { profile: selectProfiles, vehicle: selectVehicles, trailer: selectTrailers };

export const selectEditable = (state, kind, id) =>
  EDITABLE[kind](state).find((record) => record.id === id);

export const selectOwnsPlate = (state, kind, plate) =>
  EDITABLE[kind](state).some(
    (record) => record.plate === plate && record.ownerId === selectUserId(state),
  );

/** A queued profile lets the user in, once its form has stopped waiting for the server's word. */
export function selectNeedsProfile(state) {
  const isUnderWay = (entry) =>
    isProfileSave(entry) && !entry.refusal && entry.id !== state.accounts.awaitedSave;
  return Boolean(selectProfile(state)?.isNew) && !selectOutbox(state).some(isUnderWay);
}

/** The benefits valid on a `YYYY-MM-DD` day, those that end soonest first. */
export const selectBenefits = createSelector(
  [(state) => selectRecords(state, 'benefit'), (_state, today) => today],
  (benefits, today) =>
    Object.values(benefits)
      .filter((benefit) => benefit.validUntil >= today)
      .sort((a, b) => compare(a.validUntil, b.validUntil) || compare(a.id, b.id)),
);
