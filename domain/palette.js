/** The product's colours, for the app and the console. Every text pair reaches a contrast of 4.5. */
export const palette = {
  page: '#F9F9F9',
  card: '#FFFFFF',
  tonal: '#F3F3F3',
  text: '#3B3B3B',
  secondaryText: '#616161',
  cardBorder: '#E8E8E8',
  inputBorder: '#8A8A8A',
  mainGradient: ['#E01A66', '#C44832'],
  link: '#C2185B',
  decoration: ['#FD2B7B', '#FF7158'],
  destructive: '#D93049',
  ownBubble: '#2A2A2A',
  scrim: 'rgba(59, 59, 59, 0.45)',
};

export const tones = {
  brand: { text: '#C2185B', tint: '#FFF0F5' },
  accent: { text: '#C44832', tint: '#FFF5F2' },
  success: { text: '#075F42', tint: '#E6F7EF' },
  warning: { text: '#8A650D', tint: '#FFF8E6' },
  error: { text: '#831C2B', tint: '#FDE8EA' },
  neutral: { text: '#616161', tint: '#F3F3F3' },
};

/** A status has one colour everywhere. */
export const STATUS_TONES = {
  pending_review: 'warning',
  approved: 'success',
  rejected: 'error',
  open: 'brand',
  taken: 'success',
  withdrawn: 'neutral',
  assigned: 'brand',
  en_route_pickup: 'accent',
  loading: 'warning',
  in_transit: 'accent',
  delivered: 'success',
  cancelled: 'neutral',
};

/** The same for where a service's account stands. */
export const STANDING_TONES = {
  unopened: 'neutral',
  running: 'neutral',
  owed: 'warning',
  overdue: 'error',
  paid: 'success',
  overpaid: 'accent',
  nothing: 'neutral',
};
