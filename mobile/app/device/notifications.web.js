/** A page has no tray, so the app shows each notification as a banner. */
export const notifications = {
  askPermission: async () => false,
  show: async () => false,
  showLater: async () => false,
  scheduledKeys: async () => [],
  cancelScheduled: async () => {},
  dismiss: async () => {},
  dismissAll: async () => {},
  subscribeToTaps: () => () => {},
};
