import { useState } from 'react';

/** A write behind one button: `run`, whether it is under way, and why it failed. */
export function useAction(action) {
  const [state, setState] = useState({ isBusy: false });
  async function run(...args) {
    setState({ isBusy: true });
    try {
      await action(...args);
      setState({ isBusy: false });
    } catch ({ message }) {
      setState({ isBusy: false, problem: message });
    }
  }
  return { ...state, run, forget: () => setState({ isBusy: false }) };
}
