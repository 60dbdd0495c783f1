import Ban from 'lucide-react-native/icons/ban';
import Container from 'lucide-react-native/icons/container';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { formatWeight } from '../../content/format';
import { trailerWarning } from '../../content/terms';
import { colors, Icon, radius, space, Text, tones } from '../../design-system';
import { Button, Fact, OptionList, Section } from '../base';
import { Notice } from '../feedback';

const SHOWN_AT_FIRST = 5;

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

const vehicleOption = ({ vehicle, refusal }, userId) => ({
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
});

const trailerOption = ({ trailer, refusal }) => ({
  value: trailer.id,
  icon: Container,
  label: trailer.plate,
  description: `${trailer.trailerType} · ${formatWeight(trailer.capacityKg)}`,
  refusal,
});

/** Gives `children` the first options, since drawing a whole fleet would hold up the offer. */
function Group({ title, options, children }) {
  const [showsAll, setShowsAll] = useState(false);
  if (options.length === 0) return null;
  const shown = showsAll ? options : options.slice(0, SHOWN_AT_FIRST);
  return (
    <Section title={title}>
      {children(shown)}
      {shown.length < options.length && (
        <Button
          variant="link"
          title={t('offers.showAll', { count: options.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}

function Choice({ title, options, ...list }) {
  return (
    <Group title={title} options={options.filter((option) => !option.refusal)}>
      {(shown) => <OptionList label={title} options={shown} {...list} />}
    </Group>
  );
}

/** The vehicles and trailers to choose from, then the others, each with its reason. */
export function VehicleChoice({ offer, choice, userId }) {
  const vehicles = choice.choices.map((each) => vehicleOption(each, userId));
  const trailers = choice.trailerChoices.map(trailerOption);
  const unusable = [...vehicles, ...trailers].filter((option) => option.refusal);
  const warning = trailerWarning(offer, choice.trailer);
  return (
    <>
      <Choice
        title={t('offers.vehicle')}
        options={vehicles}
        value={choice.vehicle?.id}
        onChange={choice.chooseVehicle}
      />
      <Choice
        title={t('offers.trailer')}
        options={trailers}
        value={choice.trailer?.id}
        onChange={choice.chooseTrailer}
      />
      {warning && <Notice tone="warning" icon={Container} title={warning} />}
      <Group title={t('offers.unusable')} options={unusable}>
        {(shown) => (
          <View style={styles.list}>
            {shown.map((option) => (
              <Unusable key={option.value} {...option} />
            ))}
          </View>
        )}
      </Group>
    </>
  );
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
