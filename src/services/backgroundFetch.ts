/** `signal` aborts when the operating system ends the task's execution time. */
export type BackgroundTask = (signal: AbortSignal) => Promise<void>;

export interface BackgroundFetchService {
  /**
   * Runs `task` about every 15 minutes, on Android also after the app was closed.
   * Rejects when background execution is switched off for the app.
   */
  registerTask(task: BackgroundTask): Promise<void>;
  isAvailable(): Promise<boolean>;
}
