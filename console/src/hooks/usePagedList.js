import useSWR from 'swr';
import { useViewState } from './useView';

const PAGE_ROWS = 50;

export function withQuery(path, params) {
  const given = Object.entries(params).filter(([, value]) => value != null && value !== '');
  return given.length > 0 ? `${path}?${new URLSearchParams(given)}` : path;
}

/** One page of a server list at a time. Changing the filters returns to the first page. */
export function usePagedList(path, filters = {}, options = {}) {
  const { pageRows = PAGE_ROWS, ...swrOptions } = options;
  const list = withQuery(path, filters);
  const [trail, setTrail] = useViewState(`pages:${path}`, { list, cursors: [] });
  const cursors = trail.list === list ? trail.cursors : [];
  const { data, error, mutate } = useSWR(
    withQuery(path, { ...filters, limit: pageRows, cursor: cursors.at(-1) }),
    swrOptions,
  );
  const goTo = (next) => () => setTrail({ list, cursors: next });
  return {
    data,
    error,
    mutate,
    page: cursors.length + 1,
    previous: cursors.length > 0 ? goTo(cursors.slice(0, -1)) : null,
    next: data?.nextCursor ? goTo([...cursors, data.nextCursor]) : null,
  };
}
