// The native side of expo-background-task. The library's own JavaScript runs on top of it.
import { AppState } from 'react-native';
import { hardware } from '../hardware';
import { definedTasks } from './taskManager';

const AVAILABLE = 2;

export default {
  getStatusAsync: async () => AVAILABLE,

  async registerTaskAsync(name, options) {
    hardware.wakeUp = { name, options };
  },

  async unregisterTaskAsync(name) {
    if (hardware.wakeUp?.name !== name) throw new Error(`Task '${name}' not found`);
    hardware.wakeUp = null;
  },
};

/** The delay is over and there is a network. Gives the task's result, if the system runs it. */
export async function wakeApp() {
  if (!hardware.wakeUp || AppState.currentState === 'active') return undefined;
  const run = definedTasks.get(hardware.wakeUp.name);
  // The system unregisters a task that the bundle has not defined.
  if (!run) return void (hardware.wakeUp = null);
  return run({ data: {}, error: null });
}
