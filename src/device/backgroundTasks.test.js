import BackgroundFetch from 'react-native-background-fetch';
import { backgroundTasks } from './backgroundTasks.js';

jest.mock('react-native-background-fetch', () => ({
  // iOS rejects like this while Background App Refresh is off.
  configure: jest.fn(() => Promise.reject(new Error('1'))),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

const EVENT_SOURCES = {
  'a running app': {
    start: () => BackgroundFetch.configure.mock.lastCall[1]('fetch'),
    expire: () => BackgroundFetch.configure.mock.lastCall[2]('fetch'),
  },
  'the headless task': {
    start: () => emitHeadlessEvent({ timeout: false }),
    expire: () => emitHeadlessEvent({ timeout: true }),
  },
};

function emitHeadlessEvent({ timeout }) {
  const [headlessTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return headlessTask({ taskId: 'fetch', timeout });
}

beforeEach(() => BackgroundFetch.finish.mockClear());

describe.each(Object.entries(EVENT_SOURCES))('in %s', (_, source) => {
  test('finishes only after the task resolves', async () => {
    let resolveTask;
    backgroundTasks.register(
      () => new Promise(resolve => (resolveTask = resolve)),
    );
    const run = source.start();
    expect(BackgroundFetch.finish).not.toHaveBeenCalled();
    resolveTask();
    await run;
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  });

  test('finishes when the task rejects', async () => {
    backgroundTasks.register(() => Promise.reject(new Error('Task failed')));
    await expect(source.start()).rejects.toThrow('Task failed');
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  });

  test('aborts the task and finishes once at the timeout', async () => {
    backgroundTasks.register(
      ({ signal }) =>
        new Promise(resolve => signal.addEventListener('abort', resolve)),
    );
    const run = source.start();
    await source.expire();
    await run;
    expect(BackgroundFetch.finish).toHaveBeenCalledTimes(1);
  });
});
