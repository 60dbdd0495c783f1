import { suspensionSchema } from '@freight/domain/schemas/profile';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Form, TextField } from '../../components/Form';
import { Notice } from '../../components/Notice';
import { useConsole } from '../../hooks/useConsole';
import { useServerForm } from '../../hooks/useServerForm';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

function SuspensionDialog({ person, action, onChanged, onClose }) {
  const t = useTexts(texts);
  const { session, format } = useConsole();
  const [{ suspendedAt, suspensionNote }, setSeen] = useState(person);
  const url = `/ops/users/${person.id}`;

  async function save(values) {
    try {
      await session.send('POST', `${url}/suspend`, { ...values, seen: { suspensionNote } });
    } catch (error) {
      if (error.code === 'edit_clash') {
        setSeen(await session.get(url));
        onChanged();
      }
      throw error;
    }
  }

  const serverForm = useServerForm({
    schema: suspensionSchema,
    initialValues: { suspended: action === 'suspend', note: '' },
    draftName: `${action}.${person.id}`,
    save,
    onSaved() {
      onClose();
      onChanged();
    },
  });
  return (
    <Dialog title={t(`suspension.question.${action}`)} onClose={onClose}>
      <Form
        serverForm={serverForm}
        submitLabel={t(`suspension.action.${action}`)}
        submitKind={action === 'suspend' ? 'danger' : 'main'}
        onLeave={onClose}
      >
        {suspendedAt && (
          <Notice tone="warning">
            {t('suspendedSince', { time: format.dateTime(suspendedAt), note: suspensionNote })}
          </Notice>
        )}
        <p>{t(`suspension.help.${action}`)}</p>
        <TextField name="note" label={t('note')} hint={t('noteHint')} rows={3} />
      </Form>
    </Dialog>
  );
}

export function SuspensionButton({ person, onChanged }) {
  const t = useTexts(texts);
  // The action is fixed as the dialog opens, whatever a colleague does meanwhile.
  const [action, setAction] = useState(null);
  const next = person.suspendedAt ? 'lift' : 'suspend';
  return (
    <>
      <Button kind={next === 'suspend' ? 'danger' : undefined} onClick={() => setAction(next)}>
        {t(`suspension.action.${next}`)}
      </Button>
      {action && (
        <SuspensionDialog {...{ person, action, onChanged }} onClose={() => setAction(null)} />
      )}
    </>
  );
}
