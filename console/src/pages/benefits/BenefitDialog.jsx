import { benefitSchema } from '@freight/domain/schemas/benefit';
import { BENEFIT_CATEGORIES } from '@freight/domain/vocabulary';
import { Dialog } from '../../components/Dialog';
import { Form, SelectField, TextField } from '../../components/Form';
import { useConsole } from '../../hooks/useConsole';
import { useServerForm } from '../../hooks/useServerForm';

/** Edits `benefit`, or adds one when it has no id. */
export function BenefitDialog({ benefit, onSaved, onClose }) {
  const { session, region } = useConsole();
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
    <Dialog title={benefit.id ? 'Edit benefit' : 'New benefit'} onClose={onClose}>
      <Form serverForm={serverForm} submitLabel="Save" onLeave={onClose}>
        <div className="fields">
          <TextField name="partnerName" label="Partner" />
          <SelectField name="category" label="Category" options={BENEFIT_CATEGORIES} />
        </div>
        <TextField name="discountText" label="Discount" hint="As drivers will read it." />
        <div className="fields">
          <TextField name="code" label="Code" />
          <TextField name="validUntil" label="Valid until" type="date" />
        </div>
        <TextField name="instructions" label="Instructions" rows={3} />
      </Form>
    </Dialog>
  );
}
