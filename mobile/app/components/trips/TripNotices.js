import { describeChange } from '@freight/domain/terms/describe';
import { isActive } from '@freight/domain/tripFlow';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Eye from 'lucide-react-native/icons/eye';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { t } from '../../content';
import { currentFormat, formatAge } from '../../content/format';
import { hasStuckPhoto } from '../../services/features/trips/progress';
import { Notice } from '../feedback';
import { cancellationReason, cancellationTitle } from './Timeline';

export const lastHeardLine = ({ driverLastHeardAt }, now) =>
  driverLastHeardAt
    ? t('trips.lastHeard', { age: formatAge(driverLastHeardAt, now) })
    : t('trips.neverHeard');

/** Says plainly whether what the driver saved has reached the server. */
export function ProofNotice({ trip, online }) {
  if (hasStuckPhoto(trip)) {
    return (
      <Notice
        tone="error"
        icon={CircleAlert}
        title={t('trips.proof.stuck')}
        message={t('trips.proof.stuckHelp')}
      />
    );
  }
  if (trip.unsent > 0) {
    const help = online ? 'trips.proof.sendingHelp' : 'trips.proof.waitingHelp';
    return (
      <Notice
        tone="warning"
        icon={Clock}
        title={t('trips.proof.waiting', { count: trip.unsent })}
        message={t(trip.isStuck ? 'problems.stuck.tripHelp' : help)}
      />
    );
  }
  if (trip.status !== 'delivered') return null;
  return (
    <Notice
      tone="success"
      icon={CloudCheck}
      title={t('trips.proof.received')}
      message={t('trips.proof.receivedHelp')}
    />
  );
}

/** What happened to the trip that its viewer did not do. */
export function TripNotices({ trip, isDriver, now }) {
  if (trip.status === 'cancelled') {
    return <Notice icon={Ban} title={cancellationTitle(trip)} message={cancellationReason(trip)} />;
  }
  if (!isActive(trip.status)) return null;
  const change = trip.changes.at(-1);
  // Once the driver has taken another step, the timeline is enough.
  const isNews = change && Date.parse(change.occurredAt) >= Date.parse(trip.statusChangedAt);
  return (
    <>
      {isNews && (
        <Notice
          tone="warning"
          icon={PencilLine}
          title={t('offers.termsChanged')}
          message={describeChange(trip, change, currentFormat()).join('\n')}
        />
      )}
      {!isDriver && (
        <Notice
          icon={Eye}
          title={t('trips.watching', { name: trip.driverName })}
          message={lastHeardLine(trip, now)}
        />
      )}
    </>
  );
}
