import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'send-saved-work';
// The shortest repeat that Android 7 allows. Either system may wait far longer.
const MINUTES_APART = 15;

/** The system wakes the app now and then, when it is not in front and the phone has a network. */
export const wakeUps = {
  /** Call as the bundle loads: the system unregisters a task that fires before it is defined. */
  onWake(handle) {
    TaskManager.defineTask(TASK, async () => {
      await handle();
      return BackgroundTask.BackgroundTaskResult.Success;
    });
  },

  /** Outlives the process. Asking again changes nothing, and does not put off the next wake-up. */
  request: () => BackgroundTask.registerTaskAsync(TASK, { minimumInterval: MINUTES_APART }),

  cancel: () => BackgroundTask.unregisterTaskAsync(TASK),
};
