// The two statements of the busiest route. Each takes arrays, so that many requests share one run.

const fromMs = (column) => `to_timestamp(${column} / 1000)`;
const toMs = (column) => `(extract(epoch from ${column}) * 1000)::float8`;

const READ_TRIPS = `
  select t.id, t.driver_id as "driverId", t.owner_id as "ownerId", t.status,
    t.cancelled_by as "cancelledBy", ${toMs('t.accepted_at')} as "acceptedAt",
    ${toMs('t.status_changed_at')} as "statusChangedAt", ${toMs('t.ended_at')} as "endedAt",
    p.lat, p.lng, p.accuracy_m as "accuracyM", ${toMs('p.recorded_at')} as time,
    ${toMs('p.seen_at')} as "seenAt", p.rival, p.revision
  from trips t left join positions p on p.service_id = t.id
  where t.id = any($1::uuid[])`;

// If another server wrote the row after it was read, the later fix wins.
const TAKES_OVER = `excluded.revision > old.revision or old.recorded_at is null
  or excluded.recorded_at > old.recorded_at`;

const MARKER = ['lat', 'lng', 'accuracy_m', 'recorded_at', 'seen_at', 'rival']
  .map((name) => `${name} = case when ${TAKES_OVER} then excluded.${name} else old.${name} end`)
  .join(',\n    ');

/**
 * Stores pings ($1 to $10) and their trips' positions ($11 to $21), one array a column; times are
 * epoch milliseconds. Positions are locked first and in order, so that no two runs deadlock.
 */
export const STORE_PINGS = `
  with stored as (
    insert into pings (service_id, id, lat, lng, speed_kmh, accuracy_m, mocked, after_cancellation,
      recorded_at, received_at)
    select service_id, id, lat, lng, speed, accuracy, mocked, late,
      ${fromMs('recorded')}, ${fromMs('received')}
    from unnest($1::uuid[], $2::uuid[], $3::float8[], $4::float8[], $5::real[], $6::real[],
      $7::bool[], $8::bool[], $9::float8[], $10::float8[])
      as ping(service_id, id, lat, lng, speed, accuracy, mocked, late, recorded, received)
    on conflict do nothing
  )
  insert into positions as old (service_id, lat, lng, accuracy_m, rival, revision, any_mocked,
    any_after_cancellation, recorded_at, seen_at, heard_at)
  select service_id, lat, lng, accuracy, rival, revision, mocked, late,
    ${fromMs('recorded')}, ${fromMs('seen')}, ${fromMs('heard')}
  from unnest($11::uuid[], $12::float8[], $13::float8[], $14::real[], $15::jsonb[], $16::int[],
    $17::bool[], $18::bool[], $19::float8[], $20::float8[], $21::float8[])
    as marker(service_id, lat, lng, accuracy, rival, revision, mocked, late, recorded, seen, heard)
  order by service_id
  on conflict (service_id) do update set
    ${MARKER},
    revision = old.revision + 1,
    heard_at = greatest(old.heard_at, excluded.heard_at),
    any_mocked = old.any_mocked or excluded.any_mocked,
    any_after_cancellation = old.any_after_cancellation or excluded.any_after_cancellation`;

const PING_COLUMNS = [
  ...['serviceId', 'id', 'lat', 'lng', 'speedKmh', 'accuracyM', 'mocked', 'afterCancellation'],
  ...['time', 'receivedAt'],
];
const POSITION_COLUMNS = [
  ...['serviceId', 'lat', 'lng', 'accuracyM', 'rival', 'revision', 'anyMocked'],
  ...['anyAfterCancellation', 'time', 'seenAt', 'heardAt'],
];

// Only checked ids, numbers, booleans and our own JSON come here, so nothing else needs quoting.
function element(value) {
  if (value == null) return 'null';
  return typeof value === 'object' ? JSON.stringify(JSON.stringify(value)) : value;
}

const column = (rows, name) => `{${rows.map((row) => element(row[name])).join()}}`;

/** The parameters of STORE_PINGS. */
const storeParameters = (pings, positions) => [
  ...PING_COLUMNS.map((name) => column(pings, name)),
  ...POSITION_COLUMNS.map((name) => column(positions, name)),
];

export function prepareStatements(prepare) {
  const read = prepare('read_pinged_trips', READ_TRIPS);
  const store = prepare('store_pings', STORE_PINGS);
  return {
    readTrips: (serviceIds) => read([`{${serviceIds.join()}}`]),
    store: (pings, positions) => store(storeParameters(pings, positions)),
  };
}
