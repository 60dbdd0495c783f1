import { randomUUID } from 'node:crypto';
import { editableIn } from '@freight/domain/edits/editable';
import { missingPhotoKinds, nextStatus } from '@freight/domain/tripFlow';
import { nextMark } from '@freight/domain/waiting/marks';
import {
  selectTrailers,
  selectVehicles,
} from '../../../mobile/app/services/features/accounts/selectors.js';
import { selectMessages } from '../../../mobile/app/services/features/chat/selectors.js';
import { selectOfferList } from '../../../mobile/app/services/features/offers/slice.js';
import { selectTripTrackedElsewhere } from '../../../mobile/app/services/features/tracking/selectors.js';
import { unacknowledgedChanges } from '../../../mobile/app/services/features/trips/progress.js';
import {
  selectActiveTrips,
  selectChangedTrips,
  selectTripRefusals,
} from '../../../mobile/app/services/features/trips/selectors.js';
import { pictureNumber } from './pictures.js';
import { choose } from './scenario.js';

const FIX_EVERY_MS = 61_000;
const MOST_FIXES = 3;
const MOST_TAPS = 4;
const UNKNOWN_PHONE = '+573209999999';

// Each action gets `{world, seat, phone, commands, person, pick, canTap}`, and does what the screen lets it.

async function doing(deed, command) {
  await command;
  deed.isShown = true;
}

const newPicture = (world) => pictureNumber(world.nextSerial());
const newPlace = (world) => ({ lat: (4600 + world.nextSerial()) / 1000, lng: -74.08 });
const ownTrips = ({ phone, person }) =>
  selectActiveTrips(phone.state).filter(({ driverId }) => driverId === person.id);
const ownVehicles = ({ seat, phone, person }) =>
  selectVehicles(phone.state).filter(({ ownerId }) => ownerId === person.id && !seat.isSecondPhone);

async function acceptOneOf(offers, { phone, commands, pick }) {
  const vehicles = selectVehicles(phone.state).filter(({ status }) => status === 'approved');
  const vehicle = choose(vehicles, Math.floor(pick / 100));
  if (!vehicle) return;
  const fitting = offers.filter((offer) => offer.requiredBodyType === vehicle.bodyType);
  const trailer = choose(selectTrailers(phone.state), Math.floor(pick / 10));
  const choice = { vehicleId: vehicle.id, trailerId: trailer?.id };
  if (fitting.length > 0) await commands.offers.accept(choose(fitting, pick), choice);
}

const raceForOffer = (turn) => acceptOneOf(turn.world.offers, turn);

/** Mostly takes an offer that the phone lists, and now and then one that may be long gone. */
function accept(turn) {
  const listed = selectOfferList(turn.phone.state)?.offers ?? [];
  return acceptOneOf([...listed, ...(turn.pick % 4 === 0 ? turn.world.offers : [])], turn);
}

function photograph({ world, phone, commands, person }, trip, kind) {
  const [jpeg, place] = [newPicture(world), newPlace(world)];
  const remarks = kind === 'delivery_document' ? `${world.nextSerial()} are missing` : null;
  const deed = person.ledger.note('photo', place.lat, { serviceId: trip.id, jpeg, remarks });
  const picture = { ...phone.snap(jpeg, place), receipt: { remarks } };
  return doing(deed, commands.trips.addPhoto(trip.id, kind, picture));
}

async function doWhatIsNext(turn) {
  const [trip] = ownTrips(turn);
  if (!trip) return accept(turn);
  // Marks are optional, so some trips go without.
  if (nextMark(trip) && turn.pick % 3 > 0) await turn.commands.trips.mark(trip.id, nextMark(trip));
  if (!turn.canTap()) return;
  const status = nextStatus(trip.status);
  const [kind] = missingPhotoKinds(status, trip.photos);
  const tap = kind ? photograph(turn, trip, kind) : turn.commands.trips.advance(trip.id, status);
  await Promise.all([tap, turn.pick % 2 && drive(turn)]);
}

/** A few taps in a row, so that trips reach their delivery within a seed. */
async function workOnTrip(turn) {
  for (let taps = 1 + (turn.pick % MOST_TAPS); taps > 0 && turn.canTap(); taps -= 1) {
    await doWhatIsNext(turn);
  }
}

async function photographIncident(turn) {
  const trip = choose(ownTrips(turn), turn.pick);
  if (trip) await photograph(turn, trip, 'incident');
}

async function removePhoto(turn) {
  const { world, commands, person, pick } = turn;
  const photos = ownTrips(turn).flatMap((trip) => trip.photos);
  const photo = choose(photos, pick);
  if (!photo) return;
  const details = { photoId: photo.id, photoMark: photo.lat };
  const deed = person.ledger.note('removal', world.nextSerial(), details);
  await doing(deed, commands.trips.removePhoto(photo.serviceId, photo.id));
}

