import { useTexts } from '../hooks/useTexts';
import { Button } from './Button';
import { Loadable } from './Loadable';
import { texts } from './texts';

/** Draws a `usePagedList`: `children(items)` or `empty`, then the way to the other pages. */
export function Paged({ list, empty, children }) {
  const t = useTexts(texts);
  return (
    <>
      <Loadable query={list}>
        {({ items }) => (items.length > 0 ? children(items) : empty)}
      </Loadable>
      {(list.previous || list.next) && (
        <nav className="pager" aria-label={t('pages')}>
          <Button disabled={!list.previous} onClick={list.previous ?? undefined}>
            {t('previous')}
          </Button>
          <span className="muted">{t('page', { number: list.page })}</span>
          <Button disabled={!list.next} onClick={list.next ?? undefined}>
            {t('next')}
          </Button>
        </nav>
      )}
    </>
  );
}
