import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { colors, space, Text } from '../../design-system';
import { Button } from '../base';

/** The foot of a list that has further pages. */
export function MoreRows({ failed, onRetry }) {
  return (
    <View style={styles.foot}>
      {failed ? (
        <>
          <Text variant="caption" color="secondaryText" align="center">
            {t('offers.moreFailed')}
          </Text>
          <Button variant="link" title={t('common.retry')} onPress={() => onRetry()} />
        </>
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.link} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { alignItems: 'center', paddingVertical: space.sm },
});
