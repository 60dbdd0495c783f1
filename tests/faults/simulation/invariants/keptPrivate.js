function contentsOf({ state, hardware }) {
  const { database, cache, tray, keptFiles, cachedFiles } = hardware;
  const tables = database.all("SELECT name FROM sqlite_master WHERE type = 'table'");
  const rows = tables.map(({ name }) => database.all(`SELECT * FROM ${name}`));
  return {
    text: JSON.stringify([state, rows, [...cache], [...tray]]),
    files: [...keptFiles.values(), ...cachedFiles.values()],
  };
}

// An owner and her driver share their trips and a truck, and nothing else.
function secretsOf(other, holder) {
  const { ledger, user } = other;
  const marks = (kind) => ledger.all(kind).map(({ mark }) => mark);
  const own = [user.authSubject, user.nationalId, user.licencePhotoId, ...marks('message')];
  if (holder.employer === other) {
    const trucks = [other.vehicle, holder.vehicle];
    return [...own, other.vehicle.id, ...trucks.map((truck) => truck.insurancePhotoId)];
  }
  if (other.employer === holder) return own;
  return [...own, other.id, other.vehicle.id, ...marks('trip'), ...marks('step')];
}

/** Nothing of another person is in the store, the database, the cache, the files or the tray. */
export function* keptPrivate({ people, entries }, { phone, person }) {
  const { text, files } = contentsOf(phone);
  if (phone.state.session.userId !== person.id) yield "leaked: another person's session is open";
  if (entries.some(({ ownerId, note }) => ownerId !== person.id && text.includes(note))) {
    yield "leaked: an entry of another's account";
  }
  for (const other of people.filter((each) => each !== person)) {
    const secret = secretsOf(other, person).find((each) => text.includes(each));
    if (secret) yield `leaked: "${secret}" of ${other.name}`;
    const pictures = ['photo', 'message'].flatMap(other.ledger.all).filter(({ jpeg }) => jpeg);
    if (pictures.some(({ jpeg }) => files.some((file) => file?.equals(jpeg)))) {
      yield `leaked: a picture of ${other.name}`;
    }
  }
}
