import { OFFER_SORTS } from '@freight/domain/vocabulary';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { space, Text } from '../../design-system';
import { OptionList, Pill } from '../base';
import { Sheet } from '../feedback';

/** How many offers there are, and their order. */
export function ListHeading({ count, hasMore, sort, onSort }) {
  const [open, setOpen] = useState(false);
  const sortName = t(`offers.sorts.${sort}`);
  return (
    <View style={styles.row}>
      <Text variant="label" color="secondaryText" aria-live="polite">
        {count > 0 && t(hasMore ? 'offers.countSoFar' : 'offers.count', { count })}
      </Text>
      <Pill
        bare
        icon={ArrowUpDown}
        title={sortName}
        label={`${t('offers.sortBy')}: ${sortName}`}
        aria-pressed={undefined}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('offers.sortBy')} onClose={() => setOpen(false)}>
        <OptionList
          label={t('offers.sortBy')}
          options={OFFER_SORTS.map((value) => ({
            value,
            label: t(`offers.sorts.${value}`),
            description: value === 'netPerKm' && t('offers.netPerKmHelp'),
          }))}
          value={sort}
          onChange={(value) => {
            setOpen(false);
            onSort(value);
          }}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -space.md,
    marginBottom: -space.sm,
    marginRight: -space.sm,
  },
});
