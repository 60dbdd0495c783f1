import { useTexts } from '../hooks/useTexts';
import { Button } from './Button';
import { Notice } from './Notice';
import { texts } from './texts';

function Loading() {
  const t = useTexts(texts);
  return (
    <div className="loading" role="status" aria-label={t('loading')}>
      <span />
      <span />
      <span />
    </div>
  );
}

/** Draws an SWR query. When a refresh fails, what was loaded stays on screen under the error. */
export function Loadable({ query: { data, error, mutate }, children }) {
  const t = useTexts(texts);
  return (
    <>
      {error && (
        <Notice tone="error" action={<Button onClick={() => mutate()}>{t('retry')}</Button>}>
          {error.message} {data && t('outOfDate')}
        </Notice>
      )}
      {data ? children(data) : !error && <Loading />}
    </>
  );
}
