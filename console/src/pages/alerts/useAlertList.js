import { useSWRConfig } from 'swr';
import { useConsole } from '../../hooks/useConsole';
import { POLLED } from '../../hooks/useLiveUpdates';
import { usePagedList } from '../../hooks/usePagedList';

/** A list whose rows leave it through `act(row, action, body)`. */
export function useAlertList(path, pageRows) {
  const { session } = useConsole();
  const { mutate } = useSWRConfig();
  const list = usePagedList(path, {}, { ...POLLED, pageRows });
  async function act({ id }, action, body) {
    await session.send('POST', `${path}/${id}/${action}`, body);
    list.mutate();
    mutate('/ops/summary');
  }
  return { list, act };
}
