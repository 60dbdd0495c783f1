// The two statements of the busiest route. Each takes arrays, so that many requests share one run.

const fromMs = (column) => `to_timestamp(${column}::float8 / 1000)`;
const toMs = (column) => `round(date_part('epoch', ${column}) * 1000)`;

const READ_TRIPS = `
  select t.id, t.driver_id as "driverId", t.owner_id as "ownerId", t.status, t.turns,
    t.tracking_version as "trackingVersion", t.cancelled_by as "cancelledBy",
    ${toMs('t.accepted_at')} as "acceptedAt", ${toMs('t.ended_at')} as "endedAt",
    ${toMs('t.status_changed_at')} as "statusChangedAt",
    case when t.ended_at is not null then (select ${toMs('e.occurred_at')} from trip_events e
      where e.service_id = t.id and e.status = t.status) end as "endShown",
    p.lat, p.lng, p.accuracy_m as "accuracyM", ${toMs('p.at')} as time,
    ${toMs('p.recorded_at')} as "recordedAt", ${toMs('p.seen_at')} as "seenAt", p.rival, p.revision,
    p.clock_offset::float8 as "clockOffset"
  from trips t left join positions p on p.service_id = t.id
  where t.id = any($1::uuid[])`;

// If another server wrote the row after it was read, the later fix wins.
const TAKES_OVER = `excluded.revision > old.revision or old.at is null or excluded.at > old.at`;

const MARKER = ['lat', 'lng', 'accuracy_m', 'at', 'recorded_at', 'seen_at', 'rival']
  .map((name) => `${name} = case when ${TAKES_OVER} then excluded.${name} else old.${name} end`)
  .join(',\n    ');

/** The parameters of STORE_PINGS: an array for each field, in this order. Times are milliseconds. */
export const STORED_FIELDS = {
  batch: { serviceId: 'uuid', sessionId: 'uuid', receivedAt: 'float8' },
  ping: {
    ...{ batch: 'int', id: 'uuid', lat: 'float8', lng: 'float8', speedKmh: 'real' },
    ...{ accuracyM: 'real', shown: 'int8', correction: 'int8', clockOffset: 'int8' },
    ...{ mocked: 'bool', isDoubtful: 'bool', counts: 'bool', afterCancellation: 'bool' },
  },
  marker: {
    ...{ serviceId: 'uuid', lat: 'float8', lng: 'float8', accuracyM: 'real', rival: 'jsonb' },
    ...{ revision: 'int', judgedVersion: 'int', clockOffset: 'int8' },
    ...{ anyMocked: 'bool', anyDoubtful: 'bool', anyAfterCancellation: 'bool' },
    ...{ time: 'float8', recordedAt: 'float8', seenAt: 'float8', heardAt: 'float8' },
  },
};

const PARAMETERS = Object.entries(STORED_FIELDS).flatMap(([kind, fields]) =>
  Object.entries(fields).map(([name, type]) => ({ kind, name, type })),
);

function arrayOf(kind, name) {
  const index = PARAMETERS.findIndex((field) => field.kind === kind && field.name === name);
  return `($${index + 1}::${PARAMETERS[index].type}[])`;
}

function rowsOf(kind) {
  const names = Object.keys(STORED_FIELDS[kind]);
  return `unnest(${names.map((name) => arrayOf(kind, name))}) as ${kind}(${names})`;
}

const ofBatch = (name) => `${arrayOf('batch', name)}[batch]`;

/** Stores pings and their trips' positions, which are locked first and in order against deadlock. */
export const STORE_PINGS = `
  with stored as (
    insert into pings (service_id, session_id, received_at, id, lat, lng, speed_kmh, accuracy_m,
      recorded_at, at, clock_offset, mocked, is_doubtful, counts, after_cancellation)
    select ${ofBatch('serviceId')}, ${ofBatch('sessionId')}, ${fromMs(ofBatch('receivedAt'))},
      id, lat, lng, speedKmh, accuracyM, ${fromMs('shown')}, ${fromMs('(shown + correction)')},
      clockOffset, mocked, isDoubtful, counts, afterCancellation
    from ${rowsOf('ping')}
    on conflict do nothing
  )
  insert into positions as old (service_id, lat, lng, accuracy_m, rival, revision, judged_version,
    clock_offset, any_mocked, any_doubtful, any_after_cancellation, at, recorded_at, seen_at, heard_at)
  select serviceId, lat, lng, accuracyM, rival, revision, judgedVersion,
    clockOffset, anyMocked, anyDoubtful, anyAfterCancellation,
    ${['time', 'recordedAt', 'seenAt', 'heardAt'].map(fromMs)}
  from ${rowsOf('marker')}
  order by serviceId
  on conflict (service_id) do update set
    ${MARKER},
    revision = old.revision + 1,
    judged_version = case when excluded.revision > old.revision
      then least(old.judged_version, excluded.judged_version) else 0 end,
    clock_offset = coalesce(excluded.clock_offset, old.clock_offset),
    heard_at = greatest(old.heard_at, excluded.heard_at),
    any_mocked = old.any_mocked or excluded.any_mocked,
    any_doubtful = old.any_doubtful or excluded.any_doubtful,
    any_after_cancellation = old.any_after_cancellation or excluded.any_after_cancellation`;

// Only checked ids, numbers, booleans and our own JSON come here, so nothing else needs quoting.
function element(value) {
  if (value == null) return 'null';
  return typeof value === 'object' ? JSON.stringify(JSON.stringify(value)) : value;
}

const column = (rows, name) => `{${rows.map((row) => element(row[name])).join()}}`;

function storeParameters(batches, markers) {
  const rows = { batch: batches, ping: [], marker: markers };
  batches.forEach(({ pings }, index) => {
    for (const ping of pings) {
      ping.batch = index + 1;
      ping.correction = ping.at - ping.shown;
      rows.ping.push(ping);
    }
  });
  return PARAMETERS.map(({ kind, name }) => column(rows[kind], name));
}

export function prepareStatements(prepare) {
  const read = prepare('read_pinged_trips', READ_TRIPS);
  const store = prepare('store_pings', STORE_PINGS);
  return {
    readTrips: (serviceIds) => read([`{${serviceIds.join()}}`]),
    store: (batches, positions) => store(storeParameters(batches, positions)),
  };
}
