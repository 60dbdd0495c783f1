import { ENTRIES } from '@freight/domain/contract/names/entries';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/base';
import { Dialog } from '../../components/feedback';
import { t } from '../../content';
import { loadName } from '../../content/terms';
import { noting } from '../../device/errorLog';
import { useCommands } from '../../hooks/useCore';
import { followsSteps } from '../../services/features/trips/entryTypes';
import {
  selectAcceptOutcomes,
  selectCancelledMeanwhile,
  selectTripRefusals,
  selectTripsById,
} from '../../services/features/trips/selectors';

const stepName = ({ payload: { kind, status = 'cancelled' } }) =>
  t(kind ? `waiting.marks.${kind}` : `trips.steps.${status}`);
const tripLink = (serviceId) => ({
  title: t('offers.openService'),
  to: ['TripDetail', { serviceId }],
});

function refusalTitle(entry) {
  if (followsSteps(entry)) return t('trips.refused.move', { step: stepName(entry) });
  if (entry.type === ENTRIES.addPhoto) return t('trips.refused.photo');
  return t(entry.type === ENTRIES.removePhoto ? 'trips.refused.removal' : 'trips.refused.other');
}

function refusalNews(entry, trip, commands) {
  const steps = entry.setAside.map(stepName).join(', ');
  const lines = [
    trip && t('chat.about', { route: loadName(trip.offer) }),
    entry.refusal.message,
    steps && t('trips.refused.setAside', { steps }),
  ];
  return {
    key: entry.id,
    look: { icon: CircleAlert, tone: 'error' },
    title: refusalTitle(entry),
    message: lines.filter(Boolean).join('\n\n'),
    link: trip && tripLink(trip.id),
    // A photo is proof, so it stays, marked on its service, until it is retaken or removed there.
    dismiss: entry.type === ENTRIES.addPhoto ? null : () => commands.dismissRefusal(entry.id),
  };
}

const cancellationNews = (trip, commands) => ({
  key: `${trip.id} cancelled`,
  look: { icon: Ban, tone: 'warning' },
  title: t('messages.service_cancelled'),
  message: `${t('chat.about', { route: loadName(trip.offer) })}\n\n${t('settling.keptAnyway')}`,
  link: tripLink(trip.id),
  dismiss: () => commands.dismissCancellation(trip.id),
});

function acceptNews({ offerId, serviceId, outcome }, commands) {
  const particulars = {
    unknown: { look: { icon: CloudOff, tone: 'warning' } },
    accepted: { look: { icon: CircleCheck, tone: 'success' }, link: tripLink(serviceId) },
    not_accepted: {
      look: { icon: CircleAlert, tone: 'error' },
      link: { title: t('offers.openOffer'), to: ['OfferDetail', { offerId }] },
    },
  };
  return {
    key: `${serviceId} ${outcome}`,
    ...particulars[outcome],
    ...t(`offers.outcomes.${outcome}`),
    dismiss: () => commands.dismissAcceptOutcome(offerId),
  };
}

/** Tells of refused or late steps, and of accepts whose reply was lost, on any screen. */
export function TripNews() {
  const navigation = useNavigation();
  const commands = useCommands().trips;
  const trips = useSelector(selectTripsById);
  const [told, setTold] = useState([]);
  const [leaving, setLeaving] = useState(null);
  const next = [
    ...useSelector(selectAcceptOutcomes).map((outcome) => acceptNews(outcome, commands)),
    ...useSelector(selectCancelledMeanwhile).map((trip) => cancellationNews(trip, commands)),
    ...useSelector(selectTripRefusals).map((entry) =>
      refusalNews(entry, trips[entry.subject], commands),
    ),
  ].find(({ key }) => !told.includes(key));
  const news = leaving ?? next;
  if (!news) return null;

  function close(link) {
    if (leaving) return;
    setLeaving(news);
    setTold((keys) => [...keys, news.key]);
    // What could not be dismissed on disk stays quiet until the next start.
    news
      .dismiss?.()
      .then(
        () => setTold((keys) => keys.filter((key) => key !== news.key)),
        noting('trips/dismiss'),
      );
    if (link) navigation.navigate(...link.to);
  }

  const { look, title, message, link } = news;
  return (
    <Dialog
      visible={!leaving}
      {...look}
      title={title}
      message={message}
      onClose={() => close()}
      onHidden={() => setLeaving(null)}
    >
      {link && <Button title={link.title} onPress={() => close(link)} />}
      <Button
        title={t('common.ok')}
        variant={link ? 'secondary' : 'main'}
        onPress={() => close()}
      />
    </Dialog>
  );
}
