/** The kinds of line in the agents' queue, most urgent first. */
const KINDS_BY_URGENCY = {
  now: ['off_road', 'silent', 'mocked', 'stopped', 'work_after_cancellation', 'unplaced'],
  soon: ['not_started', 'untaken', 'needs_times', 'late', 'unacknowledged', 'waiting'],
  today: ['limited', 'remarks', 'missed_change', 'waiting_pay', 'overdue'],
};

export const LINE_KINDS = Object.values(KINDS_BY_URGENCY).flat();

export const urgencyOf = (kind) =>
  Object.keys(KINDS_BY_URGENCY).find((urgency) => KINDS_BY_URGENCY[urgency].includes(kind));

export const QUEUE_SECTIONS = ['open', 'mine', 'snoozed', 'closed'];

export const LINE_ACTIONS = ['take', 'take_over', 'release', 'note', 'snooze', 'close', 'reopen'];
