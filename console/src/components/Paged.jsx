import { useTexts } from '../hooks/useTexts';
import { Button } from './Button';
import { Loadable } from './Loadable';
import { texts } from './texts';

/** `previous` and `next` turn the page, and are null where there is none. */
export function Pager({ page, previous, next }) {
  const t = useTexts(texts);
  if (!previous && !next) return null;
  return (
    <nav className="pager" aria-label={t('pages')}>
      <Button disabled={!previous} onClick={previous ?? undefined}>
        {t('previous')}
      </Button>
      <span className="muted">{t('page', { number: page })}</span>
      <Button disabled={!next} onClick={next ?? undefined}>
        {t('next')}
      </Button>
    </nav>
  );
}

/** Draws a `usePagedList`: `children(items)` or `empty`, then the way to the other pages. */
export function Paged({ list, empty, children }) {
  return (
    <>
      <Loadable query={list}>
        {({ items }) => (items.length > 0 ? children(items) : empty)}
      </Loadable>
      <Pager page={list.page} previous={list.previous} next={list.next} />
    </>
  );
}
