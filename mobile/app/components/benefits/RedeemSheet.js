import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { formatDate } from '../../content/format';
import { colors, radius, space, Text, tones } from '../../design-system';
import { Button } from '../base';
import { Sheet } from '../feedback';

export function RedeemSheet({ benefit, visible, onCopy, onClose }) {
  return (
    <Sheet
      visible={visible}
      title={benefit.partnerName}
      onClose={onClose}
      footer={<Button title={t('benefits.copy')} icon={Copy} onPress={onCopy} />}
    >
      <View>
        <Text variant="cardTitle">{benefit.discountText}</Text>
        <Text variant="caption" color="secondaryText">
          {t('benefits.validUntil', { date: formatDate(benefit.validUntil) })}
        </Text>
      </View>
      <View style={styles.coupon}>
        <Text variant="label" color="secondaryText">
          {t('benefits.code')}
        </Text>
        <Text selectable variant="figure" color="link" align="center" style={styles.code}>
          {benefit.code}
        </Text>
      </View>
      <View>
        <Text variant="strong">{t('benefits.howTo')}</Text>
        <Text color="secondaryText">{benefit.instructions}</Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  coupon: {
    alignItems: 'center',
    gap: space.xxs,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.decoration[0],
    backgroundColor: tones.brand.tint,
  },
  code: { alignSelf: 'stretch', letterSpacing: 1 },
});
