import { reversalRefusal } from '@freight/domain/money';
import { describeDue, statementOf } from '@freight/domain/text/statement';
import { Banknote, Plus } from 'lucide-react';
import { useState } from 'react';
import useSWR from 'swr';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/Confirm';
import { Loadable } from '../../components/Loadable';
import { Notice } from '../../components/Notice';
import { Card } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { POLLED } from '../../hooks/useLiveUpdates';
import { useTexts } from '../../hooks/useTexts';
import '../../styles/money.css';
import { EntryDialog, ReversalDialog } from './EntryDialogs';
import { StandingChip } from './StandingChip';
import { texts } from './texts';

function Line({ line, onReverse }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const { name, figure, note, createdAt, authorName, isReversed } = line;
  return (
    <tr>
      <td>
        <div>{name}</div>
        <div className="muted small">
          {[format.dateTime(createdAt), authorName, note].filter(Boolean).join(' · ')}
        </div>
      </td>
      <td className="right">
        {onReverse && (
          <Button kind="quiet" aria-label={t('reverseNamed', line)} onClick={onReverse}>
            {t('reverse')}
          </Button>
        )}
      </td>
      <td className="right">{isReversed ? <s className="muted">{figure}</s> : figure}</td>
    </tr>
  );
}

function Statement({ account, reload }) {
  const t = useTexts(texts);
  const { format, today } = useConsole();
  const [asking, setAsking] = useState(null);
  const { charges, payments } = statementOf(account, format);
  const money = (amount) => format.money(amount, account.currency);
  const Question = asking?.line ? ReversalDialog : EntryDialog;

  const rowOf = (line) => (
    <Line
      key={line.id}
      line={line}
      onReverse={reversalRefusal(line, account.entries) ? null : () => setAsking({ line })}
    />
  );
  const sumOf = (name, label) => (
    <tr className={`sum ${name}`}>
      <td colSpan={2}>{label}</td>
      <td className="right">{money(account[name])}</td>
    </tr>
  );
  function close() {
    setAsking(null);
    reload();
  }

  return (
    <>
      <div className="row">
        <StandingChip account={account} />
        <span>{describeDue(account, today, format)}</span>
      </div>
      {account.unpaidAdvance > 0 && (
        <Notice tone="neutral">
          {t('unpaidAdvance')}: {money(account.unpaidAdvance)}
        </Notice>
      )}
      {account.balance < 0 && <Notice tone="warning">{t('overpaidHelp')}</Notice>}
      <table className="statement" aria-label={t('account')}>
        <tbody>
          {charges.map(rowOf)}
          {sumOf('total', t('total'))}
          {payments.map(rowOf)}
          {payments.length > 0 && sumOf('paid', t('paid'))}
          {sumOf('balance', t('balance'))}
        </tbody>
      </table>
      <div className="row end">
        <Button icon={Plus} onClick={() => setAsking({ isPayment: false })}>
          {t('addEntry')}
        </Button>
        <Button icon={Banknote} onClick={() => setAsking({ isPayment: true })}>
          {t('pay')}
        </Button>
      </div>
      {asking && <Question {...asking} account={account} onSaved={close} onClose={close} />}
    </>
  );
}

function Unopened({ account, reload }) {
  const t = useTexts(texts);
  const { session } = useConsole();
  return (
    <>
      <p className="muted">{t('unopened')}</p>
      <div className="row end">
        <ConfirmButton
          label={t('open')}
          title={t('openQuestion')}
          confirmLabel={t('open')}
          action={() =>
            session.send('POST', `/ops/services/${account.id}/account/open`).then(reload)
          }
        >
          {t('openHelp')}
        </ConfirmButton>
      </div>
    </>
  );
}

export function AccountCard({ service }) {
  const t = useTexts(texts);
  const query = useSWR(`/services/${service.id}/account`, POLLED);
  const Contents = query.data?.isOpen ? Statement : Unopened;
  return (
    <Card title={t('account')}>
      <Loadable query={query}>
        {(account) => <Contents account={account} reload={() => query.mutate()} />}
      </Loadable>
    </Card>
  );
}
