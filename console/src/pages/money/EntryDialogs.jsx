import { LOWERING_KINDS, nextPaymentOf, RECORDED_KINDS } from '@freight/domain/money';
import { note, record } from '@freight/domain/schemas/fields';
import { entryForm } from '@freight/domain/schemas/money';
import { readAmount } from '@freight/domain/typedMoney';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Dialog } from '../../components/Dialog';
import { Form, SelectField, TextField } from '../../components/Form';
import { Notice } from '../../components/Notice';
import { Facts } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { useServerForm } from '../../hooks/useServerForm';
import { useTexts } from '../../hooks/useTexts';
import { loadName } from '../offers/routeOf';
import { texts } from './texts';

/** An amount, with how it was read and the balance that it leaves. */
function AmountField({ account }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const [kind, typed] = useWatch({ name: ['kind', 'amount'] });
  const money = (value) => format.money(value.toFixed(2), account.currency);
  const amount = kind ? Number(readAmount(typed, account)) : 0;
  const isLowering = LOWERING_KINDS.includes(kind);
  const balance = Number(account.balance) + (isLowering ? -amount : amount);
  return (
    <>
      <TextField
        name="amount"
        label={t('amount')}
        inputMode="decimal"
        hint={amount > 0 && t('leaves', { amount: money(amount), balance: money(balance) })}
      />
      {isLowering && amount > 0 && balance < 0 && (
        <Notice tone="warning">{t('overpays', { amount: money(-balance) })}</Notice>
      )}
    </>
  );
}

/**
 * A payment or another entry, which holds only for the account as it was when the form opened, so
 * that two agents cannot both pay it. If it has changed, the form shows it as it is now.
 */
export function EntryDialog({ account, isPayment, onSaved, onClose }) {
  const t = useTexts(texts);
  const { session, format } = useConsole();
  const [seen, setSeen] = useState(account);
  const { id: serviceId, currency, version, service } = seen;
  const suggested = isPayment && nextPaymentOf(seen);

  async function save(values, { id }) {
    try {
      await session.send('POST', `/ops/services/${serviceId}/account`, { id, version, ...values });
    } catch (error) {
      if (error.status === 409) setSeen(await session.get(`/services/${serviceId}/account`));
      throw error;
    }
  }
  const serverForm = useServerForm({
    schema: entryForm(currency),
    initialValues: {
      kind: isPayment ? 'payment' : '',
      amount: suggested ? format.number(suggested, 2) : '',
      note: '',
    },
    draftName: `${isPayment ? 'payment' : 'entry'}.${serviceId}`,
    save,
    onSaved,
  });

  const title = t(isPayment ? 'pay' : 'addEntry');
  return (
    <Dialog title={title} onClose={onClose}>
      <Form serverForm={serverForm} submitLabel={title} onLeave={onClose}>
        <Facts
          facts={{
            [t('service')]: `${service.plate} · ${loadName(service, format)}`,
            [t('balance')]: format.money(seen.balance, currency),
            [t('unpaidAdvance')]:
              seen.unpaidAdvance > 0 && format.money(seen.unpaidAdvance, currency),
          }}
        />
        {!isPayment && (
          <SelectField
            name="kind"
            label={t('kind')}
            options={RECORDED_KINDS.filter((kind) => kind !== 'payment')}
            nameOf={(kind) => format.label('entryKind', kind)}
          />
        )}
        <AmountField account={seen} />
        {isPayment ? (
          <>
            <TextField name="note" label={t('reference')} hint={t('referenceHint')} />
            <p className="muted small">{t('payHelp')}</p>
          </>
        ) : (
          <TextField name="note" label={t('note')} hint={t('noteHint')} rows={2} />
        )}
      </Form>
    </Dialog>
  );
}

const reversalForm = record({ note });

/** `line` is one of a statement's. */
export function ReversalDialog({ account, line, onSaved, onClose }) {
  const t = useTexts(texts);
  const { session } = useConsole();
  const serverForm = useServerForm({
    schema: reversalForm,
    initialValues: { note: '' },
    draftName: `reversal.${line.id}`,
    save: (values, { id }) =>
      session.send('POST', `/ops/services/${account.id}/account`, {
        ...values,
        id,
        kind: 'reversal',
        entryId: line.id,
      }),
    onSaved,
  });
  return (
    <Dialog title={t('reverseNamed', line)} onClose={onClose}>
      <Form
        serverForm={serverForm}
        submitLabel={t('reverse')}
        submitKind="danger"
        onLeave={onClose}
      >
        <p>{t('reverseHelp')}</p>
        <TextField name="note" label={t('note')} hint={t('noteHint')} rows={2} />
      </Form>
    </Dialog>
  );
}
