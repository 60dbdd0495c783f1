import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../content';
import { BarText, colors, sizes, space, Text } from '../../design-system';
import { IconButton } from './Button';

export function Header({ title, subtitle, onBack, action }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + space.xxs }]}>
      <View style={styles.side}>
        {onBack && (
          <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => onBack()} />
        )}
      </View>
      <View style={styles.titles}>
        <BarText>
          <Text role="heading" weight="medium" align="center" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="secondaryText" align="center" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </BarText>
      </View>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xxs,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
    backgroundColor: colors.page,
  },
  side: { minWidth: sizes.target, minHeight: sizes.target },
  titles: { flex: 1 },
});
