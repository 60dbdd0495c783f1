import Banknote from 'lucide-react-native/icons/banknote';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { currentFormat } from '../../content/format';
import { space } from '../../design-system';
import { Fact } from '../base';

export const PAYMENT_TERMS = [
  'advanceAmount',
  'paymentDays',
  'freeWaitingHours',
  'waitingRatePerHour',
];

function waitingLine({ freeWaitingHours, waitingRatePerHour, currency }, format) {
  const free = freeWaitingHours > 0 && format.duration(freeWaitingHours * 60);
  const rate = Number(waitingRatePerHour) > 0 && format.money(waitingRatePerHour, currency);
  if (free && rate) return t('offers.waiting.both', { free, rate });
  if (rate) return t('offers.waiting.rate', { rate });
  return free && t('offers.waiting.free', { free });
}

/** When and how the pay comes, as far as the offer says. */
export function PaymentTerms({ offer }) {
  const format = currentFormat();
  const { advanceAmount, paymentDays, currency } = offer;
  const said = (name, text) => `${format.term(name)}: ${text}`;
  const lines = [
    [
      Banknote,
      Number(advanceAmount) > 0 && said('advanceAmount', format.money(advanceAmount, currency)),
    ],
    [Calendar, paymentDays != null && said('paymentDays', format.paymentDays(paymentDays))],
    [Clock, waitingLine(offer, format)],
  ].filter(([, text]) => text);
  if (lines.length === 0) return null;
  return (
    <View style={styles.lines}>
      {lines.map(([icon, text]) => (
        <Fact key={text} icon={icon} color="text">
          {text}
        </Fact>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.xs, marginTop: space.sm },
});
