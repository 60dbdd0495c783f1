import { deliveryForm } from '@freight/domain/schemas/settlement';
import { eventOf } from '@freight/domain/tripFlow';
import { Paperclip } from 'lucide-react';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FieldFrame, TextField } from '../../components/Form';
import { Notice } from '../../components/Notice';
import { Photo } from '../../components/Photo';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { DecisionDialog, lastStepOf } from './DecisionDialog';
import { texts } from './texts';
import { useAttachments } from './useAttachments';
import { useDecision } from './useDecision';

function Documents({ attachments }) {
  const t = useTexts(texts);
  const chooser = useRef(null);
  const { value: ids, onChange } = useController({ name: 'mediaIds' }).field;

  function handleChoice({ target }) {
    attachments.run([...target.files]);
    target.value = '';
  }

  return (
    <FieldFrame name="mediaIds" label={t('deliver.documents')}>
      {({ id }) => (
        <div className="stack">
          <input
            ref={chooser}
            id={id}
            type="file"
            accept="image/*"
            multiple
            hidden
            onChange={handleChoice}
          />
          {ids.length > 0 && (
            <div className="photos">
              {ids.map((mediaId) => (
                <Photo key={mediaId} mediaId={mediaId} title={t('deliver.document')}>
                  <Button onClick={() => onChange(ids.filter((other) => other !== mediaId))}>
                    {t('deliver.remove')}
                  </Button>
                </Photo>
              ))}
            </div>
          )}
          {attachments.problem && <Notice tone="error">{attachments.problem}</Notice>}
          <div>
            <Button
              icon={Paperclip}
              isBusy={attachments.isBusy}
              onClick={() => chooser.current.click()}
            >
              {t('deliver.attach')}
            </Button>
          </div>
        </div>
      )}
    </FieldFrame>
  );
}

export function DeliverDialog(props) {
  const t = useTexts(texts);
  const { region } = useConsole();
  const { service, onClose } = props;
  const tapped = eventOf(service, 'delivered');
  const attached = () => serverForm.form.getValues('mediaIds');
  const attachments = useAttachments((id) =>
    serverForm.form.setValue('mediaIds', [...attached(), id], { shouldDirty: true }),
  );
  const serverForm = useDecision(props, {
    action: 'deliver',
    schema: deliveryForm({ region, now: Date.now, lastStepAt: lastStepOf(service).at }).omit(
      tapped ? { occurredAt: true } : {},
    ),
    initialValues: { note: '', occurredAt: '', mediaIds: [] },
    async toBody(values) {
      await attachments.finish();
      return { occurredAt: tapped?.at, ...values, mediaIds: attached() };
    },
  });
  return (
    <DecisionDialog
      {...{ service, serverForm, onClose }}
      title={t('deliver.title', { plate: service.vehicle.plate })}
      submitLabel={t('deliver.action')}
    >
      <p>
        {t('deliver.warning')} {tapped && t('deliver.tapStands')}
      </p>
      {!tapped && <TextField name="occurredAt" type="datetime-local" label={t('deliver.time')} />}
      <Documents attachments={attachments} />
    </DecisionDialog>
  );
}