async function cancelTrip({ phone, commands, pick }) {
  const trip = choose(selectActiveTrips(phone.state), pick);
  if (trip) await commands.trips.cancel(trip.id, { reason: 'vehicle_breakdown' });
}

async function acknowledge({ seat, phone, commands, person, pick }) {
  const trip = choose(selectChangedTrips(phone.state), pick);
  if (!trip) return;
  const shown = unacknowledgedChanges(trip);
  for (const { id } of shown)
    person.ledger.note('reading', id, { signIns: [] }).signIns.push(seat.signIn);
  await commands.trips.acknowledge(trip.id, shown.at(-1).id);
}

/** A few fixes, on GPS time or the phone's, from wherever the person's truck has got to. */
async function drive({ world, seat, phone, person, pick, canTap }) {
  for (let left = 1 + (pick % MOST_FIXES); left > 0 && canTap(); left -= 1) {
    world.backend.passTime(FIX_EVERY_MS);
    const place = { lat: (4600 + 5 * (person.fixes += 1)) / 1000, lng: -74.08 };
    const gpsTime = world.backend.now();
    person.ledger.note('ping', place.lat, { time: gpsTime, signIn: seat.signIn });
    const time = pick % 8 < 4 ? gpsTime : phone.hardware.now();
    await phone.hardware.gps.deliver([{ ...place, time, accuracyM: 5 }]);
  }
}

async function takeOver(turn) {
  const trip = selectTripTrackedElsewhere(turn.phone.state);
  if (trip) await turn.commands.trips.takeOver(trip.id);
  await drive(turn);
}

async function write({ world, phone, commands, person }, jpeg) {
  const text = `${person.name} writes ${world.nextSerial()}.`;
  const deed = person.ledger.note('message', text, { jpeg });
  const mediaIds = jpeg ? [await commands.media.keep(phone.snap(jpeg))] : [];
  await doing(deed, commands.chat.send({ text, mediaIds }));
}

function saveVehicle({ world, commands, person, pick }, id, fields) {
  const brand = `Brand ${world.nextSerial()}`;
  const isInvalid = pick % 7 === 0;
  const values = { ...fields, brand, ...(isInvalid && { driverPhone: UNKNOWN_PHONE }) };
  person.ledger.note('vehicle', brand, { id, isInvalid: values.driverPhone === UNKNOWN_PHONE });
  return commands.accounts.save({ kind: 'vehicle', id, values });
}

async function addVehicle(turn) {
  const { world, phone, commands, person } = turn;
  if (person.employer) return;
  const upload = () => commands.media.keep(phone.snap(newPicture(world)));
  await saveVehicle(turn, randomUUID(), await world.make.vehicleInput({ upload }));
}

function editCapacity({ world, phone, commands, person }) {
  const vehicle = selectVehicles(phone.state).find(({ id }) => id === person.vehicle.id);
  if (!vehicle) return undefined;
  const values = { ...editableIn('vehicle', vehicle), capacityKg: 10_000 + world.nextSerial() };
  person.ledger.note('capacity', values.capacityKg);
  return commands.accounts.save({ kind: 'vehicle', id: vehicle.id, values });
}

async function editVehicle(turn) {
  const vehicle = choose(ownVehicles(turn), turn.pick);
  if (turn.seat.isSecondPhone) await editCapacity(turn);
  else if (vehicle) await saveVehicle(turn, vehicle.id, editableIn('vehicle', vehicle));
}

async function removeVehicle(turn) {
  const { world, commands, person, pick } = turn;
  const added = ownVehicles(turn).filter(
    ({ id }) => !world.people.some(({ vehicle }) => vehicle.id === id),
  );
  const id = choose(added, pick)?.id;
  if (!id) return;
  const deed = person.ledger.note('vehicle', world.nextSerial(), { id, isRemoval: true });
  await doing(deed, commands.accounts.remove({ kind: 'vehicle', id }));
}

async function dismissRefusals({ phone, commands }) {
  const { state } = phone;
  for (const { id } of selectTripRefusals(state)) await commands.trips.dismissRefusal(id);
  for (const { id, refusal } of selectMessages(state)) if (refusal) await commands.chat.discard(id);
  for (const { refusal } of selectVehicles(state)) {
    if (refusal) await commands.outbox.dismiss(refusal.entryId);
  }
}

export const USER_ACTIONS = {
  accept,
  raceForOffer,
  workOnTrip,
  photographIncident,
  removePhoto,
  cancelTrip,
  acknowledge,
  drive,
  takeOver,
  sendMessage: (turn) => write(turn),
  sendPhotoMessage: (turn) => write(turn, newPicture(turn.world)),
  addVehicle,
  editVehicle,
  removeVehicle,
  dismissRefusals,
};
