import { EmptyState, ErrorState } from './EmptyState';
import { SkeletonCards } from './Skeleton';

/** What a list with no rows shows, given its refresher. The other props are the empty state's. */
export function ListState({ load, ...empty }) {
  if (load.loaded) return <EmptyState {...empty} />;
  if (!load.error || load.refreshing) return <SkeletonCards />;
  return <ErrorState message={load.error.message} onRetry={load.refresh} />;
}
