import type { BackgroundFetchService, BackgroundTask } from '../../src/services/backgroundFetch';

const EXECUTION_TIMEOUT_MS = 30_000;

let registeredTask: BackgroundTask | undefined;

export async function runBackgroundTask(): Promise<void> {
  await registeredTask?.(AbortSignal.timeout(EXECUTION_TIMEOUT_MS));
}

export const fakeBackgroundFetch: BackgroundFetchService = {
  async registerTask(task) {
    registeredTask = task;
  },
  isAvailable: async () => true,
};
