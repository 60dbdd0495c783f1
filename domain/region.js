export const DEFAULT_REGION = {
  country: 'CO',
  timeZone: 'America/Bogota',
  currency: 'COP',
  trailerPlatePattern: '^[RS]\\d{5}$',
  supportPhone: null,
  defaultTerms: { paymentDays: null, freeWaitingHours: null, waitingRatePerHour: null },
};

const clocks = new Map();

// Numeric fields only: Hermes cannot name a zone's offset, which time-zone libraries rely on.
function clockOf(timeZone) {
  if (!clocks.has(timeZone)) {
    const fields = { year: 'numeric', month: '2-digit', day: '2-digit' };
    const time = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
    clocks.set(timeZone, new Intl.DateTimeFormat('en-US', { timeZone, ...fields, ...time }));
  }
  return clocks.get(timeZone);
}

/** What a wall clock in the region shows at an instant, as `YYYY-MM-DDTHH:mm`. */
export function regionDateTime(instant, region) {
  const parts = clockOf(region.timeZone).formatToParts(new Date(instant));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  // On Android, Hermes counts hours from 1 to 24 whatever `hourCycle` asks for.
  return `${year}-${month}-${day}T${hour === '24' ? '00' : hour}:${minute}`;
}

/** The region's calendar date at an instant, as `YYYY-MM-DD`, which compares as text. */
export function regionDate(instant, region) {
  return regionDateTime(instant, region).slice(0, 10);
}
