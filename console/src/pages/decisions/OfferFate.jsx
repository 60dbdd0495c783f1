import { OFFER_FATES, offerFateForm } from '@freight/domain/schemas/settlement';
import { termField } from '@freight/domain/terms/fields';
import { useWatch } from 'react-hook-form';
import { SelectField } from '../../components/Form';
import { Notice } from '../../components/Notice';
import { useConsole } from '../../hooks/useConsole';
import { useNow } from '../../hooks/useNow';
import { useTexts } from '../../hooks/useTexts';
import { TermField } from '../offers/TermField';
import { texts } from './texts';

const TIMES = ['pickupFrom', 'pickupTo', 'deliveryBy'];

/** The part of a `useDecision` that `OfferFate` fills in. */
export const askingOfferFate = (region, more) => ({
  schema: offerFateForm({ region }),
  initialValues: { note: '', fate: '' },
  toBody: ({ fate, ...values }) => ({ ...values, ...more, reopen: fate === 'reopen' }),
});

export function OfferFate({ offer, rival, isLoaded }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const hasPassed = Date.parse(offer.pickupTo) < useNow();
  const reopens = useWatch({ name: 'fate' }) === 'reopen';
  return (
    <>
      <SelectField
        name="fate"
        label={t('fate.label')}
        options={OFFER_FATES}
        nameOf={(fate) =>
          hasPassed && fate === 'reopen' ? t('fate.withNewTimes') : t(`fate.${fate}`)
        }
      />
      {reopens && rival && (
        <Notice tone="warning">{t('fate.claimed', { plate: rival.plate })}</Notice>
      )}
      {reopens && isLoaded && <Notice tone="warning">{t('fate.loaded')}</Notice>}
      {reopens && hasPassed && (
        <>
          <p>{t('fate.passed', { time: format.dateTime(offer.pickupTo) })}</p>
          <div className="fields times">
            {TIMES.map((name) => (
              <TermField key={name} term={termField(name)} />
            ))}
          </div>
        </>
      )}
    </>
  );
}
