/** A page has no tray, so the app shows each notification as a banner. */
export const notifications = {
  askPermission: async () => false,
  show: async () => false,
  dismiss: async () => {},
  dismissAll: async () => {},
  subscribeToTaps: () => () => {},
};
