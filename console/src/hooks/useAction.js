import { useState } from 'react';

/** A write behind one button: `run`, whether it is under way, and why it failed. */
export function useAction(action) {
  const [{ isBusy, error }, setState] = useState({ isBusy: false });
  async function run(...args) {
    setState({ isBusy: true });
    try {
      await action(...args);
      setState({ isBusy: false });
    } catch (error) {
      setState({ isBusy: false, error });
    }
  }
  return { isBusy, problem: error?.message, run, forget: () => setState({ isBusy: false }) };
}
