import { StyleSheet, View } from 'react-native';
import { colors, Icon, radius, sizes, space, Text, tones } from '../../design-system';
import { Touchable } from './Touchable';

/** One choice among `options`, which are `{value, label, description?, icon?, disabled?}`. */
export function OptionList({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            disabled={option.disabled}
            style={[styles.option, selected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            {option.icon && <Icon icon={option.icon} color={selected ? 'link' : 'text'} />}
            <View style={styles.texts}>
              <Text weight="medium">{option.label}</Text>
              {Boolean(option.description) && (
                <Text variant="caption" color="secondaryText">
                  {option.description}
                </Text>
              )}
            </View>
            <View style={[styles.radio, selected && styles.radioOn]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.button,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.link, backgroundColor: tones.brand.tint },
  texts: { flex: 1 },
  radio: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  radioOn: { borderWidth: 6, borderColor: colors.link },
});
