import { useEffect, useState } from 'react';
import { logError } from '../../device/errorLog';
import { useCommands, useOnline } from '../useCore';

/** A service's `links`, null until they have loaded, with `make()`, `revoke(id)` and `reload()`. */
export function useCustomerLinks(serviceId) {
  const { listLinks, makeLink, revokeLink } = useCommands().sharing;
  const online = useOnline();
  const [links, setLinks] = useState(null);
  const [round, setRound] = useState(0);
  const [failedRound, setFailedRound] = useState(null);
  const reload = () => setRound((last) => last + 1);

  useEffect(() => {
    let isLatest = true;
    listLinks(serviceId).then(
      (loaded) => isLatest && setLinks(loaded),
      (error) => {
        logError('sharing/links', error);
        setFailedRound(round);
      },
    );
    return () => void (isLatest = false);
  }, [listLinks, serviceId, online, round]);

  const without = (id) => (shown) => (shown ?? []).filter((link) => link.id !== id);

  return {
    links,
    hasFailed: !links && failedRound === round,
    reload,
    async make() {
      const link = await makeLink(serviceId).finally(reload);
      setLinks((shown) => [link, ...without(link.id)(shown)]);
      return link;
    },
    async revoke(id) {
      await revokeLink(serviceId, id).finally(reload);
      setLinks(without(id));
    },
  };
}
