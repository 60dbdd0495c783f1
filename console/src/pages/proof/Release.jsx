import useSWR from 'swr';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

/** Under a photo that the customer gets only once an agent has released it. */
export function Release({ photo: { id, serviceId } }) {
  const t = useTexts(texts);
  const { session } = useConsole();
  const url = `/ops/services/${serviceId}/releases`;
  const { data, mutate } = useSWR(url);
  const { isReleased } = data?.items.find((photo) => photo.id === id) ?? {};
  const { run, isBusy, problem } = useAction(() =>
    session.send('PUT', `${url}/${id}`, { isReleased: !isReleased }).finally(() => mutate()),
  );
  if (isReleased === undefined) return null;
  return (
    <div className="stack release">
      <div>
        <strong>{isReleased ? t('papers.released') : t('papers.held')}</strong>
        {!isReleased && <div className="muted">{t('papers.help')}</div>}
      </div>
      {problem && <Notice tone="error">{problem}</Notice>}
      <Button isDecisive isBusy={isBusy} onClick={run}>
        {isReleased ? t('papers.hold') : t('papers.release')}
      </Button>
    </div>
  );
}
