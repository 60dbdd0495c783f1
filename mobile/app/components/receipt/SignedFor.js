import { stopFor } from '@freight/domain/stops';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import { StyleSheet } from 'react-native';
import { t } from '../../content';
import { currentFormat, formatWeight } from '../../content/format';
import { space, Text } from '../../design-system';
import { Card, Fact } from '../base';

const joined = (separator, ...parts) => parts.filter(Boolean).join(separator);

/** What a receiver is asked to sign for. */
export function SignedFor({ offer }) {
  const { site, town } = stopFor(offer, 'delivery');
  return (
    <Card testID="signed-for" style={styles.card}>
      <Text variant="label" color="secondaryText">
        {t('receipt.signingFor')}
      </Text>
      <Text variant="cardTitle">
        {joined(' · ', currentFormat().load(offer), formatWeight(offer.weightKg))}
      </Text>
      <Fact icon={Package} color="text">
        {joined(': ', offer.cargoType, offer.cargoDescription)}
      </Fact>
      <Fact icon={MapPin} color="text">
        {joined(', ', site?.name, site?.address, town)}
      </Fact>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xxs, paddingVertical: space.sm } });
