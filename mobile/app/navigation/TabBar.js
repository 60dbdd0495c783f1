import BadgePercent from 'lucide-react-native/icons/badge-percent';
import PackageSearch from 'lucide-react-native/icons/package-search';
import Route from 'lucide-react-native/icons/route';
import Truck from 'lucide-react-native/icons/truck';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { Badge, Touchable } from '../components/base';
import { t } from '../content';
import { BAR_TEXT_SCALE, colors, Icon, sizes, space, Text } from '../design-system';

const ICONS = {
  Offers: PackageSearch,
  Trips: Route,
  Vehicles: Truck,
  Benefits: BadgePercent,
  Account: UserRound,
};

/** `badges` holds a count by route name. */
export function TabBar({ state, navigation, insets, badges = {} }) {
  function open(route) {
    // Lists listen for this, to scroll back to their top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const selected = index === state.index;
        const color = selected ? 'link' : 'secondaryText';
        const title = t(`common.tabs.${route.name}`);
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={title}
            aria-selected={selected}
            style={styles.tab}
            onPress={() => open(route)}
          >
            <View>
              <Icon icon={ICONS[route.name]} size="tab" color={color} />
              <Badge count={badges[route.name]} style={styles.badge} />
            </View>
            <Text
              variant="tiny"
              color={color}
              weight={selected ? 'semibold' : 'medium'}
              align="center"
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.xxs,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  // Tabs share the spare width, so that the longest label stays on one line on a small phone.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    minWidth: sizes.tabBar,
    minHeight: sizes.tabBar,
    paddingTop: space.xxs,
  },
  badge: { position: 'absolute', top: -space.xs, left: space.md },
});
