import { translator } from '@freight/domain/text/translate';
import { useMemo, useSyncExternalStore } from 'react';
import { getLanguage, subscribeToLanguage } from '../language';

export const useLanguage = () => useSyncExternalStore(subscribeToLanguage, getLanguage);

/** `t(key, params)` over the `texts.js` of the caller's folder. */
export function useTexts(texts) {
  const language = useLanguage();
  return useMemo(() => translator(texts, language), [texts, language]);
}
