import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectOffer } from '../../services/features/offers/slice';
import { useCommands } from '../useCore';

/** The offer, kept up to date: undefined while unknown, null when there is none. */
export function useOffer(offerId) {
  const { offers } = useCommands();
  useEffect(() => offers.watch(offerId), [offers, offerId]);
  return useSelector((state) => selectOffer(state, offerId));
}
