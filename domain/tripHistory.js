import { atOf } from './time/trueTime.js';
import { STATUS_OF_MARK } from './waiting/marks.js';

/**
 * What happened to a service, oldest first. A row has `at`, and an `event`, a `mark`, a `change`
 * or a `settlement`. The steps keep their order, each with its marks, and the rest fall among them by time.
 */
export function historyOf({ events, changes, settlements = [], marks = [] }, moreRows = []) {
  const rows = events.map((event) => ({ at: atOf(event), event }));
  const isStep = ({ event }) => event.status !== 'cancelled';
  const steps = rows.filter(isStep);
  const others = [
    ...rows.filter((row) => !isStep(row)),
    ...marks.map((mark) => ({ at: mark.at, mark })),
    ...settlements.map((settlement) => ({ at: settlement.occurredAt, settlement })),
    ...changes.map((change) => ({ at: change.occurredAt, change })),
    ...moreRows,
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));

  const stepBefore = ({ at, mark }) =>
    steps.find(({ event }) => event.status === STATUS_OF_MARK[mark?.kind]) ??
    steps.findLast((step) => Date.parse(step.at) <= Date.parse(at)) ??
    steps[0];
  return steps.flatMap((step) => [step, ...others.filter((row) => stepBefore(row) === step)]);
}
