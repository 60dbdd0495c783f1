import { benefitSchema } from '@freight/domain/schemas/benefit';
import { BENEFIT_CATEGORIES } from '@freight/domain/vocabulary';
import { Dialog } from '../../components/Dialog';
import { Form, SelectField, TextField } from '../../components/Form';
import { useConsole } from '../../hooks/useConsole';
import { useServerForm } from '../../hooks/useServerForm';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

/** Edits `benefit`, or adds one when it has no id. */
export function BenefitDialog({ benefit, onSaved, onClose }) {
  const t = useTexts(texts);
  const { session, region, format } = useConsole();
  const schema = benefitSchema({ region, now: Date.now });
  const serverForm = useServerForm({
    schema,
    initialValues: Object.fromEntries(
      Object.keys(schema.shape).map((name) => [name, benefit[name] ?? '']),
    ),
    draftName: `benefit.${benefit.id ?? 'new'}`,
    save: (values, { id }) => session.send('PUT', `/ops/benefits/${benefit.id ?? id}`, values),
    onSaved,
  });

  return (
    <Dialog title={benefit.id ? t('editBenefit') : t('newBenefit')} onClose={onClose}>
      <Form serverForm={serverForm} submitLabel={t('save')} onLeave={onClose}>
        <div className="fields">
          <TextField name="partnerName" label={t('partner')} />
          <SelectField
            name="category"
            label={t('category')}
            options={BENEFIT_CATEGORIES}
            nameOf={(category) => format.label('benefitCategory', category)}
          />
        </div>
        <TextField name="discountText" label={t('discount')} hint={t('discountHint')} />
        <div className="fields">
          <TextField name="code" label={t('code')} />
          <TextField name="validUntil" label={t('validUntil')} type="date" />
        </div>
        <TextField name="instructions" label={t('instructions')} rows={3} />
      </Form>
    </Dialog>
  );
}
