import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, Icon, sizes, space, Text } from '../../design-system';
import { Field, Touchable } from '../base';
import { FormField } from './FormFields';

export const FormCheckbox = ({ name, label }) => (
  <FormField
    name={name}
    render={({ value, error, onChange }) => (
      <Field error={error}>
        <Touchable
          role="checkbox"
          label={label}
          aria-checked={value}
          style={styles.row}
          onPress={() => onChange(!value)}
        >
          <View style={[styles.box, value && styles.ticked, Boolean(error) && styles.invalid]}>
            {value && <Icon icon={Check} size="fact" color="onStrong" />}
          </View>
          <Text style={styles.label}>{label}</Text>
        </Touchable>
      </Field>
    )}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, minHeight: sizes.target },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  ticked: { borderColor: colors.link, backgroundColor: colors.link },
  invalid: { borderColor: colors.destructive },
  label: { flex: 1 },
});
