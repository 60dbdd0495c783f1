import { spellTerm } from '@freight/domain/terms/describe';
import { TERM_FIELDS } from '@freight/domain/terms/fields';
import { Clash } from '../../components/Clash';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

export function OfferClash({ serverForm }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const fields = TERM_FIELDS.map((field) => ({
    name: field.name,
    label: field.label[format.language],
    spell: (offer) =>
      field.name === 'distanceKm' && !offer.distanceKm
        ? t('meanwhile.roadDistance')
        : spellTerm(field, offer, format),
  }));
  const serviceId = {
    message: serverForm.record.serviceId ? t('meanwhile.taken') : t('meanwhile.cancelled'),
    confirmLabel: t('meanwhile.keepMine'),
  };
  return <Clash serverForm={serverForm} fields={fields} premises={{ serviceId }} />;
}
