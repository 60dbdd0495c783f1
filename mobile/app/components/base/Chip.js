import { STATUS_TONES } from '@freight/domain/palette';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { Icon, radius, space, STATUS_ICONS, Text, tones } from '../../design-system';

export function Chip({ label, icon, tone = 'neutral', numberOfLines, style }) {
  const { text, tint } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: tint, borderColor: `${text}26` }, style]}>
      {icon && <Icon icon={icon} size={14} color={text} />}
      <Text variant="label" color={text} numberOfLines={numberOfLines} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function StatusChip({ status, style }) {
  return (
    <Chip
      label={t(`labels.status.${status}`)}
      icon={STATUS_ICONS[status]}
      tone={STATUS_TONES[status]}
      style={style}
    />
  );
}

export const WaitingChip = () => <Chip label={t('common.waitingToSend')} icon={Clock} />;

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xxs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
