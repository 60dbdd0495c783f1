import { choice, note, record } from '@freight/domain/schemas/fields';
import { termsAsEdited } from '@freight/domain/terms/changes';
import { describeDifferences } from '@freight/domain/terms/describe';
import { OUTCOMES_OF } from '@freight/domain/vocabulary';
import { SelectField } from '../../components/Form';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { DecisionDialog } from './DecisionDialog';
import { askingOfferFate, OfferFate } from './OfferFate';
import { texts } from './texts';
import { useDecision } from './useDecision';

const STAYS = { outcome: 'stays_cancelled' };
const ASKING_ONLY_WHY = {
  schema: record({ note }),
  initialValues: { note: '' },
  toBody: (values) => ({ ...values, ...STAYS }),
};

export function KeepCancelledDialog(props) {
  const t = useTexts(texts);
  const { region } = useConsole();
  const { service, row, offer, onClose } = props;
  const isOfferWaiting = offer?.status === 'taken' && !offer.serviceId;
  const question = isOfferWaiting ? askingOfferFate(region, STAYS) : ASKING_ONLY_WHY;
  const serverForm = useDecision(props, { action: 'settle', ...question });
  return (
    <DecisionDialog
      {...{ service, serverForm, onClose }}
      title={t('keep.question', { plate: service.vehicle.plate })}
      submitLabel={t('keep.action')}
    >
      {isOfferWaiting && <OfferFate offer={offer} rival={row.rival} isLoaded />}
    </DecisionDialog>
  );
}

export function MissedEdits({ service }) {
  const { format } = useConsole();
  const lines = describeDifferences(service.offer, termsAsEdited(service), format);
  return <p className="typed">{lines.join('\n')}</p>;
}

export function TermsDialog(props) {
  const t = useTexts(texts);
  const { service, onClose } = props;
  const serverForm = useDecision(props, {
    action: 'settle',
    schema: record({ note, outcome: choice(OUTCOMES_OF.delivered) }),
    initialValues: { note: '', outcome: '' },
    toBody: (values) => values,
  });
  return (
    <DecisionDialog
      {...{ service, serverForm, onClose }}
      title={t('terms.action')}
      submitLabel={t('terms.action')}
    >
      <MissedEdits service={service} />
      <SelectField
        name="outcome"
        label={t('terms.label')}
        options={OUTCOMES_OF.delivered}
        nameOf={(outcome) => t(`terms.outcomes.${outcome}`)}
      />
    </DecisionDialog>
  );
}
