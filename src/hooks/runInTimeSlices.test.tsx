import {runInTimeSlices} from './runInTimeSlices';

function* createTask(stepDurationMs) {
  for (const fraction of [0.25, 0.5, 0.75]) {
    jest.setSystemTime(Date.now() + stepDurationMs);
    yield fraction;
  }
  return 'result';
}

it('finishes a task shorter than one slice without waiting for a frame', async () => {
  await expect(runInTimeSlices(createTask(10), jest.fn())).resolves.toBe(
    'result',
  );
});

it('reports progress at the end of each 50 ms slice', async () => {
  const onProgress = jest.fn();

  void runInTimeSlices(createTask(25), onProgress);
  await jest.runAllTimersAsync();

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

it('rejects after a pause when signal is aborted', async () => {
  const controller = new AbortController();

  const result = runInTimeSlices(
    createTask(50),
    () => controller.abort(),
    controller.signal,
  );

  await Promise.all([
    expect(result).rejects.toThrow('signal was aborted'),
    jest.runAllTimersAsync(),
  ]);
});
