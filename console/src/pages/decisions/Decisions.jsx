import { isActive } from '@freight/domain/tripFlow';
import { Link } from 'wouter';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Card } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { CancelDialog } from './CancelDialog';
import { lastStepOf } from './DecisionDialog';
import { DeliverDialog } from './DeliverDialog';
import { KeepCancelledDialog, MissedEdits, TermsDialog } from './SettleDialogs';
import { texts } from './texts';

/** By the name that `onDecide` is given. */
export const DIALOGS = {
  cancel: CancelDialog,
  deliver: DeliverDialog,
  keep: KeepCancelledDialog,
  terms: TermsDialog,
};

/** What an agent can do to a service that is not waiting for them. */
export function Actions({ service, row, onDecide }) {
  const t = useTexts(texts);
  const deliver = <Button onClick={() => onDecide('deliver')}>{t('deliver.action')}</Button>;
  if (!isActive(service.status)) {
    return (
      service.status === 'cancelled' && !service.unsettledSince && !hasLostLoad(row) && deliver
    );
  }
  return (
    <>
      <Link href={`/offers/${service.offerId}`} className="button">
        {t('changeTerms')}
      </Link>
      {deliver}
      <Button kind="danger" onClick={() => onDecide('cancel')}>
        {t('cancel.action')}
      </Button>
    </>
  );
}

const hasLostLoad = ({ rival }) => Boolean(rival) && rival.status !== 'cancelled';

function Rival({ rival: { id, status, plate } }) {
  const t = useTexts(texts);
  const state = isActive(status) ? 'active' : status;
  return (
    <Notice
      tone="warning"
      action={
        <Link href={`/trips/${id}`} className="unbroken">
          {t('rival.open', { plate })}
        </Link>
      }
    >
      {t(`rival.${state}`, { plate })}
    </Notice>
  );
}

function WorkAfterCancellation({ service, row, onDecide }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const { status, at } = lastStepOf(service);
  return (
    <Card title={t('work.title')}>
      <p>
        {t('work.help', { step: format.label('status', status), time: format.dateTime(at) })}{' '}
        {!hasLostLoad(row) && t('work.offTheBoard')}
      </p>
      {row.rival && <Rival rival={row.rival} />}
      <div className="row">
        <Button kind="main" disabled={hasLostLoad(row)} onClick={() => onDecide('deliver')}>
          {t('deliver.action')}
        </Button>
        <Button onClick={() => onDecide('keep')}>{t('keep.action')}</Button>
      </div>
    </Card>
  );
}

/** What a service needs from an agent, if anything. Only a cancelled one has `offer`. */
export function Pending(props) {
  const t = useTexts(texts);
  const { service, row, offer, onDecide } = props;
  if (!service.unsettledSince) {
    if (row.rival?.status === 'cancelled') return <Rival rival={row.rival} />;
    const fix = (
      <Link href={`/offers/${service.offerId}`} className="unbroken">
        {t('setTimes')}
      </Link>
    );
    return (
      offer?.needsNewTimes && (
        <Notice tone="warning" action={fix}>
          {t('needsTimes')}
        </Notice>
      )
    );
  }
  if (service.status === 'cancelled') return <WorkAfterCancellation {...props} />;
  return (
    <Card title={t('terms.title')}>
      <p>{t('terms.help')}</p>
      <MissedEdits service={service} />
      <div className="row">
        <Button kind="main" onClick={() => onDecide('terms')}>
          {t('terms.action')}
        </Button>
      </div>
    </Card>
  );
}
