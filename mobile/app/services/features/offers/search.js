/** `origin` and `destination` are `{name, department?}`; `date` is a `YYYY-MM-DD` day. */
export const NO_FILTERS = {
  origin: null,
  destination: null,
  bodyType: null,
  date: null,
  fitsMyVehicles: false,
};

export const DEFAULT_SEARCH = { ...NO_FILTERS, sort: 'pickup' };

export const hasFilters = (search) => Object.keys(NO_FILTERS).some((name) => search[name]);

/** A search as `GET /offers` takes it. */
export const searchParams = ({ origin, destination, bodyType, date, fitsMyVehicles, sort }) => ({
  origin: origin?.name,
  originDepartment: origin?.department,
  destination: destination?.name,
  destDepartment: destination?.department,
  bodyType: bodyType ?? undefined,
  date: date ?? undefined,
  fitsMyVehicles: fitsMyVehicles || undefined,
  sort,
});

/** Each list is kept under its search's key, so none can be shown for other filters. */
export const searchKey = (search) => JSON.stringify(searchParams(search));
