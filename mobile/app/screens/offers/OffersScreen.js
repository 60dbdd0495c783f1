import { useScrollToTop } from '@react-navigation/native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, contentStyle, IconButton, pullToRefresh, Screen } from '../../components/base';
import { EmptyState, ErrorState, Notice, Sheet, toast } from '../../components/feedback';
import { ListHeading } from '../../components/offers/ListHeading';
import { MoreRows } from '../../components/offers/MoreRows';
import { OfferCard } from '../../components/offers/OfferCard';
import { OfferSkeleton } from '../../components/offers/OfferSkeleton';
import { SearchBar } from '../../components/offers/SearchBar';
import { t } from '../../content';
import { formatAge } from '../../content/format';
import { radius, shadows, space } from '../../design-system';
import { useCommands, useOnline } from '../../hooks/useCore';
import { usePaging } from '../../hooks/usePaging';
import { useRefresher } from '../../hooks/useRefresher';
import { useToday } from '../../hooks/useToday';
import { hasFilters, NO_FILTERS, searchKey } from '../../services/features/offers/search';
import {
  selectHasNewOffers,
  selectOfferList,
  selectSavedSearch,
  selectSearch,
} from '../../services/features/offers/slice';
import { SavedLanes } from './SavedLanes';

function NoOffers({ list, search, load }) {
  const { changeSearch } = useCommands().offers;
  const online = useOnline();
  const saved = useSelector(selectSavedSearch);
  const changeTo = (title, changes) => ({
    title: t(title),
    variant: 'secondary',
    onPress: () => changeSearch(changes),
  });

  if (list) {
    const isFiltered = hasFilters(search);
    return (
      <EmptyState
        icon={SearchX}
        title={t('offers.noMatch')}
        message={t(isFiltered ? 'offers.noMatchHelp' : 'offers.noneOpenHelp')}
        action={isFiltered && changeTo('offers.clearFilters', NO_FILTERS)}
      />
    );
  }
  if (!online) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('offers.searchOffline')}
        message={t('offers.searchOfflineHelp')}
        action={saved && changeTo('offers.showSaved', saved)}
      />
    );
  }
  if (load.error && !load.loading) {
    return <ErrorState message={load.error.message} onRetry={load.refresh} />;
  }
  return <OfferSkeleton />;
}

export function OffersScreen({ navigation }) {
  const { offers } = useCommands();
  const search = useSelector(selectSearch);
  const list = useSelector(selectOfferList);
  const hasNews = useSelector(selectHasNewOffers);
  const online = useOnline();
  const today = useToday();
  const load = useRefresher('offers');
  const paging = usePaging(offers.loadMore);
  const [areLanesOpen, setLanesOpen] = useState(false);
  const rows = useRef(null);
  useScrollToTop(rows);

  const key = searchKey(search);
  useEffect(() => {
    rows.current.scrollToOffset({ offset: 0, animated: false });
  }, [key]);

  const open = useCallback(
    (offerId) => navigation.navigate('OfferDetail', { offerId }),
    [navigation],
  );

  async function sortBy(sort) {
    if (!(await offers.sortBy(sort))) toast(t('offers.nearestNeedsLocation'), { tone: 'error' });
  }

  function chooseLane(ends) {
    setLanesOpen(false);
    offers.changeSearch(ends);
  }

  function refreshFromTop() {
    rows.current.scrollToOffset({ offset: 0 });
    load.refresh();
  }

  const age = list && formatAge(list.fetchedAt);
  const heading = (
    <View style={styles.heading}>
      <ListHeading
        count={list?.offers.length}
        hasMore={Boolean(list?.nextCursor)}
        sort={search.sort}
        onSort={sortBy}
      />
      {list && online && load.error && <Notice message={t('offers.notRefreshed', { age })} />}
    </View>
  );

  return (
    <Screen
      title={t('common.tabs.Offers')}
      scroll={false}
      offlineText={list && t('offers.offline', { age })}
      action={
        <IconButton
          icon={RefreshCw}
          label={t('common.refresh')}
          disabled={load.refreshing}
          onPress={refreshFromTop}
        />
      }
    >
      <SearchBar
        search={search}
        today={today}
        onChange={offers.changeSearch}
        onOpenLanes={() => setLanesOpen(true)}
      />
      <Sheet
        visible={areLanesOpen}
        title={t('offers.lanes.title')}
        onClose={() => setLanesOpen(false)}
      >
        <SavedLanes search={search} onChoose={chooseLane} />
      </Sheet>
      <FlatList
        ref={rows}
        data={list?.offers}
        keyExtractor={(offer) => offer.id}
        renderItem={({ item }) => (
          <OfferCard
            offer={item}
            showsNet={search.sort === 'netPerKm'}
            today={today}
            onOpen={open}
          />
        )}
        initialNumToRender={4}
        windowSize={9}
        contentContainerStyle={contentStyle}
        refreshControl={pullToRefresh(load.refreshing, load.refresh)}
        onEndReached={paging.load}
        onEndReachedThreshold={1}
        ListHeaderComponent={heading}
        ListEmptyComponent={<NoOffers list={list} search={search} load={load} />}
        ListFooterComponent={
          list?.nextCursor && <MoreRows failed={paging.failed} onRetry={paging.load} />
        }
      />
      {hasNews && online && (
        <Button
          compact
          icon={ArrowUp}
          title={t('offers.news')}
          style={styles.news}
          onPress={refreshFromTop}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.sm },
  news: {
    ...shadows.floating,
    position: 'absolute',
    bottom: space.md,
    alignSelf: 'center',
    borderRadius: radius.pill,
  },
});
