import Route from 'lucide-react-native/icons/route';
import { t } from '../../content';
import { routeName } from '../../content/terms';
import { BarText } from '../../design-system';
import { Chip } from '../base';

/** `route` is `{originCity, destCity}`, when the phone knows it. */
export function ServiceChip({ route, ...chip }) {
  const label = route ? t('chat.about', { route: routeName(route) }) : t('chat.service');
  return (
    <BarText>
      <Chip tone="brand" icon={Route} label={label} {...chip} />
    </BarText>
  );
}
