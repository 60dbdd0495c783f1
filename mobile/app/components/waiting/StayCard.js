import { describeStay } from '@freight/domain/waiting/describe';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { currentFormat, formatMoney } from '../../content/format';
import { space, Text, tones } from '../../design-system';
import { Card, Chip, Fact } from '../base';

const TRACK_ICONS = { agrees: MapPinCheck, elsewhere: MapPinX, no_positions: MapPinOff };

function payLine({ proposal, decision }, currency) {
  if (!decision) return proposal && t('waiting.proposed', { pay: formatMoney(proposal, currency) });
  const pay = formatMoney(decision.amount, currency);
  const outcome = t(Number(decision.amount) > 0 ? 'waiting.approved' : 'waiting.declined', { pay });
  return [outcome, decision.note].filter(Boolean).join('\n');
}

/** One stop's wait. Children go at its foot. */
export function StayCard({ stay, currency, children }) {
  const { title, waited, span, free, obstacle, track } = describeStay(stay, currentFormat());
  const pay = payLine(stay, currency);
  return (
    <Card testID={`stay-${stay.stop}`}>
      <View>
        <Text variant="label" color="secondaryText">
          {title}
        </Text>
        <Text variant="heading">{waited}</Text>
        <Text variant="caption" color="secondaryText">
          {span}
        </Text>
      </View>
      <View style={styles.facts}>
        {free && (
          <Fact icon={Timer} color={stay.overMinutes > 0 ? tones.warning.text : 'text'}>
            {free}
          </Fact>
        )}
        {obstacle && (
          <Fact icon={ClockAlert} color={tones.warning.text}>
            {obstacle}
          </Fact>
        )}
        {pay && (
          <Fact icon={Banknote} color="text">
            {pay}
          </Fact>
        )}
        {track ? (
          <Chip tone={track.tone} icon={TRACK_ICONS[stay.track.verdict]} label={track.text} />
        ) : (
          <Chip icon={Clock} label={t('waiting.unchecked')} />
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ facts: { gap: space.xs } });
