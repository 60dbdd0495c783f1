import { editableIn } from '@freight/domain/edits/editable';
import { benefitSchema } from '@freight/domain/schemas/benefit';
import { BENEFIT_CATEGORIES } from '@freight/domain/vocabulary';
import { useState } from 'react';
import { Clash } from '../../components/Clash';
import { Dialog } from '../../components/Dialog';
import { Form, SelectField, TextField } from '../../components/Form';
import { useConsole } from '../../hooks/useConsole';
import { useServerForm } from '../../hooks/useServerForm';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

const valuesOf = (fields) =>
  Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, value ?? '']));

const fieldsFor = (t, format) =>
  [
    ['partnerName', t('partner')],
    ['category', t('category'), (category) => format.label('benefitCategory', category)],
    ['discountText', t('discount')],
    ['code', t('code')],
    ['validUntil', t('validUntil'), format.date],
    ['instructions', t('instructions')],
  ].map(([name, label, show = String]) => ({
    name,
    label,
    spell: (benefit) => show(benefit[name]),
  }));

/** Edits `benefit`, or adds one when it has no id. */
export function BenefitDialog({ benefit, onSaved, onClose }) {
  const t = useTexts(texts);
  const { session, region, format } = useConsole();
  const [latest, setLatest] = useState(benefit);
  const serverForm = useServerForm({
    schema: benefitSchema({ region, now: Date.now }),
    edits: {
      record: editableIn('benefit', latest),
      valuesOf,
      reload: () => session.get(`/ops/benefits/${benefit.id}`).then(setLatest),
    },
    draftName: `benefit.${benefit.id ?? 'new'}`,
    save: (values, { id, seen }) =>
      session.send('PUT', `/ops/benefits/${benefit.id ?? id}`, {
        ...values,
        seen: benefit.id && seen,
      }),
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
        <Clash serverForm={serverForm} fields={fieldsFor(t, format)} />
      </Form>
    </Dialog>
  );
}
