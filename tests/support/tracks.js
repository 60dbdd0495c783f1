import { randomUUID } from 'node:crypto';

export const MINUTE = 60_000;
export const BOGOTA = { lat: 4.6097, lng: -74.0817 };

const METRES_A_DEGREE = 111_195;

export const north = (metres, from = BOGOTA) => ({
  lat: Number((from.lat + metres / METRES_A_DEGREE).toFixed(6)),
  lng: from.lng,
});

/** `heading` is in radians, clockwise from north. */
export const moved = ({ lat, lng }, metres, heading) => ({
  lat: lat + (metres * Math.cos(heading)) / METRES_A_DEGREE,
  lng: lng + (metres * Math.sin(heading)) / METRES_A_DEGREE / Math.cos((lat * Math.PI) / 180),
});

/** Fixes along a road that runs due north, as the device reports them. */
export function northbound({ startAt, count, everyMs, kmh = 0, from = BOGOTA }) {
  return Array.from({ length: count }, (_, index) => ({
    ...north((kmh / 3.6) * ((index * everyMs) / 1000), from),
    time: startAt + index * everyMs,
    speedMps: kmh / 3.6,
    accuracyM: 8,
  }));
}

export const pingOf = ({ lat, lng, time, accuracyM, mocked }) => ({
  id: randomUUID(),
  lat,
  lng,
  accuracyM,
  mocked,
  recordedAt: new Date(time).toISOString(),
});

export const timesOf = (pings) => pings.map((ping) => Date.parse(ping.recordedAt));

/** Every ping that the server shows this client. */
export async function storedPings(client, serviceId) {
  const pings = [];
  let cursor = '';
  do {
    const page = await client.ok.get(`/services/${serviceId}/pings?cursor=${cursor}`);
    pings.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return pings;
}
