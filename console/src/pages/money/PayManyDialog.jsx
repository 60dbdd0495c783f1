import { centsOf, nextPaymentOf } from '@freight/domain/money';
import { paymentsSchema } from '@freight/domain/schemas/money';
import { useState } from 'react';
import { v5 as derivedId } from 'uuid';
import { Dialog } from '../../components/Dialog';
import { Form, TextField } from '../../components/Form';
import { TwoLines } from '../../components/Table';
import { useConsole } from '../../hooks/useConsole';
import { useServerForm } from '../../hooks/useServerForm';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

/** One for each owner and currency, as a bank's transfers would be. */
function transfersOf(rows) {
  const transfers = new Map();
  for (const row of rows) {
    const key = `${row.owner.id} ${row.currency}`;
    const { cents = 0, numbers = [] } = transfers.get(key) ?? {};
    transfers.set(key, {
      ...{ key, owner: row.owner, currency: row.currency },
      cents: cents + centsOf(nextPaymentOf(row)),
      numbers: [...numbers, `#${row.service.number}`],
    });
  }
  return [...transfers.values()];
}

/** Pays each of the `chosen` rows in full, as they were shown. `reload` gives the list anew. */
export function PayManyDialog({ chosen, reload, onSaved, onClose }) {
  const t = useTexts(texts);
  const { session, format } = useConsole();
  const [rows, setRows] = useState(chosen);

  async function save({ note }, { id }) {
    const payments = rows.map((row) => ({
      id: derivedId(`${row.id} ${row.version}`, id),
      serviceId: row.id,
      amount: nextPaymentOf(row),
      version: row.version,
    }));
    try {
      await session.send('POST', '/ops/payments', { note, payments });
    } catch (error) {
      const list = error.code === 'account_changed' && (await reload());
      if (list) setRows(list.items.filter((item) => rows.some((row) => row.id === item.id)));
      throw error;
    }
  }
  const serverForm = useServerForm({
    schema: paymentsSchema.pick({ note: true }),
    initialValues: { note: '' },
    draftName: 'payments',
    save,
    onSaved,
  });

  const title = t('payMany', { count: rows.length });
  return (
    <Dialog title={title} onClose={onClose}>
      <Form
        serverForm={serverForm}
        submitLabel={title}
        isReadOnly={rows.length === 0}
        onLeave={onClose}
      >
        {rows.length === 0 && <p>{t('allPaidMeanwhile')}</p>}
        <table className="statement" aria-label={t('title')}>
          <tbody>
            {transfersOf(rows).map(({ key, owner, numbers, cents, currency }) => (
              <tr key={key}>
                <td>
                  <TwoLines detail={numbers.join(', ')}>{owner.fullName ?? t('deleted')}</TwoLines>
                </td>
                <td className="right">
                  <strong>{format.money(cents / 100, currency)}</strong>
                </td>
              </tr>
            ))}
          </tbody>
        </table>
        <TextField name="note" label={t('reference')} hint={t('referenceHint')} />
        <p className="muted small">{t('payHelp')}</p>
      </Form>
    </Dialog>
  );
}
