import { LINE_FORMS } from '@freight/domain/schemas/queue';
import { Dialog } from '../../components/Dialog';
import { Form, SelectField, TextField } from '../../components/Form';
import { useConsole } from '../../hooks/useConsole';
import { useServerForm } from '../../hooks/useServerForm';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

const SNOOZE_MINUTES = [0.5, 1, 2, 4, 12, 24, 72].map((hours) => hours * 60);

/** The form of a note, a snooze or a closing. */
export function LineDialog({ line, action, send, onClose }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const serverForm = useServerForm({
    schema: LINE_FORMS[action],
    initialValues: { note: '', ...(action === 'snooze' && { minutes: '60' }) },
    draftName: `queue.${line.id}.${action}`,
    save: (values, { id }) =>
      send(line, { ...values, id, action, about: { kind: line.kind, subjectId: line.subjectId } }),
    onSaved: onClose,
  });
  const subject = line.plate ?? (line.load ? format.load(line.load) : line.person?.fullName);

  return (
    <Dialog
      title={[t(`kinds.${line.kind}`), subject].filter(Boolean).join(' · ')}
      onClose={onClose}
    >
      <Form serverForm={serverForm} submitLabel={t(`actions.${action}`)} onLeave={onClose}>
        <p className="muted">{t(`help.${action}`)}</p>
        {action === 'snooze' && (
          <SelectField
            name="minutes"
            label={t('length')}
            blank={null}
            options={SNOOZE_MINUTES}
            nameOf={format.duration}
          />
        )}
        <TextField name="note" label={action === 'note' ? t('note') : t('optionalNote')} rows={3} />
      </Form>
    </Dialog>
  );
}
