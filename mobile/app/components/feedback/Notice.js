import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { Icon, radius, space, Text, tones, useLineHeight } from '../../design-system';

/** A tinted message inside a screen. Children, such as a button, go under its text. */
export function Notice({ icon = Info, tone = 'neutral', title, message, children, style }) {
  const { text, tint } = tones[tone];
  const firstLine = { height: useLineHeight(title ? 'strong' : 'caption') };
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint }, style]}
    >
      <Icon icon={icon} color={text} style={[styles.icon, firstLine]} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text variant="strong" color={text}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="caption" color={text}>
            {message}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.sm, borderRadius: radius.input },
  icon: { justifyContent: 'center' },
  texts: { flex: 1, gap: space.xxs, justifyContent: 'center' },
});
