import { useState } from 'react';
import { Link } from 'wouter';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/Confirm';
import { Notice } from '../../components/Notice';
import { Card, Facts } from '../../components/Page';
import { Paged } from '../../components/Paged';
import { Photo } from '../../components/Photo';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { loadName } from '../offers/routeOf';
import { termFacts } from '../offers/termFacts';
import { Person } from './LimitHits';
import { ReinstateDialog } from './ReinstateDialog';
import { texts } from './texts';
import { useAlertList } from './useAlertList';

const CASES_PER_PAGE = 10;
const { entries: ENTRY_NAMES } = texts;

function describeEntry({ type, facts: { status, kind, reason, text, note } }, t, format) {
  const name = type.replace('.', '_');
  const details = [
    status && format.label('status', status),
    kind && format.label('photoKind', kind),
    reason && format.label('cancelReason', reason),
    text ?? note,
  ];
  return [name in ENTRY_NAMES ? t(`entries.${name}`) : type, ...details]
    .filter(Boolean)
    .join(' · ');
}

function Entries({ entries, showsReasons }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const keyOf = (entry) => entry.person.id + entry.id;
  return (
    <>
      <ul className="reports">
        {entries.map((entry) => (
          <li key={keyOf(entry)}>
            <span className="muted">{format.dateTime(entry.madeAt)}</span>{' '}
            {describeEntry(entry, t, format)}
            {showsReasons && <div className="muted small">{entry.reason}</div>}
          </li>
        ))}
      </ul>
      <div className="photos">
        {entries.flatMap((entry) =>
          entry.mediaIds.map((id) => (
            <Photo key={keyOf(entry) + id} mediaId={id} title={describeEntry(entry, t, format)}>
              {describeEntry(entry, t, format)}
            </Photo>
          )),
        )}
      </div>
    </>
  );
}

function Copy({ copy, reinstate }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const [isAsking, setAsking] = useState(false);
  const { offer } = copy;
  return (
    <>
      <Notice
        tone="warning"
        action={reinstate && <Button onClick={() => setAsking(true)}>{t('reinstate')}</Button>}
      >
        {copy.reason}
      </Notice>
      <Facts
        facts={{
          [t('phoneOf')]: <Person person={copy.person} />,
          [t('plate')]: copy.plate,
          [t('accepted')]: format.dateTime(copy.madeAt),
          [t('lastConfirmed')]: format.label('status', copy.status),
          [format.term('payAmount')]: format.money(offer.payAmount, offer.currency),
        }}
      />
      <details>
        <summary>{t('terms')}</summary>
        <Facts facts={termFacts(offer, format)} />
      </details>
      {isAsking && <ReinstateDialog {...{ copy, reinstate }} onClose={() => setAsking(false)} />}
    </>
  );
}

function Case({ unplaced, act }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const { id, copies, entries, hasService, lastReceivedAt } = unplaced;
  const reinstate = hasService ? null : (body) => act(unplaced, 'reinstate', body);
  return (
    <Card title={copies[0] ? loadName(copies[0].offer, format) : t('otherWork')}>
      {copies.map((copy) => (
        <Copy key={copy.person.id} {...{ copy, reinstate }} />
      ))}
      {copies.length === 0 && (
        <Facts facts={{ [t('phoneOf')]: <Person person={entries[0].person} /> }} />
      )}
      {entries.length > 0 && (
        <Entries entries={entries} showsReasons={hasService || copies.length === 0} />
      )}
      <div className="row end">
        {hasService && <Link href={`/trips/${id}`}>{t('openService')}</Link>}
        <ConfirmButton
          label={t('close')}
          title={t('closeTitle')}
          confirmLabel={t('close')}
          action={() => act(unplaced, 'close', { lastReceivedAt })}
        >
          {hasService || copies.length === 0 ? t('closeHelp') : t('closeLostHelp')}
        </ConfirmButton>
      </div>
    </Card>
  );
}

/** Nothing at all, unless a restore has left something. */
export function UnplacedCases() {
  const t = useTexts(texts);
  const { list, act } = useAlertList('/ops/unplaced', CASES_PER_PAGE);
  return (
    <Paged list={list} empty={null}>
      {(cases) => (
        <>
          <h2>{t('afterRestore')}</h2>
          <p className="muted">{t('afterRestoreHelp')}</p>
          {cases.map((unplaced) => (
            <Case key={unplaced.id} {...{ unplaced, act }} />
          ))}
        </>
      )}
    </Paged>
  );
}
