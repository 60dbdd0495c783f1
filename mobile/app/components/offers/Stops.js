import { StyleSheet, View } from 'react-native';
import { colors, radius, space, Text, useLineHeight } from '../../design-system';

const MARK = 12;

function Stop({ town, department, note, isLast }) {
  const aboveMark = (useLineHeight('cardTitle') - MARK) / 2;
  return (
    <View style={styles.stop}>
      <View style={[styles.rail, { paddingTop: aboveMark }]}>
        <View style={[styles.mark, isLast && styles.lastMark]} />
        {!isLast && <View style={[styles.line, { marginBottom: 2 - aboveMark }]} />}
      </View>
      <View style={[styles.texts, !isLast && { paddingBottom: note ? space.sm : 6 }]}>
        <View style={styles.names}>
          <Text variant="cardTitle" style={styles.shrink}>
            {town}
          </Text>
          {Boolean(department) && !department.startsWith(town) && (
            <Text variant="caption" color="secondaryText" style={styles.shrink}>
              {department}
            </Text>
          )}
        </View>
        {Boolean(note) && (
          <Text variant="caption" color="secondaryText">
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

/** An offer's two ends on a line, each with its department, since town names repeat. */
export function Stops({ offer, originNote, destinationNote, style }) {
  return (
    <View style={style}>
      <Stop town={offer.originCity} department={offer.originDepartment} note={originNote} />
      <Stop town={offer.destCity} department={offer.destDepartment} note={destinationNote} isLast />
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: space.sm },
  rail: { alignItems: 'center', width: MARK },
  mark: {
    width: MARK,
    height: MARK,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.text,
  },
  lastMark: { borderWidth: 0, backgroundColor: colors.decoration[0] },
  line: { flex: 1, width: 2, marginTop: 2, backgroundColor: colors.cardBorder },
  texts: { flex: 1, gap: 2 },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  shrink: { maxWidth: '100%' },
});
