import { regionDate } from '@freight/domain/region';
import { useRegion } from './useCore';
import { useNow } from './useNow';

/** The region's calendar date, as `YYYY-MM-DD`. */
export const useToday = () => regionDate(useNow(60_000), useRegion());
