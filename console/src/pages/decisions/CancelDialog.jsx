import { showsLoading } from '@freight/domain/tripFlow';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { DecisionDialog } from './DecisionDialog';
import { askingOfferFate, OfferFate } from './OfferFate';
import { texts } from './texts';
import { useDecision } from './useDecision';

export function CancelDialog(props) {
  const t = useTexts(texts);
  const { region } = useConsole();
  const { service, row, onClose } = props;
  const serverForm = useDecision(props, { action: 'cancel', ...askingOfferFate(region) });
  return (
    <DecisionDialog
      {...{ service, serverForm, onClose }}
      title={t('cancel.question', { plate: service.vehicle.plate })}
      submitLabel={t('cancel.action')}
      submitKind="danger"
    >
      <p>{t('cancel.warning')}</p>
      <OfferFate offer={service.offer} rival={row.rival} isLoaded={showsLoading(service)} />
    </DecisionDialog>
  );
}
