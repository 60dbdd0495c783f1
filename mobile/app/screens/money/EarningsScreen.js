import CalendarX from 'lucide-react-native/icons/calendar-x';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet, View } from 'react-native';
import { Screen, Section, SegmentedControl } from '../../components/base';
import { CardList } from '../../components/feedback';
import { AccountCard } from '../../components/money/AccountCard';
import { TruckBars } from '../../components/money/Bars';
import { MonthsCard, OwedCard } from '../../components/money/EarningsCards';
import { MoreRows } from '../../components/offers/MoreRows';
import { t } from '../../content';
import { space } from '../../design-system';
import { useEarnings } from '../../hooks/money/useEarnings';
import { useRefresher } from '../../hooks/useRefresher';

function Overview({ earnings }) {
  const { sums, figures, currencies, months, month } = earnings;
  const { currency } = sums;
  return (
    <View style={styles.overview}>
      {currencies.length > 1 && (
        <SegmentedControl
          options={currencies.map((value) => ({ value, label: value }))}
          value={currency}
          onChange={earnings.chooseCurrency}
        />
      )}
      <OwedCard sums={sums} nextDueOn={earnings.nextDueOn} />
      <Section title={t('money.byMonth')}>
        <MonthsCard
          figures={figures}
          months={months}
          currency={currency}
          chosen={month}
          onChoose={earnings.chooseMonth}
        />
      </Section>
      {figures.trucks.length > 0 && (
        <Section title={t('money.byTruck')}>
          <TruckBars trucks={figures.trucks} currency={currency} />
        </Section>
      )}
      <Section title={t('money.services')} />
    </View>
  );
}

export function EarningsScreen({ navigation }) {
  const load = useRefresher('earnings');
  const earnings = useEarnings();
  const { sums, accounts, month, older, today } = earnings;
  const empty = sums
    ? { icon: CalendarX, title: t('money.noneInMonth') }
    : {
        icon: Wallet,
        title: t('money.none'),
        message: t('money.noneHelp'),
        action: {
          title: t('trips.findLoad'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Offers' }),
        },
      };
  return (
    <Screen title={t('money.earnings')} scroll={false} onBack={navigation.goBack}>
      <CardList
        load={{ ...load, loaded: earnings.isKnown }}
        empty={empty}
        data={accounts}
        initialNumToRender={2}
        renderItem={({ item }) => (
          <AccountCard
            account={item}
            today={today}
            onPress={() => navigation.navigate('ServiceAccount', { serviceId: item.id })}
          />
        )}
        ListHeaderComponent={sums && <Overview earnings={earnings} />}
        {...(older.isLacking && {
          ListEmptyComponent: null,
          ListFooterComponent: <MoreRows failed={older.failed} onRetry={older.load} />,
          onEndReached: month ? undefined : older.load,
        })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ overview: { gap: space.sm } });
