export const ROLES = ['driver', 'owner'];
/** A user's roles as one word. */
export const roleOf = (roles) => (roles.length > 1 ? 'both' : roles[0]);

export const BODY_TYPES = ['box', 'flatbed', 'tanker', 'refrigerated', 'tractor', 'van', 'dump'];
export const SHIPPER_TYPES = ['person', 'company'];
export const OFFER_STATUSES = ['open', 'taken', 'withdrawn'];
export const OFFER_SORTS = ['pickup', 'pay', 'payPerKm', 'netPerKm', 'nearest'];
export const SORTS_BY_POSITION = ['netPerKm', 'nearest'];
export const BENEFIT_CATEGORIES = ['fuel', 'tyres', 'lubricants', 'parts'];
export const CANCEL_REASONS = ['vehicle_breakdown', 'personal', 'shipper_request', 'other'];
export const PHOTO_KINDS = ['loading', 'delivery', 'delivery_document', 'incident'];
export const PHONE_SOURCES = ['camera', 'gallery', 'signature'];
export const PHOTO_SOURCES = [...PHONE_SOURCES, 'operations'];

export const TRIP_ORDER = ['assigned', 'en_route_pickup', 'loading', 'in_transit', 'delivered'];
export const TRIP_STATUSES = [...TRIP_ORDER, 'cancelled'];
export const ACTIVE_STATUSES = ['assigned', 'en_route_pickup', 'loading', 'in_transit'];
/** The truck is on the job, and is tracked. */
export const RUNNING_STATUSES = ['en_route_pickup', 'loading', 'in_transit'];
export const MARK_KINDS = ['loading_started', 'arrived_delivery', 'unloading_started'];

/** `delivery` undoes edits that the driver's Delivered came before. */
export const CHANGE_CAUSES = ['edit', 'delivery', 'settlement'];
/** What an agent may decide of an unsettled service, by its status, short of recording a delivery. */
export const OUTCOMES_OF = {
  cancelled: ['stays_cancelled'],
  delivered: ['terms_kept', 'terms_changed'],
};
export const OUTCOMES = Object.values(OUTCOMES_OF).flat();
