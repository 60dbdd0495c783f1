import { dateToDay, dayToDate } from '@freight/domain/text/times';
import { BODY_TYPES } from '@freight/domain/vocabulary';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { formatDay, formatDistance } from '../../content/format';
import { filterName, radiusName } from '../../content/terms';
import { BarText, colors, radius, shadows, sizes, space, Text } from '../../design-system';
import { Button, DateField, IconButton, OptionList, Pill, Touchable } from '../base';
import { Sheet } from '../feedback';
import { TownSheet } from './TownSheet';

const LISTED_DAYS = 4;
const RADII_KM = [null, 30, 60, 100];

function daysFrom(today) {
  return Array.from({ length: LISTED_DAYS }, (_, ahead) => {
    const date = dayToDate(today);
    date.setDate(date.getDate() + ahead);
    return dateToDay(date);
  });
}

function TownButton({ label, town, onPress, onClear }) {
  const text = filterName(town);
  return (
    <View style={styles.end}>
      <Touchable label={`${label}: ${text}`} style={styles.town} onPress={onPress}>
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {label}
        </Text>
        <Text weight={town ? 'semibold' : 'regular'} numberOfLines={1}>
          {text}
        </Text>
      </Touchable>
      {town && (
        <IconButton
          icon={X}
          color="secondaryText"
          label={t('offers.clearTown', { town: town.name })}
          onPress={onClear}
        />
      )}
    </View>
  );
}

function MenuPill({ name, chosen, onPress }) {
  return (
    <Pill
      title={chosen || name}
      label={chosen ? `${name}: ${chosen}` : name}
      trailingIcon={ChevronDown}
      selected={Boolean(chosen)}
      onPress={onPress}
    />
  );
}

/** The filters of the Offers list. `onChange` gets those that changed. */
export function SearchBar({ search, today, onChange, onOpenLanes }) {
  const [open, setOpen] = useState(null);
  const sheetOf = (name) => ({ visible: open === name, onClose: () => setOpen(null) });
  const choose = (name) => (value) => {
    setOpen(null);
    onChange({ [name]: value });
  };
  const townButton = (end) => (
    <TownButton
      label={t(`offers.${end}`)}
      town={search[end]}
      onPress={() => setOpen(end)}
      onClear={() => onChange({ [end]: null })}
    />
  );
  const days = daysFrom(today);

  return (
    <View style={styles.bar}>
      <BarText>
        <View style={styles.ends}>
          {townButton('origin')}
          <View style={styles.split} />
          {townButton('destination')}
        </View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.pills}
        >
          {search.origin && !search.origin.isUnlisted && (
            <MenuPill
              name={t('offers.radius')}
              chosen={search.origin.radiusKm && `+${formatDistance(search.origin.radiusKm)}`}
              onPress={() => setOpen('radius')}
            />
          )}
          <Pill
            icon={Bookmark}
            title={t('offers.lanes.title')}
            aria-pressed={undefined}
            onPress={onOpenLanes}
          />
          <MenuPill
            name={t('offers.date')}
            chosen={search.date && formatDay(search.date)}
            onPress={() => setOpen('date')}
          />
          <MenuPill
            name={t('offers.bodyType')}
            chosen={search.bodyType && t(`labels.bodyType.${search.bodyType}`)}
            onPress={() => setOpen('bodyType')}
          />
          <Pill
            title={t('offers.fitsMyVehicles')}
            selected={search.fitsMyVehicles}
            onPress={() => onChange({ fitsMyVehicles: !search.fitsMyVehicles })}
          />
        </ScrollView>
      </BarText>

      {['origin', 'destination'].map((end) => (
        <TownSheet key={end} {...sheetOf(end)} title={t(`offers.${end}`)} onChoose={choose(end)} />
      ))}
      <Sheet {...sheetOf('radius')} title={t('offers.radiusTitle')}>
        {search.origin && (
          <OptionList
            label={t('offers.radiusTitle')}
            options={RADII_KM.map((radiusKm) => ({
              value: radiusKm,
              label: radiusName({ ...search.origin, radiusKm }),
            }))}
            value={search.origin.radiusKm ?? null}
            onChange={(radiusKm) => choose('origin')({ ...search.origin, radiusKm })}
          />
        )}
      </Sheet>
      <Sheet {...sheetOf('bodyType')} title={t('offers.bodyType')}>
        <OptionList
          label={t('offers.bodyType')}
          options={[
            { value: null, label: t('offers.anyBodyType') },
            ...BODY_TYPES.map((value) => ({ value, label: t(`labels.bodyType.${value}`) })),
          ]}
          value={search.bodyType}
          onChange={choose('bodyType')}
        />
      </Sheet>
      <Sheet {...sheetOf('date')} title={t('offers.pickupDate')}>
        <OptionList
          label={t('offers.pickupDate')}
          options={[
            { value: null, label: t('offers.anyDate') },
            ...days.map((value) => ({ value, label: formatDay(value) })),
          ]}
          value={search.date}
          onChange={choose('date')}
        />
        <OtherDay
          today={today}
          chosen={days.includes(search.date) ? null : search.date}
          onChoose={choose('date')}
        />
      </Sheet>
    </View>
  );
}

// A date is typed or scrolled through many values, so it counts only once it is confirmed.
function OtherDay({ today, chosen, onChoose }) {
  const [day, setDay] = useState(chosen);
  return (
    <>
      <DateField label={t('offers.otherDate')} value={day} min={today} onChange={setDay} />
      {day >= today && day !== chosen && (
        <Button
          title={t('offers.showDay', { day: formatDay(day) })}
          onPress={() => onChoose(day)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xxs, paddingTop: space.sm },
  ends: {
    ...shadows.card,
    flexDirection: 'row',
    marginHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  end: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  town: { flex: 1, minHeight: sizes.target, paddingLeft: space.md, paddingVertical: space.xs },
  split: { width: 1, marginVertical: space.sm, backgroundColor: colors.cardBorder },
  pills: { gap: 6, paddingHorizontal: space.md },
});
