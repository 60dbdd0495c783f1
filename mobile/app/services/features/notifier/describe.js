import { NEWS } from '@freight/domain/contract/names/news';

import { formatMoney, formatWeight } from '../../../content/format.js';
import { t } from '../../../content/index.js';
import { loadName } from '../../../content/terms.js';

const review = ({ id, plate, status, rejectReason }, kind) => ({
  key: `review:${id}`,
  title: t(`notifications.${kind}.${status}`, { plate }),
  body: rejectReason ?? t('notifications.readyForOffers'),
  target: { screen: 'Vehicles' },
});

const fleetNews = ({ id, plate }, topic, key) => ({
  key: `${key}:${id}`,
  title: t(`notifications.${topic}.title`, { plate }),
  body: t(`notifications.${topic}.body`),
  target: { screen: 'Vehicles' },
});

const tripNews = (data, kind) => ({
  key: `service:${data.serviceId}`,
  title: t(`notifications.${kind}`),
  body: loadName(data),
  target: { screen: 'TripDetail', params: { serviceId: data.serviceId } },
});

// Offers are announced by body type, so the words must not promise that they fit.
function newOffers(data) {
  const { count, fitCount, offerId } = data;
  const fit = { 0: 'noneFits', [count]: 'allFit' }[fitCount] ?? 'someFit';
  const weight = fitCount === 0 && formatWeight(data.weightKg);
  const facts = [loadName(data), weight, formatMoney(data.payAmount, data.currency)];
  return {
    key: 'offers',
    title: t(`notifications.newOffers.${fit}`, { count, fitCount }),
    body: t('notifications.latestOffer', { count, offer: facts.filter(Boolean).join(' · ') }),
    target: count === 1 ? { screen: 'OfferDetail', params: { offerId } } : { screen: 'Offers' },
    data,
  };
}

const DESCRIBERS = {
  [NEWS.vehicleReviewed]: review,
  [NEWS.trailerReviewed]: review,
  [NEWS.vehicleInReview]: (data) => fleetNews(data, 'inReview', 'review'),
  [NEWS.driverChanged]: (data) => fleetNews(data, `driver.${data.change}`, 'driver'),
  [NEWS.suspensionChanged]: ({ suspended, note }) => ({
    key: 'suspension',
    title: t(suspended ? 'account.suspended' : 'notifications.suspensionLifted'),
    body: note ?? t('notifications.mayAcceptAgain'),
    target: { screen: 'Account' },
  }),
  [NEWS.manifestAttached]: tripNews,
  [NEWS.serviceAssigned]: tripNews,
  [NEWS.serviceChanged]: tripNews,
  [NEWS.serviceCancelled]: tripNews,
  [NEWS.workAfterCancellation]: tripNews,
  [NEWS.serviceSettled]: (data, kind) => ({
    ...tripNews(data, kind),
    body: `${loadName(data)} · ${t(`labels.outcome.${data.outcome}`)}`,
  }),
  [NEWS.accountEntry]: ({ serviceId, entryKind, amount, currency, ...places }) => ({
    // A payment must not take the place of the deduction that came just before it.
    key: `account:${serviceId}:${entryKind}`,
    title: t(`money.news.${entryKind}`, {
      amount: formatMoney(amount, currency),
      defaultValue: t('money.news.unknown'),
    }),
    body: loadName(places),
    target: { screen: 'ServiceAccount', params: { serviceId } },
  }),
  [NEWS.supportReply]: ({ senderName: name, text }) => ({
    key: 'chat',
    title: name ? t('notifications.agentReply', { name }) : t('notifications.supportReply'),
    body: text ?? t('notifications.photo'),
    target: { screen: 'Chat' },
  }),
  [NEWS.newOffers]: newOffers,
};

/**
 * The feed's items as `{key, kind, title, body, target}`, only the latest about each thing.
 * A kind that this version does not know is left out.
 */
export function describeNews(items) {
  const described = items
    .filter(({ kind }) => Object.hasOwn(DESCRIBERS, kind))
    .map(({ kind, data }) => ({ kind, ...DESCRIBERS[kind](data, kind) }));
  return [...new Map(described.map((notification) => [notification.key, notification])).values()];
}

/**
 * The key of the notification that a screen makes needless, by showing the same news. Vehicles has
 * none: there a review changes only a chip, which is easy to miss.
 */
export function topicOf({ screen, params }) {
  if (screen === 'TripDetail') return `service:${params.serviceId}`;
  if (screen === 'ServiceAccount') return `account:${params.serviceId}`;
  return { Chat: 'chat', Offers: 'offers' }[screen];
}
