import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { colors, radius, space, Text } from '../../design-system';
import { Button } from '../base';
import { Notice } from '../feedback';

function Side({ side, label, value, onChoose }) {
  const title = t(`forms.clash.${side}.choose`);
  return (
    <View style={styles.side}>
      <View style={styles.value}>
        <Text variant="caption" color="secondaryText">
          {t(`forms.clash.${side}.title`)}
        </Text>
        {typeof value === 'object' ? value : <Text variant="strong">{value || '—'}</Text>}
      </View>
      <Button
        compact
        variant="secondary"
        title={title}
        label={`${label}: ${title}`}
        onPress={onChoose}
      />
    </View>
  );
}

/** Both values of a field that someone else changed too, each a text or an element. */
export function Clash({ label, mine, theirs, onChoose }) {
  return (
    <View role="alert">
      <Notice tone="warning" icon={TriangleAlert} message={t('forms.clash.help')}>
        <Side side="theirs" label={label} value={theirs} onChoose={() => onChoose(false)} />
        <Side side="mine" label={label} value={mine} onChoose={() => onChoose(true)} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  side: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    marginTop: space.xxs,
    padding: space.sm,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  value: { flexShrink: 1, gap: 2 },
});
