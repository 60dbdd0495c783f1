export const EVENTS = {
  messageNew: 'message:new',
  messageSend: 'message:send',
  notificationNew: 'notification:new',
  offerClosed: 'offer:closed',
  offerHints: 'offers:hints',
  offerPublished: 'offer:published',
  serviceChanged: 'service:changed',
  servicePosition: 'service:position',
  serviceWatch: 'service:watch',
  sessionExpiring: 'session:expiring',
  sessionRenew: 'session:renew',
  threadChanged: 'thread:changed',
};
