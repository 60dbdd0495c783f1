import { View } from 'react-native';
import { BarePage } from '../../components/auth/BarePage';
import { Logo } from '../../components/auth/Welcome';
import { t } from '../../content';

/** It stands still: an animation would take its frames from the start that it waits for. */
export function StartingScreen() {
  return (
    <BarePage centred>
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        <Logo size={96} />
      </View>
    </BarePage>
  );
}
