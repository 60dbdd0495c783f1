import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../content';
import { colors, space, Text } from '../../design-system';
import { IconButton } from '../base';

export function ViewerBar({ title, caption, onClose }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top + space.xxs }]}>
      <View style={styles.texts}>
        <Text role="heading" weight="medium" color="onStrong">
          {title}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" color="onStrong">
            {caption}
          </Text>
        )}
      </View>
      <IconButton icon={X} color="onStrong" label={t('common.close')} onPress={() => onClose()} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xxs,
    paddingLeft: space.md,
    backgroundColor: colors.ownBubble,
  },
  texts: { flex: 1 },
});
