import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'poll-notifications';
// The shortest interval that Android accepts. The default is 12 hours or more.
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Defines what the background task runs. Call it at module level: the system starts the bundle
 * for this task without rendering the app.
 */
export function defineBackgroundTask(runTask) {
  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch {
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
}

export const backgroundTask = {
  register: () =>
    BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregister: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
