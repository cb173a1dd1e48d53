import type {Task} from '@bladetime/core';
import {waitForNextFrame} from './waitForNextFrame';

const TIME_SLICE_MS = 50;

/** Runs `task`, letting the screen draw between slices. Rejects once `signal` is aborted. */
export async function runInTimeSlices<Result>(
  task: Task<Result>,
  onProgress: (fraction: number) => void,
  signal?: AbortSignal,
): Promise<Result> {
  let sliceStartMs = Date.now();
  let step = task.next();
  while (!step.done) {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress(step.value);
      await waitForNextFrame();
      sliceStartMs = Date.now();
    }
    if (signal?.aborted) {
      throw new Error('signal was aborted');
    }
    step = task.next();
  }
  return step.value;
}
