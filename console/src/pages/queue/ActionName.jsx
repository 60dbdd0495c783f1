import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

/** "Silent truck: snoozed". */
export function ActionName({ kind, action }) {
  const t = useTexts(texts);
  return [t(`kinds.${kind}`), t(`done.${action}`)].join(': ');
}
