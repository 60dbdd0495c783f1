import CloudOff from 'lucide-react-native/icons/cloud-off';
import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { BarText, colors, space } from '../../design-system';
import { Fact } from '../base/Rows';

export const OnlineContext = createContext(true);

export function OfflineBanner({ text = t('common.offline') }) {
  if (useContext(OnlineContext)) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <BarText>
        <Fact icon={CloudOff} color="text">
          {text}
        </Fact>
      </BarText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: colors.cardBorder,
  },
});
