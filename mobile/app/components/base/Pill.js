import { StyleSheet, View } from 'react-native';
import { colors, Icon, radius, sizes, space, Text, tones } from '../../design-system';
import { Touchable } from './Touchable';

const SELECTED_STATE = { button: 'aria-pressed', tab: 'aria-selected' };

/** A filter or a choice. It looks 40 high and takes taps over 48. */
export function Pill({
  title,
  icon,
  trailingIcon,
  selected = false,
  bare,
  role = 'button',
  ...props
}) {
  const ink = selected ? tones[bare ? 'accent' : 'brand'].text : colors.secondaryText;
  const look = bare ? [styles.bare, selected && styles.current] : selected && styles.chosen;
  const state = { [SELECTED_STATE[role] ?? 'aria-checked']: selected };
  return (
    <Touchable role={role} label={title} style={styles.target} {...state} {...props}>
      <View style={[styles.pill, look]}>
        {icon && <Icon icon={icon} size="fact" color={ink} />}
        <Text
          variant="label"
          weight={selected ? 'semibold' : 'medium'}
          color={ink}
          style={styles.title}
        >
          {title}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size="fact" color={ink} />}
      </View>
    </Touchable>
  );
}

export const Pills = ({ style, ...props }) => <View style={[styles.pills, style]} {...props} />;

/** Switches between the parts of a screen. `options` are `{value, label, icon?}`. */
export function SegmentedControl({ options, value, onChange, style }) {
  return (
    <Pills role="tablist" style={style}>
      {options.map((option) => (
        <Pill
          key={option.value}
          bare
          role="tab"
          title={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Pills>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  target: { minHeight: sizes.target, maxWidth: '100%', paddingVertical: space.xxs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  bare: { borderColor: 'transparent', backgroundColor: 'transparent' },
  current: { borderColor: colors.decoration[1], backgroundColor: colors.card },
  chosen: { borderColor: colors.link, backgroundColor: tones.brand.tint },
  title: { flexShrink: 1 },
});
