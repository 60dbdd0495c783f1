import { isActive } from '@freight/domain/tripFlow';
import { useState } from 'react';
import useSWR from 'swr';
import { Link } from 'wouter';
import { Button } from '../../components/Button';
import { StatusChip } from '../../components/Chip';
import { Loadable } from '../../components/Loadable';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { POLLED } from '../../hooks/useLiveUpdates';
import { useTexts } from '../../hooks/useTexts';
import { routeOf } from '../offers/routeOf';
import { CancelDialog } from './CancelDialog';
import { People, Photos, Terms } from './ServiceCards';
import { texts } from './texts';
import { Timeline } from './Timeline';
import { Track } from './Track';

function Trip({ service, row, reload }) {
  const t = useTexts(texts);
  const [isCancelling, setCancelling] = useState(false);
  const actions = isActive(service.status) && (
    <>
      <Link href={`/offers/${service.offerId}`} className="button">
        {t('changeTerms')}
      </Link>
      <Button kind="danger" onClick={() => setCancelling(true)}>
        {t('cancel.action')}
      </Button>
    </>
  );

  function showCancelled() {
    setCancelling(false);
    reload();
  }

  return (
    <Page
      title={`${row.plate} · ${routeOf(service.offer)}`}
      badge={<StatusChip status={service.status} />}
      back={{ href: '/trips', label: t('title') }}
      actions={actions}
    >
      {row.hasMockedPositions && <Notice tone="error">{t('mockedHelp')}</Notice>}
      {row.hasLateProof && <Notice tone="warning">{t('lateProofHelp')}</Notice>}
      <div className="columns">
        <div className="stack">
          <Track service={service} row={row} />
          <Photos service={service} />
        </div>
        <div className="stack">
          <People service={service} row={row} />
          <Timeline service={service} />
          <Terms service={service} />
        </div>
      </div>
      {isCancelling && (
        <CancelDialog
          service={service}
          onCancelled={showCancelled}
          onClose={() => setCancelling(false)}
        />
      )}
    </Page>
  );
}

export function TripPage({ id }) {
  const { session } = useConsole();
  const query = useSWR(
    `/ops/services/${id}`,
    (url) => Promise.all([session.get(`/services/${id}`), session.get(url)]),
    POLLED,
  );
  return (
    <Loadable query={query}>
      {([service, row]) => <Trip service={service} row={row} reload={() => query.mutate()} />}
    </Loadable>
  );
}
