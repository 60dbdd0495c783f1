import { useId } from 'react';
import useSWRImmutable from 'swr/immutable';
import { useConsole } from '../../hooks/useConsole';

/**
 * An offer for a form to start from. Its key is for this visit alone: the form must not start from a
 * cached copy, and what a save names as seen must not move on by itself.
 */
export function useOffer(id) {
  const { session } = useConsole();
  return useSWRImmutable(`visit${useId()}`, () => session.get(`/ops/offers/${id}`));
}
