import Route from 'lucide-react-native/icons/route';
import { t } from '../../content';
import { loadName } from '../../content/terms';
import { BarText } from '../../design-system';
import { Chip } from '../base';

/** `route` is `{originCity, destCity, number}`, when the phone knows it. */
export function ServiceChip({ route, ...chip }) {
  const label = route ? t('chat.about', { route: loadName(route) }) : t('chat.service');
  return (
    <BarText>
      <Chip tone="brand" icon={Route} label={label} {...chip} />
    </BarText>
  );
}
