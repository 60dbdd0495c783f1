import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space, Text } from '../../design-system';
import { Touchable } from './Touchable';

/** A white outlined card; with `onPress`, the whole of it is one button. */
export function Card({ onPress, style, ...props }) {
  if (onPress) return <Touchable onPress={onPress} style={[styles.card, style]} {...props} />;
  return <View style={[styles.card, style]} {...props} />;
}

export const Divider = ({ style }) => <View style={[styles.divider, style]} />;

/** A card of DetailRows or MenuRows, split by hairlines. */
export function RowsCard({ children, style }) {
  return (
    <Card style={[styles.rows, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** An upper-case label over a group of cards or fields. */
export function Section({ title, children, style }) {
  return (
    <View style={[styles.section, style]}>
      <Text
        role="heading"
        aria-level={2}
        variant="label"
        weight="semibold"
        color="secondaryText"
        style={styles.sectionTitle}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  rows: { gap: 0, paddingVertical: space.xxs },
  divider: { height: 1, backgroundColor: colors.cardBorder },
  section: { gap: space.sm, marginTop: space.sm },
  sectionTitle: { textTransform: 'uppercase', letterSpacing: 0.6 },
});
