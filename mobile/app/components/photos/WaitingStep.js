import { ActivityIndicator, StyleSheet } from 'react-native';
import { t } from '../../content';
import { colors } from '../../design-system';
import { Stage } from './Stage';

export function WaitingStep({ onBack }) {
  return (
    <Stage title={t('photos.opening')} onBack={onBack}>
      <ActivityIndicator
        size="large"
        aria-label={t('common.loading')}
        color={colors.onStrong}
        style={StyleSheet.absoluteFill}
      />
    </Stage>
  );
}
