import { takeExcuse } from '../ledger.js';

const describe = ({ kind, mark, status = '' }) => `${kind} ${status} "${mark}"`;

function* checkCounts(deeds, storedMarks) {
  for (const deed of deeds) {
    const count = storedMarks.filter((mark) => mark === deed.mark).length;
    if (count > 1) yield `doubled: ${describe(deed)} is on the server ${count} times`;
    if (count === 0 && !takeExcuse(deed)) yield `lost: ${describe(deed)}`;
  }
}

function* checkKind(ledger, kind, storedMarks, deeds = ledger.all(kind)) {
  yield* checkCounts(deeds, storedMarks);
  for (const mark of storedMarks) {
    if (!ledger.find(kind, mark)) yield `invented: this person made no ${kind} "${mark}"`;
  }
}

function* checkSteps(ledger, trips, isRestored) {
  const events = trips.flatMap((trip) => trip.events);
  // The same step, taken on the driver's other phone or recorded by an agent, stands for this one.
  const recorded = trips.flatMap((trip) => trip.settlements).map(({ id }) => id);
  const deedOf = ({ id, status }) => (recorded.includes(id) ? { status } : ledger.find('step', id));
  // After a restore a tap may be refused, and a late copy of it can then beat its repeat.
  const isTakenElsewhere = ({ serviceId, status, signIn, mark }) =>
    trips
      .find(({ id }) => id === serviceId)
      ?.events.map(deedOf)
      .some(
        (other) =>
          other?.status === status &&
          other.mark !== mark &&
          (other.signIn !== signIn || isRestored),
      );
  yield* checkCounts(
    ledger.all('step').filter((deed) => !isTakenElsewhere(deed)),
    events.map(({ id }) => id),
  );
  for (const deed of ledger.all('step').filter(isTakenElsewhere)) {
    if (deed.isOutOfOrder) yield `refused: ${describe(deed)}, which another phone had taken`;
  }
  for (const deed of ledger.all('step').filter(({ isDropped }) => isDropped)) {
    yield `refused: ${describe(deed)}, which met a cancellation`;
  }
  for (const { id, occurredAt } of events) {
    const deed = ledger.find('step', id);
    if (deed && deed.occurredAt !== occurredAt) yield `altered: the time of ${describe(deed)}`;
  }
}

function* checkMarks(ledger, trips) {
  const stored = trips.flatMap(({ id, marks }) =>
    marks.map((mark) => ({ ...mark, serviceId: id })),
  );
  // The first of a kind stands, and may be from the driver's other phone.
  const isMadeElsewhere = ({ serviceId, status, signIn }) =>
    stored.some(
      (mark) =>
        mark.serviceId === serviceId &&
        mark.kind === status &&
        ledger.find('mark', mark.id)?.signIn !== signIn,
    );
  const owed = ledger.all('mark').filter((deed) => !isMadeElsewhere(deed));
  const ids = stored.map(({ id }) => id);
  yield* checkKind(ledger, 'mark', ids, owed);
  for (const deed of ledger.all('mark')) {
    const { occurredAt } = stored.find(({ id }) => id === deed.mark) ?? deed;
    if (deed.occurredAt !== occurredAt) yield `altered: the time of ${describe(deed)}`;
    if (deed.isEarly) yield `refused: ${describe(deed)}, which overtook its step`;
  }
}

// A phone that knows nothing of the driver's own end of the trip records on, and that is not kept.
function* checkPings(ledger, { trips, pings }) {
  function isAfterEndElsewhere({ serviceId, signIn, time }) {
    const trip = trips.find(({ id, endedAt }) => id === serviceId && endedAt);
    const end = ledger.find('step', trip?.events.at(-1).id);
    return end && end.signIn !== signIn && time > Date.parse(trip.statusChangedAt);
  }
  const owed = ledger.all('ping').filter((deed) => !isAfterEndElsewhere(deed));
  const marks = pings.map(({ lat }) => lat);
  yield* checkKind(ledger, 'ping', marks, owed);
}

function* checkPhotos(ledger, photos) {
  const marks = photos.map(({ lat }) => lat);
  const removals = ledger.all('removal');
  const isRemoved = ({ mark }) =>
    !marks.includes(mark) && removals.some((deed) => deed.photoMark === mark && !deed.isRefused);
  const kept = ledger.all('photo').filter((deed) => !isRemoved(deed));
  yield* checkKind(ledger, 'photo', marks, kept);
  for (const { lat, remarks } of photos) {
    const deed = ledger.find('photo', lat);
    if (deed && deed.remarks !== remarks) yield `altered: the remarks of ${describe(deed)}`;
  }
  for (const removal of removals) {
    if (marks.includes(removal.photoMark) && !takeExcuse(removal)) {
      yield `lost: the removal of photo "${removal.photoMark}"`;
    }
  }
}

// A save replaces those before it, so the server must hold the last one that has no excuse, or a later.
function* checkVehicles(ledger, vehicles) {
  const deeds = ledger.all('vehicle').filter((deed) => !deed.isInvalid);
  for (const id of new Set(deeds.map((deed) => deed.id))) {
    const brand = vehicles.find((vehicle) => vehicle.id === id)?.brand;
    const isStored = (deed) => (deed.isRemoval ? !brand : deed.mark === brand);
    const last = deeds.findLast((deed) => deed.id === id && (isStored(deed) || !takeExcuse(deed)));
    if (last && !isStored(last)) {
      yield `lost: ${last.isRemoval ? 'the removal of a vehicle' : describe(last)}; the server has ${brand}`;
    }
  }
  for (const deed of ledger.all('vehicle').filter(({ isInvalid }) => isInvalid)) {
    const isLast = ledger.all('vehicle').findLast(({ id }) => id === deed.id) === deed;
    if (isLast && !takeExcuse(deed)) yield `lost: ${describe(deed)} was refused in silence`;
  }
}

async function* checkPictures(person, { photos, messages }) {
  const pictures = [
    ...photos.map(({ lat, mediaId }) => [person.ledger.find('photo', lat), mediaId]),
    ...messages.map(({ text, mediaId }) => [person.ledger.find('message', text), mediaId]),
  ];
  for (const [deed, mediaId] of pictures.filter(([deed]) => deed?.jpeg)) {
    const { status, body } = await person.get(`/media/${mediaId}`);
    // The server drops a picture's metadata, which is at its start.
    const isSame = status === 200 && body.includes(deed.jpeg.subarray(-100));
    if (!isSame) yield `lost: the picture of ${describe(deed)}`;
  }
}

/** Everything shown as saved is on the server exactly once, or the user was told why not. */
export async function* savedOnce(person, held, isRestored) {
  const { ledger } = person;
  const marks = (rows, field) => rows.map((row) => row[field]);
  yield* checkCounts(ledger.all('trip'), marks(held.trips, 'id'));
  yield* checkSteps(ledger, held.trips, isRestored);
  const driven = held.trips.filter(({ driverId }) => driverId === person.id);
  yield* checkMarks(ledger, driven);
  yield* checkPhotos(ledger, held.photos);
  yield* checkPings(ledger, held);
  yield* checkCounts(ledger.all('takeOver'), marks(Object.values(held.turns).flat(), 'id'));
  yield* checkKind(ledger, 'message', marks(held.messages, 'text'));
  yield* checkVehicles(ledger, held.vehicles);
  yield* checkPictures(person, held);
}
