import { NEWS } from '@freight/domain/contract/names/news';

const OUTDATED = 'outdatedTrips';
const KINDS = [NEWS.serviceAssigned, NEWS.serviceChanged, NEWS.manifestAttached];

/** In the background no socket brings a new address or manifest, and the app may next open offline. */
export function fetchOnNews({ socket, lanes, pacing, needs }) {
  const outdated = () => pacing.get(OUTDATED) ?? [];

  const lane = lanes.open('roadside/trips', async () => {
    const [serviceId] = outdated();
    if (!serviceId) return false;
    await needs.trips.reloadTrip(serviceId);
    pacing.set(OUTDATED, outdated().slice(1));
    return true;
  });

  needs.notifier.onNews(({ kind, data }) => {
    if (!KINDS.includes(kind) || socket.isConnected()) return;
    pacing.set(OUTDATED, [...outdated(), data.serviceId]);
    lane.wake();
  });
}
