import { describeArrival } from '@freight/domain/arrival/describe';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { currentFormat } from '../../content/format';
import { space, Text } from '../../design-system';
import { Chip } from '../base';

const ICONS = { on_time: CircleCheck, tight: Clock, late: CircleAlert };

export function Arrival({ estimate, offer, now, title = t('stops.arrival'), hidesBasis }) {
  const { when, verdict, tone, basis } = describeArrival(estimate, offer, currentFormat(), now);
  return (
    <View testID="arrival">
      <View style={styles.top}>
        <Text variant="label" color="secondaryText">
          {title}
        </Text>
        <Chip tone={tone} icon={ICONS[estimate.punctuality]} label={verdict} />
      </View>
      <Text variant="cardTitle">{when}</Text>
      {!hidesBasis && (
        <Text variant="caption" color="secondaryText">
          {basis}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.xs,
    marginBottom: 2,
  },
});
