import Info from 'lucide-react-native/icons/info';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, isTextLarge, radius, space, Text } from '../../design-system';
import { IconTile } from '../base/IconTile';
import { Overlay } from './Overlay';

/**
 * Its children are the stacked buttons. They scroll with the text, so that nobody agrees to a
 * warning that is out of view. For a plain question, call `confirm`.
 */
export function Dialog({
  visible,
  icon = Info,
  tone,
  title,
  message,
  onClose,
  onHidden,
  children,
}) {
  return (
    <Overlay
      visible={visible}
      label={title}
      placement="centre"
      onClose={onClose}
      onHidden={onHidden}
    >
      <View style={styles.dialog}>
        <ScrollView
          persistentScrollbar
          contentContainerStyle={[styles.content, isTextLarge() && styles.tight]}
        >
          {!isTextLarge() && <IconTile icon={icon} tone={tone} size={48} round />}
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {Boolean(message) && <Text color="secondaryText">{message}</Text>}
          <View style={styles.buttons}>{children}</View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '90%',
    maxWidth: 400,
    marginVertical: space.xl,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: space.sm, padding: space.lg },
  tight: { padding: space.md },
  buttons: { gap: space.xs, paddingTop: space.xs },
});
