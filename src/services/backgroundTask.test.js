import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { backgroundTask, defineBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
}));

function defineTask(runTask) {
  defineBackgroundTask(runTask);
  const [name, execute] = TaskManager.defineTask.mock.lastCall;
  return { name, execute };
}

test('the defined task is registered with a 15-minute interval', async () => {
  const { name } = defineTask(async () => {});

  await backgroundTask.register();

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
});

test('a completed run reports success', async () => {
  const { execute } = defineTask(async () => {});

  expect(await execute()).toBe(BackgroundTask.BackgroundTaskResult.Success);
});

test('a failed run reports failure', async () => {
  const { execute } = defineTask(() => Promise.reject(new Error('Server unreachable')));

  expect(await execute()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});
