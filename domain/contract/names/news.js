/** The kinds of notification. They are stored, so a value never changes. */
export const NEWS = {
  newOffers: 'new_offers',
  serviceAssigned: 'service_assigned',
  serviceCancelled: 'service_cancelled',
  serviceChanged: 'service_changed',
  serviceSettled: 'service_settled',
  supportReply: 'support_reply',
  trailerReviewed: 'trailer_reviewed',
  vehicleReviewed: 'vehicle_reviewed',
  workAfterCancellation: 'work_after_cancellation',
};
