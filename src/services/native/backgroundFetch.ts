import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';
import type { BackgroundFetchService, BackgroundTask } from '../backgroundFetch';

const CONFIG: BackgroundFetchConfig = {
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
};

async function registerTask(task: BackgroundTask): Promise<void> {
  const controllersByTaskId = new Map<string, AbortController>();

  function finishTask(taskId: string): void {
    controllersByTaskId.get(taskId)?.abort();
    controllersByTaskId.delete(taskId);
    BackgroundFetch.finish(taskId);
  }

  async function runTask(taskId: string): Promise<void> {
    const controller = new AbortController();
    controllersByTaskId.set(taskId, controller);
    try {
      await task(controller.signal);
    } finally {
      if (!controller.signal.aborted) {
        finishTask(taskId);
      }
    }
  }

  // Registered before the first await: after a cold start, Android calls it once the bundle has run.
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );
  await BackgroundFetch.configure(CONFIG, runTask, finishTask);
}

export const nativeBackgroundFetch: BackgroundFetchService = {
  registerTask,
  isAvailable: async () => (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE,
};
