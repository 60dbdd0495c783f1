/** A way that no link covers, such as from a farm to its town. */
export const UNMAPPED = { detour: 1.4, minutesPerKm: 1.6 };

/** `{km, minutes}` of driving for a straight line of such a way. */
export function unmappedDrive(straightKm) {
  const km = straightKm * UNMAPPED.detour;
  return { km, minutes: km * UNMAPPED.minutesPerKm };
}

export const toTenths = (km) => Math.round(km * 10) / 10;
