import { useRef, useState } from 'react';
import { toast } from '../components/feedback';
import { logError } from '../device/errorLog';
import { explain } from '../services/kernel/errors';

/** What to tell the user of a failure. A bug is logged, and its own words are never shown. */
export function messageFor(error) {
  logError('action', error);
  return explain(error).message;
}

export function showError(error) {
  // What failed because its account signed out is nothing to the next one.
  if (error.code !== 'session_closed') toast(messageFor(error), { tone: 'error' });
}

/** Returns `[run, busy]`. A second tap while it runs does nothing, and a failure is shown. */
export function useAction(work, onError = showError) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(...details) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work(...details);
    } catch (error) {
      onError(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return [run, busy];
}
