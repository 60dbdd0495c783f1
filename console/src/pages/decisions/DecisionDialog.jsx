import { Dialog } from '../../components/Dialog';
import { Form, TextField } from '../../components/Form';
import { Facts } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { loadName } from '../offers/routeOf';
import { texts } from './texts';

export const lastStepOf = ({ events }) => events.findLast(({ status }) => status !== 'cancelled');

/** What every decision has: the service as it stands, and a note for its people. */
export function DecisionDialog({ title, service, onClose, children, ...form }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const { offer, driverLastHeardAt } = service;
  const step = lastStepOf(service);
  return (
    <Dialog title={title} onClose={onClose}>
      <Form {...form} onLeave={onClose}>
        <Facts
          facts={{
            [t('load')]:
              `${loadName(offer, format)} · ${format.money(offer.payAmount, offer.currency)}`,
            [t('lastStep')]: `${format.label('status', step.status)} · ${format.dateTime(step.at)}`,
            [t('lastHeard')]: driverLastHeardAt && format.dateTime(driverLastHeardAt),
          }}
        />
        {children}
        <TextField name="note" label={t('reason')} hint={t('reasonHint')} rows={2} />
      </Form>
    </Dialog>
  );
}
