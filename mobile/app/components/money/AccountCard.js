import { standingOf } from '@freight/domain/money';
import { STANDING_TONES } from '@freight/domain/palette';
import { describeDue } from '@freight/domain/text/statement';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Truck from 'lucide-react-native/icons/truck';
import Undo from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { currentFormat, formatMoney } from '../../content/format';
import { routeName } from '../../content/terms';
import { space, Text } from '../../design-system';
import { Card, Chip, Divider, Fact, Facts } from '../base';

const ICONS = {
  running: Truck,
  owed: Hourglass,
  overdue: CircleAlert,
  paid: CircleCheck,
  overpaid: Undo,
  nothing: Ban,
};

const StandingChip = ({ standing }) => (
  <Chip
    label={t(`labels.accountStanding.${standing}`)}
    icon={ICONS[standing]}
    tone={STANDING_TONES[standing]}
  />
);

const DueAndTruck = ({ account, today }) => (
  <Facts>
    <Fact icon={CalendarClock} color="text">
      {describeDue(account, today, currentFormat())}
    </Fact>
    <Fact icon={Truck}>{account.service.plate}</Fact>
  </Facts>
);

/** A service in Earnings: its balance or, once that is paid, what it came to. */
export function AccountCard({ account, today, onPress }) {
  const { balance, total, currency, service } = account;
  const standing = standingOf(account, today);
  const isPartPaid = Number(balance) > 0 && balance !== total;
  return (
    <Card testID={`account-${account.id}`} onPress={onPress}>
      <View style={styles.row}>
        <StandingChip standing={standing} />
        <Text variant="caption" color="secondaryText">
          {currentFormat().load(service)}
        </Text>
      </View>
      <View style={[styles.row, styles.top]}>
        <Text variant="strong" style={styles.route}>
          {routeName(service)}
        </Text>
        <View style={styles.amounts}>
          <Text variant="cardTitle">
            {formatMoney(standing === 'paid' ? total : balance, currency)}
          </Text>
          {isPartPaid && (
            <Text variant="caption" color="secondaryText">
              {t('money.ofTotal', { amount: formatMoney(total, currency) })}
            </Text>
          )}
        </View>
      </View>
      <Divider />
      <DueAndTruck account={account} today={today} />
    </Card>
  );
}

export function BalanceCard({ account, today }) {
  return (
    <Card testID="balance">
      <View>
        <View style={styles.row}>
          <Text color="secondaryText">{t('money.balance')}</Text>
          <StandingChip standing={standingOf(account, today)} />
        </View>
        <Text variant="figure">{formatMoney(account.balance, account.currency)}</Text>
      </View>
      <Divider />
      <DueAndTruck account={account} today={today} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  top: { alignItems: 'flex-start' },
  route: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  amounts: { marginLeft: 'auto', alignItems: 'flex-end' },
});
