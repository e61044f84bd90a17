import { AppRegistry, DeviceEventEmitter } from 'react-native';
import NativeBackgroundFetch from 'react-native-background-fetch/src/NativeBackgroundFetch';
import { nativeBackgroundFetch } from '../../src/services/native/backgroundFetch';

jest.mock('react-native-background-fetch/src/NativeBackgroundFetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
}));

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

function dispatchHeadlessEvent(event: object) {
  const [, getTask] = registerHeadlessTask.mock.lastCall!;
  return getTask()(event);
}

beforeEach(() => jest.clearAllMocks());

test('schedules the task every 15 minutes, also after termination and reboot', async () => {
  await nativeBackgroundFetch.registerTask(jest.fn());

  expect(NativeBackgroundFetch.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      minimumFetchInterval: 15,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    }),
  );
});

test('runs the headless task before configuration completes', async () => {
  const task = jest.fn();
  void nativeBackgroundFetch.registerTask(task);

  await dispatchHeadlessEvent({ taskId: 'task-1', timeout: false });

  expect(task).toHaveBeenCalledTimes(1);
});

test('finishes a task that rejects', async () => {
  await nativeBackgroundFetch.registerTask(jest.fn().mockRejectedValue(new Error('disk full')));

  await Promise.allSettled([dispatchHeadlessEvent({ taskId: 'task-1', timeout: false })]);

  expect(NativeBackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('aborts and finishes a running task at the system timeout', async () => {
  const task = jest.fn((_signal: AbortSignal) => new Promise<void>(() => {}));
  await nativeBackgroundFetch.registerTask(task);

  DeviceEventEmitter.emit('fetch', { taskId: 'task-1', timeout: false });
  DeviceEventEmitter.emit('fetch', { taskId: 'task-1', timeout: true });

  expect(task.mock.lastCall![0].aborted).toBe(true);
  expect(NativeBackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});
