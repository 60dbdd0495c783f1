import { reinstatementSchema } from '@freight/domain/schemas/unplaced';
import { useMemo } from 'react';
import { Dialog } from '../../components/Dialog';
import { Form, TextField } from '../../components/Form';
import { Facts } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { useServerForm } from '../../hooks/useServerForm';
import { useTexts } from '../../hooks/useTexts';
import { termFacts } from '../offers/termFacts';
import { texts } from './texts';

export function ReinstateDialog({ copy: { id, person, offer }, reinstate, onClose }) {
  const t = useTexts(texts);
  const { region, format } = useConsole();
  const serverForm = useServerForm({
    schema: useMemo(() => reinstatementSchema({ region }).pick({ shipperPhone: true }), [region]),
    initialValues: { shipperPhone: offer.shipperPhone ? format.phone(offer.shipperPhone) : '' },
    draftName: `reinstate.${id}`,
    save: (values) => reinstate({ ...values, userId: person.id }),
    onSaved: onClose,
  });
  return (
    <Dialog title={t('reinstateTitle')} onClose={onClose}>
      <Form serverForm={serverForm} submitLabel={t('reinstate')} onLeave={onClose}>
        <p>{t('reinstateHelp')}</p>
        <Facts facts={termFacts(offer, format, { except: ['shipperPhone'] })} />
        <TextField name="shipperPhone" type="tel" label={format.term('shipperPhone')} />
      </Form>
    </Dialog>
  );
}
