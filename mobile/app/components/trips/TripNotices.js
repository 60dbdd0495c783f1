import { isActive } from '@freight/domain/tripFlow';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Eye from 'lucide-react-native/icons/eye';
import Headset from 'lucide-react-native/icons/headset';
import { t } from '../../content';
import { formatAge } from '../../content/format';
import { hasStuckPhoto } from '../../services/features/trips/progress';
import { Notice } from '../feedback';
import { cancellationReason, cancellationTitle, signedNote } from './Timeline';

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
  if (trip.status !== 'delivered' || trip.deliveredBy === 'operations') return null;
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
  const { status, unsettledSince, settlements = [] } = trip;
  const decided = settlements.filter(
    (settlement) =>
      settlement.outcome === 'delivered' || (!unsettledSince && settlement === settlements.at(-1)),
  );
  return (
    <>
      {status === 'cancelled' && (
        <Notice icon={Ban} title={cancellationTitle(trip)} message={cancellationReason(trip)} />
      )}
      {decided.map((settlement) => (
        <Notice
          key={settlement.id}
          icon={Headset}
          title={t(`labels.outcome.${settlement.outcome}`)}
          message={signedNote(settlement)}
        />
      ))}
      {Boolean(unsettledSince) && (
        <Notice tone="warning" icon={Headset} {...t(`settling.unsettled.${status}`)} />
      )}
      {isActive(status) && !isDriver && (
        <Notice
          icon={Eye}
          title={t('trips.watching', { name: trip.driverName })}
          message={lastHeardLine(trip, now)}
        />
      )}
    </>
  );
}
