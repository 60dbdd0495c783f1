import { useSearchParams } from 'wouter';
import { useRememberedQuery } from './useView';

/** Filters kept in the address, so that Back and a reload return to the same list. */
export function useUrlFilters(defaults) {
  const [params, setParams] = useSearchParams();
  useRememberedQuery(params.toString());
  const filters = Object.fromEntries(
    Object.entries(defaults).map(([name, value]) => [name, params.get(name) ?? value]),
  );
  const setFilters = (changed) => setParams({ ...filters, ...changed }, { replace: true });
  return [filters, (name, value) => setFilters({ [name]: value }), setFilters];
}
