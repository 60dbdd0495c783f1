import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../design-system';
import { Banner } from '../feedback/Banner';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { Header } from './Header';
import { KeyboardFrame } from './KeyboardFrame';

/** The gutter and gaps of a screen's content, for a list that brings its own scrolling. */
export const contentStyle = { flexGrow: 1, gap: space.sm, padding: space.md };

export function pullToRefresh(refreshing, onRefresh) {
  return (
    <RefreshControl
      refreshing={Boolean(refreshing)}
      onRefresh={onRefresh}
      tintColor={colors.link}
      colors={[colors.link]}
    />
  );
}

/**
 * Header, banners, content and a pinned `footer`, clear of the keyboard and system bars.
 * The content scrolls; pass `scroll={false}` when it is a FlatList.
 */
export function Screen({
  title,
  subtitle,
  onBack,
  action,
  offlineText,
  footer,
  scroll = true,
  scrollRef,
  refreshing,
  onRefresh,
  children,
}) {
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottom = { paddingBottom: aboveTabs ? 0 : insets.bottom };
  return (
    <View style={[styles.screen, bottom, footer && styles.underFooter]}>
      <KeyboardFrame>
        <Header title={title} subtitle={subtitle} onBack={onBack} action={action} />
        <OfflineBanner text={offlineText} />
        <Banner />
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            style={styles.screen}
            contentContainerStyle={contentStyle}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && pullToRefresh(refreshing, onRefresh)}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.screen}>{children}</View>
        )}
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </KeyboardFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  underFooter: { backgroundColor: colors.card },
  footer: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
});
