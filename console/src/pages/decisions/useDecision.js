import { useState } from 'react';
import { useConsole } from '../../hooks/useConsole';
import { useServerForm } from '../../hooks/useServerForm';

/**
 * The form of an agent's `action` on a service, which holds only for the service as it was when the
 * form opened. If that has moved on, the dialog shows it as it is now, and a second try names that.
 */
export function useDecision({ service, reload, onClose }, { action, toBody, ...form }) {
  const { session } = useConsole();
  const [version, setVersion] = useState(service.version);

  async function save(values, { id }) {
    const body = { id, version, ...(await toBody(values)) };
    try {
      await session.send('POST', `/ops/services/${service.id}/${action}`, body);
    } catch (error) {
      const shown = error.code === 'service_moved_on' && (await reload());
      if (shown) setVersion(shown.service.version);
      throw error;
    }
  }

  return useServerForm({
    ...form,
    draftName: `${action}.${service.id}`,
    save,
    onSaved() {
      onClose();
      reload();
    },
  });
}
