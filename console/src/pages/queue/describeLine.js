import { STOPS } from '@freight/domain/stops';
import { texts as alertTexts } from '../alerts/texts';

function detailKey({ kind, facts, load }, now) {
  if (kind === 'silent' && !facts.near) return 'neverSeen';
  if (kind === 'stopped' && !facts.near) return 'unlocated';
  return kind === 'untaken' && Date.parse(load.pickupTo) < now ? 'expired' : kind;
}

/** What is wrong, in a sentence. */
export function detailOf(line, { t, format, now }) {
  const { facts, load } = line;
  return t(`details.${detailKey(line, now)}`, {
    near: facts.near && format.whereabouts(facts.near),
    offRoad: facts.offRoadKm && format.distance(facts.offRoadKm),
    pickup: load && format.window(load.pickupFrom, load.pickupTo),
    stop: facts.stop && t(`stops.${facts.stop}`),
    due: facts.stop && format.dateTime(load[STOPS[facts.stop].dueBy]),
    expected: facts.expectedAt && format.dateTime(facts.expectedAt),
    limit: alertTexts.limits[facts.limit]?.[format.language],
    remarks: facts.remarks,
    balance: facts.balance && format.money(facts.balance, facts.currency),
  });
}

const onService = (label) => (line) => ({ label, href: `/trips/${line.serviceId}` });
const onOffer = (label) => (line) => ({ label, href: `/offers/${line.offerId}` });
const onAlerts = () => ({ label: 'alert', href: '/alerts' });
const byPhone = (line) =>
  line.person?.phone ? { label: 'call', phone: line.person.phone } : onService('service')(line);

const NEXT_ACTIONS = {
  mocked: onService('track'),
  work_after_cancellation: onService('settle'),
  missed_change: onService('settle'),
  waiting: onService('wait'),
  waiting_pay: onService('wait'),
  remarks: onService('delivery'),
  overdue: onService('pay'),
  untaken: onOffer('offer'),
  needs_times: onOffer('times'),
  unplaced: onAlerts,
  limited: onAlerts,
};

/** `{label}`, with a page's `href` or a `phone`. For trouble on the road, it is to call the driver. */
export const nextActionOf = (line) => (NEXT_ACTIONS[line.kind] ?? byPhone)(line);
