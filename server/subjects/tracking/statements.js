// The two statements of the busiest route. Each takes arrays, so that many requests share one run.

const fromMs = (column) => `to_timestamp(${column}::float8 / 1000)`;
const toMs = (column) => `round(date_part('epoch', ${column}) * 1000)`;

const READ_TRIPS = `
  select t.id, t.driver_id as "driverId", t.owner_id as "ownerId", t.status, t.turns,
    t.tracking_version as "trackingVersion", t.cancelled_by as "cancelledBy",
    t.delivered_by as "deliveredBy",
    ${toMs('t.accepted_at')} as "acceptedAt", ${toMs('t.ended_at')} as "endedAt",
    ${toMs('t.status_changed_at')} as "statusChangedAt",
    case when t.ended_at is not null then (select ${toMs('e.occurred_at')} from trip_events e
      where e.service_id = t.id and e.status = t.status) end as "endShown",
    p.odometer, ${toMs('p.at')} as time, ${toMs('p.changed_from')} as "changedFrom", p.revision,
    p.clock_offset::float8 as "clockOffset"
  from trips t left join positions p on p.service_id = t.id
  where t.id = any($1::uuid[])`;

// If another run wrote the row after it was read, the later fix wins until the track is made anew.
const IS_AS_READ = 'excluded.revision > old.revision';
const TAKES_OVER = `excluded.odometer is not null
  and (${IS_AS_READ} or old.at is null or excluded.at > old.at)`;

const READING = [
  ...['odometer', 'lat', 'lng', 'accuracy_m', 'distance_km'],
  ...['at', 'recorded_at', 'seen_at', 'stopped_since', 'last_fix_at'],
];
const NEW_READING = READING.map(
  (name) => `${name} = case when ${TAKES_OVER} then excluded.${name} else old.${name} end`,
).join(',\n    ');

/** The parameters of STORE_PINGS: an array for each field, in this order. Times are milliseconds. */
export const STORED_FIELDS = {
  batch: { serviceId: 'uuid', sessionId: 'uuid', receivedAt: 'float8' },
  ping: {
    ...{ batch: 'int', id: 'uuid', lat: 'float8', lng: 'float8', speedKmh: 'real' },
    ...{ accuracyM: 'real', age: 'int8', correction: 'int8', clockOffset: 'int8' },
    ...{ mocked: 'bool', isDoubtful: 'bool', counts: 'bool', afterCancellation: 'bool' },
  },
  marker: {
    ...{ serviceId: 'uuid', revision: 'int', judgedVersion: 'int', clockOffset: 'int8' },
    ...{ anyMocked: 'bool', anyDoubtful: 'bool', anyAfterCancellation: 'bool' },
    ...{ heardAt: 'float8', changedFrom: 'float8' },
  },
  reading: {
    ...{ odometer: 'text', lat: 'float8', lng: 'float8', accuracyM: 'real', distanceKm: 'float8' },
    ...{ at: 'float8', recordedAt: 'float8', seenAt: 'float8' },
    ...{ stoppedSince: 'float8', lastFixAt: 'float8' },
  },
};

const PARAMETERS = Object.entries(STORED_FIELDS).flatMap(([kind, fields]) =>
  Object.entries(fields).map(([name, type]) => ({ kind, name, type })),
);

function arrayOf(kind, name) {
  const index = PARAMETERS.findIndex((field) => field.kind === kind && field.name === name);
  return `($${index + 1}::${PARAMETERS[index].type}[])`;
}

function rowsOf(...kinds) {
  const fields = PARAMETERS.filter(({ kind }) => kinds.includes(kind));
  const arrays = fields.map(({ kind, name }) => arrayOf(kind, name));
  return `unnest(${arrays}) as given(${fields.map(({ name }) => name)})`;
}

const ofBatch = (name) => `${arrayOf('batch', name)}[batch]`;

// Small whole numbers are the quickest to write out.
const SHOWN = `(${ofBatch('receivedAt')} - age)`;

/** Stores pings and their trips' positions, which are locked first and in order against deadlock. */
export const STORE_PINGS = `
  with stored as (
    insert into pings (service_id, session_id, received_at, id, lat, lng, speed_kmh, accuracy_m,
      recorded_at, at, clock_offset, mocked, is_doubtful, counts, after_cancellation)
    select ${ofBatch('serviceId')}, ${ofBatch('sessionId')}, ${fromMs(ofBatch('receivedAt'))},
      id, lat, lng, speedKmh, accuracyM, ${fromMs(SHOWN)}, ${fromMs(`(${SHOWN} + correction)`)},
      clockOffset, mocked, isDoubtful, counts, afterCancellation
    from ${rowsOf('ping')}
    on conflict do nothing
  )
  insert into positions as old (service_id, revision, judged_version, clock_offset, any_mocked,
    any_doubtful, any_after_cancellation, ${READING}, heard_at, changed_from)
  select serviceId, revision, judgedVersion, clockOffset, anyMocked, anyDoubtful,
    anyAfterCancellation, odometer, lat, lng, accuracyM, coalesce(distanceKm, 0),
    ${['at', 'recordedAt', 'seenAt', 'stoppedSince', 'lastFixAt', 'heardAt', 'changedFrom'].map(fromMs)}
  from ${rowsOf('marker', 'reading')}
  order by serviceId
  on conflict (service_id) do update set
    ${NEW_READING},
    changed_from = case when ${IS_AS_READ}
      then least(old.changed_from, excluded.changed_from) else 'epoch' end,
    revision = old.revision + 1,
    judged_version = case when ${IS_AS_READ}
      then least(old.judged_version, excluded.judged_version) else 0 end,
    clock_offset = coalesce(excluded.clock_offset, old.clock_offset),
    heard_at = greatest(old.heard_at, excluded.heard_at),
    any_mocked = old.any_mocked or excluded.any_mocked,
    any_doubtful = old.any_doubtful or excluded.any_doubtful,
    any_after_cancellation = old.any_after_cancellation or excluded.any_after_cancellation`;

// Only checked ids, numbers, booleans and base64 come here, so nothing needs quoting. Most columns
// hold one value over and over, which is written once.
function column(rows, { name }) {
  let text = '';
  for (let first = 0, next = 1; first < rows.length; first = next++) {
    const value = rows[first][name];
    while (next < rows.length && rows[next][name] === value) next += 1;
    text += `,${value ?? null}`.repeat(next - first);
  }
  return `{${text.slice(1)}}`;
}

function storeParameters(batches, markers) {
  const rows = {
    batch: batches,
    ping: [],
    marker: markers,
    reading: markers.map(({ columns }) => columns),
  };
  batches.forEach(({ pings }, index) => {
    for (const ping of pings) {
      ping.batch = index + 1;
      ping.correction = ping.at - ping.shown;
      rows.ping.push(ping);
    }
  });
  return PARAMETERS.map((field) => column(rows[field.kind], field));
}

export function prepareStatements(prepare) {
  const read = prepare('read_pinged_trips', READ_TRIPS);
  const store = prepare('store_pings', STORE_PINGS);
  return {
    readTrips: (serviceIds) => read([`{${serviceIds.join()}}`]),
    store: (batches, positions) => store(storeParameters(batches, positions)),
  };
}
