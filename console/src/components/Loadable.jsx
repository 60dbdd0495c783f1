import { Button } from './Button';
import { Notice } from './Notice';

export function Loading() {
  return (
    <div className="loading" role="status" aria-label="Loading">
      <span />
      <span />
      <span />
    </div>
  );
}

/** Draws an SWR query. When a refresh fails, what was loaded stays on screen under the error. */
export function Loadable({ query: { data, error, mutate }, children }) {
  return (
    <>
      {error && (
        <Notice tone="error" action={<Button onClick={() => mutate()}>Try again</Button>}>
          {error.message} {data && 'What you see may be out of date.'}
        </Notice>
      )}
      {data ? children(data) : !error && <Loading />}
    </>
  );
}
