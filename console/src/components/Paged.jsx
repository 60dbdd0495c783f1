import { Button } from './Button';
import { Loadable } from './Loadable';

/** Draws a `usePagedList`: `children(items)` or `empty`, then the way to the other pages. */
export function Paged({ list, empty, children }) {
  return (
    <>
      <Loadable query={list}>
        {({ items }) => (items.length > 0 ? children(items) : empty)}
      </Loadable>
      {(list.previous || list.next) && (
        <nav className="pager" aria-label="Pages">
          <Button disabled={!list.previous} onClick={list.previous ?? undefined}>
            Previous
          </Button>
          <span className="muted">Page {list.page}</span>
          <Button disabled={!list.next} onClick={list.next ?? undefined}>
            Next
          </Button>
        </nav>
      )}
    </>
  );
}
