import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../content';
import { colors, radius, sizes, space, Text } from '../../design-system';
import { IconButton } from '../base/Button';
import { Overlay } from './Overlay';

/** Open the camera, the gallery or another app from `onHidden`: iOS refuses while a sheet is up. */
export function Sheet({ visible, title, onClose, onHidden, footer, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay
      visible={visible}
      label={title}
      placement="bottom"
      onClose={onClose}
      onHidden={onHidden}
    >
      <View style={[styles.sheet, { marginTop: top + space.lg, paddingBottom: bottom }]}>
        <View style={styles.handle} />
        <View style={styles.top}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon={X}
            label={t('common.close')}
            color="secondaryText"
            onPress={() => onClose()}
          />
        </View>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.cardBorder,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.xxs,
  },
  title: { flex: 1, paddingVertical: space.xs },
  content: { gap: space.md, padding: space.md, paddingTop: space.xs },
  footer: { gap: space.xs, padding: space.md, paddingTop: space.xxs },
});
