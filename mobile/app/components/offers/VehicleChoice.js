import Ban from 'lucide-react-native/icons/ban';
import Container from 'lucide-react-native/icons/container';
import Truck from 'lucide-react-native/icons/truck';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { formatWeight } from '../../content/format';
import { colors, Icon, radius, space, Text, tones } from '../../design-system';
import { Fact, OptionList, Section } from '../base';

function Unusable({ icon, label, description, refusal }) {
  return (
    <View accessible style={styles.unusable}>
      <Icon icon={icon} color="secondaryText" />
      <View style={styles.texts}>
        <Text weight="medium" color="secondaryText">
          {label}
        </Text>
        <Text variant="caption" color="secondaryText">
          {description}
        </Text>
        <Fact icon={Ban} color={tones.error.text}>
          {t(`messages.${refusal}`)}
        </Fact>
      </View>
    </View>
  );
}

function Choice({ title, options, value, onChange, children }) {
  const usable = options.filter((option) => !option.refusal);
  return (
    <Section title={title}>
      <View style={styles.list}>
        {children}
        {usable.length > 0 && (
          <OptionList label={title} options={usable} value={value} onChange={onChange} />
        )}
        {options.map((option) => option.refusal && <Unusable key={option.value} {...option} />)}
      </View>
    </Section>
  );
}

/** Every vehicle; one that cannot take the load says why. Children go above them. */
export function VehicleChoice({ choices, userId, ...props }) {
  const options = choices.map(({ vehicle, refusal }) => ({
    value: vehicle.id,
    icon: Truck,
    label: vehicle.plate,
    description: [
      t(`labels.bodyType.${vehicle.bodyType}`),
      formatWeight(vehicle.capacityKg),
      vehicle.driverId !== userId && vehicle.driverName,
    ]
      .filter(Boolean)
      .join(' · '),
    refusal,
  }));
  return <Choice title={t('offers.vehicle')} options={options} {...props} />;
}

export function TrailerChoice({ choices, ...props }) {
  const options = choices.map(({ trailer, refusal }) => ({
    value: trailer.id,
    icon: Container,
    label: trailer.plate,
    description: `${trailer.trailerType} · ${formatWeight(trailer.capacityKg)}`,
    refusal,
  }));
  return <Choice title={t('offers.trailer')} options={options} {...props} />;
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  unusable: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.input,
    backgroundColor: colors.tonal,
  },
  texts: { flex: 1, gap: 2 },
});
