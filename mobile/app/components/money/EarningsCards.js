import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { currentFormat, formatDate, formatMoney } from '../../content/format';
import { sizes, space, Text } from '../../design-system';
import { Button, Card, Chip, Divider, Fact } from '../base';
import { AmountRow } from './AmountRow';
import { MonthBars } from './Bars';
import { partsOf } from './parts';

export function OwedCard({ sums: { owed, overdue, currency }, nextDueOn }) {
  return (
    <Card testID="owed">
      <View>
        <Text color="secondaryText">{t('money.owedToYou')}</Text>
        <Text variant="figure">{formatMoney(owed, currency)}</Text>
      </View>
      {Number(overdue) > 0 && (
        <Chip
          tone="error"
          icon={CircleAlert}
          label={t('money.amountOverdue', { amount: formatMoney(overdue, currency) })}
        />
      )}
      {Boolean(nextDueOn) && (
        <Fact icon={CalendarClock}>{t('money.nextDue', { date: formatDate(nextDueOn) })}</Fact>
      )}
      {Number(owed) === 0 && <Fact icon={CircleCheck}>{t('money.allPaid')}</Fact>}
    </Card>
  );
}

/** The chart, over the `figures` of the chosen month or of all time, which are its key too. */
export function MonthsCard({ figures, ...chart }) {
  const { chosen, currency, onChoose } = chart;
  return (
    <Card testID="months">
      <MonthBars {...chart} />
      <Divider />
      <View style={styles.period}>
        <View style={styles.titles}>
          <Text variant="cardTitle">
            {chosen ? currentFormat().month(chosen) : t('money.allTime')}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t('money.serviceCount', { count: figures.services })}
          </Text>
        </View>
        {Boolean(chosen) && (
          <Button variant="link" title={t('money.showAll')} onPress={() => onChoose(null)} />
        )}
      </View>
      <View style={styles.parts}>
        {partsOf(figures, currency).map(({ name, label, figure, color }) => (
          <AmountRow key={name} name={label} figure={figure} color={color} />
        ))}
      </View>
      <Text variant="caption" color="secondaryText">
        {t('money.byMonthHelp')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  period: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', minHeight: sizes.target },
  titles: { flexGrow: 1, flexShrink: 1 },
  parts: { gap: space.xs },
});
