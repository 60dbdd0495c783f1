import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { currentFormat, formatMoney, formatNumber } from '../../content/format';
import { BarText, colors, radius, sizes, space, Text } from '../../design-system';
import { Button, RowsCard, Touchable } from '../base';
import { AmountRow } from './AmountRow';
import { inWords, partsOf, sizeOf } from './parts';

const TALLEST = 112;
const FIRST_TRUCKS = 5;

function roughly(amount) {
  if (amount >= 1e6) return t('money.millions', { number: formatNumber(amount / 1e6, 1) });
  if (amount >= 1e4) return t('money.thousands', { number: formatNumber(amount / 1e3) });
  return formatNumber(amount);
}

function Bar({ parts, style }) {
  const whole = parts.reduce((sum, { value }) => sum + value, 0);
  return (
    <View style={[styles.bar, whole === 0 && styles.empty, style]}>
      {parts
        .filter(({ value }) => value > 0)
        .map(({ name, value, color }) => (
          <View key={name} style={[styles.part, { flex: value / whole, backgroundColor: color }]} />
        ))}
    </View>
  );
}

/** A bar for each month, the latest in view. A tap chooses a month, and a second lets it go. */
export function MonthBars({ months, currency, chosen, onChoose }) {
  const strip = useRef(null);
  const format = currentFormat();
  const largest = Math.max(...months.map(sizeOf)) || 1;
  return (
    <BarText>
      <ScrollView
        ref={strip}
        horizontal
        contentContainerStyle={styles.months}
        onContentSizeChange={() => strip.current.scrollToEnd({ animated: false })}
      >
        {months.map(({ month, ...figures }) => {
          const [parts, size] = [partsOf(figures, currency), sizeOf(figures)];
          const isChosen = month === chosen;
          return (
            <Touchable
              key={month}
              label={`${format.month(month)}: ${inWords(parts) || formatMoney(0, currency)}`}
              aria-pressed={isChosen}
              style={[styles.month, isChosen && styles.chosen]}
              onPress={() => onChoose(isChosen ? null : month)}
            >
              {size > 0 && <Text variant="tiny">{roughly(size)}</Text>}
              <Bar parts={parts} style={[styles.upright, { height: (size / largest) * TALLEST }]} />
              <Text variant="label" color={isChosen ? 'link' : 'secondaryText'}>
                {format.shortMonth(month)}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </BarText>
  );
}

/** The trucks that earned most come first. */
export function TruckBars({ trucks, currency }) {
  const [shown, setShown] = useState(FIRST_TRUCKS);
  const ranked = [...trucks].sort((one, other) => sizeOf(other) - sizeOf(one));
  const largest = sizeOf(ranked[0]);
  return (
    <RowsCard>
      {ranked.slice(0, shown).map((truck) => {
        const parts = partsOf(truck, currency);
        const width = `${(sizeOf(truck) / largest) * 100}%`;
        return (
          <View key={truck.vehicleId} style={styles.truck}>
            <AmountRow
              name={`${truck.plate} · ${t('money.serviceCount', { count: truck.services })}`}
              figure={formatMoney(sizeOf(truck).toFixed(2), currency)}
            />
            <Bar parts={parts} style={[styles.lying, { width }]} />
            <Text variant="caption" color="secondaryText">
              {inWords(parts)}
            </Text>
          </View>
        );
      })}
      {trucks.length > shown && (
        <Button
          variant="link"
          title={t('money.allTrucks', { count: trucks.length })}
          onPress={() => setShown(Infinity)}
        />
      )}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  months: { flexGrow: 1 },
  month: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xxs,
    minWidth: sizes.target + 2,
    paddingVertical: space.xs,
    borderRadius: radius.input,
  },
  chosen: { backgroundColor: colors.tonal },
  bar: { gap: 2, minWidth: 4, minHeight: 4, overflow: 'hidden', borderRadius: 6 },
  empty: { backgroundColor: colors.cardBorder },
  upright: { flexDirection: 'column-reverse', width: 28 },
  lying: { flexDirection: 'row', height: 10 },
  part: { minWidth: 2, minHeight: 2 },
  truck: { gap: space.xs, paddingVertical: space.sm },
});
