import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList } from 'react-native';
import { contentStyle, pullToRefresh } from '../base/Screen';
import { EmptyState, ErrorState } from './EmptyState';
import { SkeletonCards } from './Skeleton';

function NoCards({ load, empty }) {
  if (load.loaded) return <EmptyState {...empty} />;
  if (!load.error || load.refreshing) return <SkeletonCards />;
  return <ErrorState message={load.error.message} onRetry={load.refresh} />;
}

/**
 * A tab's list, which draws only the cards near the screen. `load` is its refresher and `empty`
 * the empty state's props. The rest are FlatList's, and each row has an `id`.
 */
export function CardList({ load, empty, contentContainerStyle, ...list }) {
  const rows = useRef(null);
  useScrollToTop(rows);
  return (
    <FlatList
      ref={rows}
      initialNumToRender={5}
      windowSize={9}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      refreshControl={pullToRefresh(load.refreshing, load.refresh)}
      ListEmptyComponent={<NoCards load={load} empty={empty} />}
      {...list}
    />
  );
}
