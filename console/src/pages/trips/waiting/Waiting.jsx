import { stopFor } from '@freight/domain/stops';
import { describeStay } from '@freight/domain/waiting/describe';
import { staysOf } from '@freight/domain/waiting/stays';
import { Check } from 'lucide-react';
import { useState } from 'react';
import useSWR from 'swr';
import { v4 as uuid } from 'uuid';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Loadable } from '../../../components/Loadable';
import { Notice } from '../../../components/Notice';
import { Card, Facts } from '../../../components/Page';
import { TwoLines } from '../../../components/Table';
import { useAction } from '../../../hooks/useAction';
import { useConsole } from '../../../hooks/useConsole';
import { POLLED } from '../../../hooks/useLiveUpdates';
import { useTexts } from '../../../hooks/useTexts';
import { PayDialog } from './PayDialog';
import { texts } from './texts';

function Decision({ decision: { amount, authorName, createdAt, note }, currency }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  return (
    <>
      <TwoLines detail={[format.dateTime(createdAt), authorName].filter(Boolean).join(' · ')}>
        {Number(amount) > 0
          ? t('approved', { pay: format.money(amount, currency) })
          : t('declined')}
      </TwoLines>
      {note && <p className="typed">{note}</p>}
    </>
  );
}

function StayFacts({ stay, offer }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const { waited, span, free, obstacle, track } = describeStay(stay, format);
  const money = (amount) => format.money(amount, offer.currency);
  const isByTown = stay.track.verdict === 'agrees' && !stopFor(offer, stay.stop).isExact;

  function pay() {
    if (stay.decision) return <Decision decision={stay.decision} currency={offer.currency} />;
    if (!stay.proposal)
      return obstacle && <TwoLines detail={obstacle}>{t('noneProposed')}</TwoLines>;
    const [duration, rate] = [format.duration(stay.overMinutes), money(offer.waitingRatePerHour)];
    return (
      <TwoLines detail={t('reckoning', { duration, rate })}>
        {t('proposed', { pay: money(stay.proposal) })}
      </TwoLines>
    );
  }

  return (
    <Facts
      facts={{
        [t('waited')]: <TwoLines detail={span}>{waited}</TwoLines>,
        [t('freeHours')]: free,
        [t('track')]: (
          <TwoLines detail={isByTown && t('onlyTown')}>
            <Chip tone={track.tone}>{track.text}</Chip>
          </TwoLines>
        ),
        [t('pay')]: pay(),
      }}
    />
  );
}

function Stay({ service, stay, reload }) {
  const t = useTexts(texts);
  const { session, format } = useConsole();
  const [isChanging, setIsChanging] = useState(false);
  const { stop, proposal, obstacle } = stay;
  const decide = (decision) =>
    session
      .send('POST', `/ops/services/${service.id}/waiting`, { stop, ...decision })
      .finally(reload);
  const approval = useAction(() => decide({ id: uuid(), amount: proposal }));
  const isOpen = !stay.isOngoing && !stay.decision && (proposal || obstacle);
  const facts = <StayFacts stay={stay} offer={service.offer} />;

  return (
    <Card title={describeStay(stay, format).title}>
      {facts}
      {approval.problem && <Notice tone="error">{approval.problem}</Notice>}
      {isOpen && (
        <div className="row">
          {proposal && (
            <Button icon={Check} isDecisive isBusy={approval.isBusy} onClick={approval.run}>
              {t('approve')}
            </Button>
          )}
          <Button onClick={() => setIsChanging(true)}>{proposal ? t('change') : t('set')}</Button>
        </div>
      )}
      {isChanging && (
        <PayDialog {...{ service, stay, decide }} onClose={() => setIsChanging(false)}>
          {facts}
        </PayDialog>
      )}
    </Card>
  );
}

/** A card for each stop that the truck has reached. */
export function Waiting({ service }) {
  const hasStays = staysOf(service).length > 0;
  const query = useSWR(hasStays ? `/services/${service.id}/waiting` : null, POLLED);
  if (!hasStays) return null;
  return (
    <Loadable query={query}>
      {({ stays }) =>
        stays.map((stay) => (
          <Stay key={stay.stop} service={service} stay={stay} reload={() => query.mutate()} />
        ))
      }
    </Loadable>
  );
}
