import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  BarText,
  colors,
  Icon,
  radius,
  sizes,
  space,
  Text,
  useLineHeight,
} from '../../design-system';
import { Touchable } from './Touchable';

/** An icon and a short text, for the facts of a list card. Several go in `Facts`. */
export function Fact({ icon, children, color = 'secondaryText' }) {
  const firstLine = { height: useLineHeight('caption') };
  return (
    <View style={styles.fact}>
      <Icon icon={icon} size="fact" color={color} style={[styles.factIcon, firstLine]} />
      <Text variant="caption" color={color} style={styles.shrink}>
        {children}
      </Text>
    </View>
  );
}

export const Facts = ({ children }) => <View style={styles.facts}>{children}</View>;

/** A grey label over a bold value. `trailing` sits at the right, for a call button, say. */
export function DetailRow({ icon, label, value, note, trailing }) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Fact icon={icon}>{label}</Fact>
        <Text variant="strong" style={styles.underLabel}>
          {value}
        </Text>
        {Boolean(note) && (
          <Text variant="caption" color="secondaryText" style={styles.underLabel}>
            {note}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

/** A count of unread things; nothing at zero. */
export function Badge({ count, style }) {
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <BarText>
        <Text variant="label" weight="semibold" color="onStrong">
          {count > 99 ? '99+' : count}
        </Text>
      </BarText>
    </View>
  );
}

export function MenuRow({
  icon,
  title,
  subtitle,
  badge,
  busy,
  trailing,
  color = 'text',
  ...props
}) {
  return (
    <Touchable style={[styles.row, styles.menuRow]} {...props}>
      <Icon icon={icon} color={color} />
      <View style={styles.texts}>
        <Text weight="medium" color={color}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
      <Badge count={badge} />
      {busy && <ActivityIndicator aria-hidden color={colors.link} />}
      {!busy && (trailing ?? <Icon icon={ChevronRight} color="inputBorder" />)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: space.xs, flexShrink: 1 },
  factIcon: { justifyContent: 'center' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  menuRow: { minHeight: sizes.target + space.xs },
  texts: { flex: 1, gap: 2 },
  underLabel: { paddingLeft: space.lg },
  badge: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.link,
  },
});
