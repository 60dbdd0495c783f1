import { useState } from 'react';
import useSWR from 'swr';
import { Loadable } from '../../components/Loadable';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { POLLED } from '../../hooks/useLiveUpdates';
import { useTexts } from '../../hooks/useTexts';
import { Actions, DIALOGS, Pending } from '../decisions/Decisions';
import { AccountCard } from '../money/AccountCard';
import { loadName } from '../offers/routeOf';
import { CustomerLinks } from '../proof/CustomerLinks';
import { ProofCard } from '../proof/ProofCard';
import { Arrival } from './arrival/Arrival';
import { Manifest } from './manifest/Manifest';
import { People, Photos, Terms } from './ServiceCards';
import { Standing } from './Standing';
import { texts } from './texts';
import { Timeline } from './Timeline';
import { Track } from './Track';
import { Receipt } from './waiting/Receipt';
import { Waiting } from './waiting/Waiting';

function Trip({ reload, ...shown }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const { service, row } = shown;
  const [deciding, setDeciding] = useState(null);
  const Decision = DIALOGS[deciding];

  return (
    <Page
      title={`${row.plate} · ${loadName(service.offer, format)}`}
      badge={<Standing row={row} />}
      back={{ href: '/trips', label: t('title') }}
      actions={<Actions {...shown} onDecide={setDeciding} />}
    >
      <Pending {...shown} onDecide={setDeciding} />
      {row.hasMockedPositions && <Notice tone="error">{t('mockedHelp')}</Notice>}
      {row.hasLateProof && !row.unsettledSince && (
        <Notice tone="warning">{t('lateProofHelp')}</Notice>
      )}
      <div className="columns">
        <div className="stack">
          <Track service={service} row={row} />
          <Waiting service={service} />
          <Photos service={service} />
          {service.status === 'delivered' && <ProofCard service={service} />}
          <AccountCard service={service} />
          <Manifest service={service} reload={reload} />
        </div>
        <div className="stack">
          <Receipt service={service} />
          <Arrival service={service} row={row} />
          <People service={service} row={row} />
          <CustomerLinks service={service} />
          <Timeline service={service} />
          <Terms service={service} />
        </div>
      </div>
      {Decision && <Decision {...shown} reload={reload} onClose={() => setDeciding(null)} />}
    </Page>
  );
}

async function fetchTrip(session, id) {
  const urls = [`/services/${id}`, `/ops/services/${id}`];
  const [service, row] = await Promise.all(urls.map((url) => session.get(url)));
  const isCancelled = service.status === 'cancelled';
  return {
    service,
    row,
    offer: isCancelled ? await session.get(`/ops/offers/${service.offerId}`) : null,
  };
}

export function TripPage({ id }) {
  const { session } = useConsole();
  const query = useSWR(`/ops/services/${id}`, () => fetchTrip(session, id), POLLED);
  // A bare `mutate()` gives the old data when an event's fetch overtakes its own.
  const reload = () => query.mutate(fetchTrip(session, id), { throwOnError: false });
  return <Loadable query={query}>{(shown) => <Trip {...shown} reload={reload} />}</Loadable>;
}
