import Calendar from 'lucide-react-native/icons/calendar';
import Info from 'lucide-react-native/icons/info';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { formatPhone } from '../../content/format';
import { deliveryLine, pickupLine } from '../../content/terms';
import { space, Text } from '../../design-system';
import { Fact } from '../base';

/** Where a stop is, when it is due, and how to get in. */
export function StopDetails({ stop: { kind, town, department, site }, offer, label }) {
  const { name, address, notes, contactName, contactPhone } = site ?? {};
  const place = department && !department.startsWith(town) ? `${town}, ${department}` : town;
  const [heading, ...rest] = [name, address, place].filter(Boolean);
  const contact = [
    contactName && t('stops.askFor', { name: contactName }),
    contactPhone && formatPhone(contactPhone).replace(/ /g, '\u00a0'),
  ].filter(Boolean);
  return (
    <View style={styles.lines}>
      <View>
        {label && (
          <Text variant="label" color="secondaryText">
            {label}
          </Text>
        )}
        <Text variant="cardTitle" selectable>
          {heading}
        </Text>
        {rest.length > 0 && <Text selectable>{rest.join(' · ')}</Text>}
      </View>
      <Fact icon={Calendar} color="text">
        {kind === 'pickup' ? pickupLine(offer) : deliveryLine(offer)}
      </Fact>
      {contact.length > 0 && (
        <Fact icon={UserRound} color="text">
          {contact.join(' · ')}
        </Fact>
      )}
      {Boolean(notes) && (
        <Fact icon={Info} color="text">
          {notes}
        </Fact>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: space.xs } });
