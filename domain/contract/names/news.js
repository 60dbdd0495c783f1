/** The kinds of notification. They are stored, so a value never changes. */
export const NEWS = {
  accountEntry: 'account_entry',
  driverChanged: 'driver_changed',
  manifestAttached: 'manifest_attached',
  newOffers: 'new_offers',
  serviceAssigned: 'service_assigned',
  serviceCancelled: 'service_cancelled',
  serviceChanged: 'service_changed',
  serviceSettled: 'service_settled',
  supportReply: 'support_reply',
  suspensionChanged: 'suspension_changed',
  trailerReviewed: 'trailer_reviewed',
  vehicleInReview: 'vehicle_in_review',
  vehicleReviewed: 'vehicle_reviewed',
  workAfterCancellation: 'work_after_cancellation',
};
