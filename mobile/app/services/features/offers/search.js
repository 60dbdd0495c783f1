/** Each end is `{name, department?}`, and `origin` may have a `radiusKm`. `date` is `YYYY-MM-DD`. */
export const NO_FILTERS = {
  origin: null,
  destination: null,
  bodyType: null,
  date: null,
  fitsMyVehicles: false,
};

export const DEFAULT_SEARCH = { ...NO_FILTERS, sort: 'pickup' };

export const hasFilters = (search) => Object.keys(NO_FILTERS).some((name) => search[name]);

/** A search's two ends, as the server takes them. */
export const laneOf = ({ origin, destination }) => ({
  origin: origin?.name,
  originDepartment: origin?.department ?? undefined,
  originRadiusKm: origin?.radiusKm ?? undefined,
  destination: destination?.name,
  destDepartment: destination?.department ?? undefined,
});

export const endsOf = (lane) => ({
  origin: lane.origin
    ? { name: lane.origin, department: lane.originDepartment, radiusKm: lane.originRadiusKm }
    : null,
  destination: lane.destination
    ? { name: lane.destination, department: lane.destDepartment }
    : null,
});

export const isSameLane = (a, b) => JSON.stringify(laneOf(a)) === JSON.stringify(laneOf(b));

/** A search as `GET /offers` takes it. */
export const searchParams = ({ bodyType, date, fitsMyVehicles, sort, ...ends }) => ({
  ...laneOf(ends),
  bodyType: bodyType ?? undefined,
  date: date ?? undefined,
  fitsMyVehicles: fitsMyVehicles || undefined,
  sort,
});

/** Each list is kept under its search's key, so none can be shown for other filters. */
export const searchKey = (search) => JSON.stringify(searchParams(search));
