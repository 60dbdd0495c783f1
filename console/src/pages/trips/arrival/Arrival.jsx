import { describeArrival } from '@freight/domain/arrival/describe';
import { outcomeOf } from '@freight/domain/arrival/outcome';
import { stopFor } from '@freight/domain/stops';
import useSWR from 'swr';
import { Chip } from '../../../components/Chip';
import { Card, Facts } from '../../../components/Page';
import { TwoLines } from '../../../components/Table';
import { useConsole } from '../../../hooks/useConsole';
import { useNow } from '../../../hooks/useNow';
import { useTexts } from '../../../hooks/useTexts';
import { texts } from './texts';

/** A row's estimate, for a table. */
export function ArrivalCell({ row: { arrival, offer } }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  if (!arrival) return null;
  const { when, verdict, tone } = describeArrival(arrival, offer, format);
  return (
    <TwoLines detail={arrival.isThere ? when : `${t(`at.${arrival.stop}`)}: ${when}`}>
      <Chip tone={tone}>{verdict}</Chip>
    </TwoLines>
  );
}

function estimateFacts(estimate, offer, { t, format, now }) {
  const { when, verdict, tone, basis } = describeArrival(estimate, offer, format, now);
  const toGo = t('toGo', { distance: format.roughDistance(estimate.remainingKm) });
  return {
    [t(`at.${estimate.stop}`)]: (
      <TwoLines detail={estimate.isThere ? basis : `${toGo} · ${basis}`}>{when}</TwoLines>
    ),
    [t('due')]: (
      <div className="row">
        {format.dateTime(stopFor(offer, estimate.stop).dueBy)}
        <Chip tone={tone}>{verdict}</Chip>
      </div>
    ),
  };
}

function errorOf({ arrival: { errorMinutes, isInRange }, isForOtherPlace }, { t, format }) {
  if (errorMinutes === null) return isForOtherPlace ? t('otherPlace') : t('doubtful');
  const duration = format.duration(Math.abs(errorMinutes));
  return (
    <TwoLines detail={isInRange ? t('inRange') : t('outOfRange')}>
      {errorMinutes < 0 ? t('earlier', { duration }) : t('later', { duration })}
    </TwoLines>
  );
}

function outcomeFacts(outcome, { t, format }) {
  const { earliest, likeliest, latest, arrival } = outcome;
  return {
    [t('atDeparture')]: (
      <TwoLines detail={t('likeliest', { time: format.dateTime(likeliest) })}>
        {format.window(earliest, latest)}
      </TwoLines>
    ),
    [t('real')]: arrival && (
      <TwoLines detail={t(`source.${arrival.source}`)}>{format.dateTime(arrival.at)}</TwoLines>
    ),
    [t('error')]: arrival && errorOf(outcome, { t, format }),
  };
}

/** The estimate now, and the one made at the departure beside the real arrival. */
export function Arrival({ service, row }) {
  const t = useTexts(texts);
  const words = { t, format: useConsole().format, now: useNow() };
  const track = useSWR(`/services/${service.id}/track`).data;
  const outcome = track && outcomeOf(service, track.stops);
  if (!row.arrival && !outcome) return null;
  return (
    <Card title={t('title')}>
      <Facts
        facts={{
          ...(row.arrival && estimateFacts(row.arrival, service.offer, words)),
          ...(outcome && outcomeFacts(outcome, words)),
        }}
      />
    </Card>
  );
}
