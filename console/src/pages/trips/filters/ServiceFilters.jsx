import { pick } from '@freight/domain/edits/merge';
import {
  FILTERED_DATES,
  SERVICE_FILTERS,
  serviceFiltersSchema,
} from '@freight/domain/schemas/serviceFilters';
import { isActive } from '@freight/domain/tripFlow';
import { TRIP_STATUSES } from '@freight/domain/vocabulary';
import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { SelectField, TextField } from '../../../components/Form';
import { useConsole } from '../../../hooks/useConsole';
import { useTexts } from '../../../hooks/useTexts';
import { texts } from './texts';

export const NO_FILTERS = {
  ...Object.fromEntries(SERVICE_FILTERS.map((name) => [name, ''])),
  dateOf: 'pickup',
};

const resolver = zodResolver(serviceFiltersSchema(), undefined, { raw: true });

export function ServiceFilters({ filters, onApply }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const form = useForm({ resolver, values: pick(filters, Object.keys(NO_FILTERS)) });

  // Whoever asks for dates, or for an ended service, does not mean only the active ones.
  function apply(typed) {
    const looksBack = typed.from || typed.to || (typed.status && !isActive(typed.status));
    onApply({ ...typed, ...(looksBack && filters.section === 'active' && { section: 'all' }) });
  }

  function clear() {
    form.reset(NO_FILTERS);
    onApply(NO_FILTERS);
  }

  return (
    <FormProvider {...form}>
      <form className="card stack" aria-label={t('title')} onSubmit={form.handleSubmit(apply)}>
        <div className="fields service-filters">
          <TextField name="shipper" label={format.term('shipperName')} />
          <TextField name="origin" label={format.term('originCity')} />
          <TextField name="destination" label={format.term('destCity')} />
          <SelectField
            name="status"
            label={t('status')}
            blank={t('any')}
            options={TRIP_STATUSES}
            nameOf={(status) => format.label('status', status)}
          />
          <SelectField
            name="dateOf"
            label={t('dateOf')}
            blank={null}
            options={FILTERED_DATES}
            nameOf={(date) => t(`dates.${date}`)}
          />
          <TextField name="from" type="date" label={t('from')} />
          <TextField name="to" type="date" label={t('to')} />
        </div>
        <div className="row end">
          <Button onClick={clear}>{t('clear')}</Button>
          <Button type="submit" kind="main">
            {t('apply')}
          </Button>
        </div>
      </form>
    </FormProvider>
  );
}
