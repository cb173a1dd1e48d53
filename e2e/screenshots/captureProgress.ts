import type {Page} from '@playwright/test';
import {captureScreenAt} from './captureScreen';

/**
 * Runs in the page. Advancing the clock at each read makes every batch outlast a time slice, on a
 * fast machine too. A task waits for a frame between slices, so withholding it then pauses it.
 */
function pauseTask(label: string) {
  const getNowMs = Date.now;
  const requestFrame = window.requestAnimationFrame;
  const callbacks: FrameRequestCallback[] = [];
  let offsetMs = 0;
  Date.now = () => getNowMs() + (offsetMs += 50);
  window.requestAnimationFrame = callback => {
    const bar = document.querySelector(`[aria-label="${label}"]`);
    const isTaskFrame = new Error().stack?.includes('waitForNextFrame');
    return isTaskFrame && Number(bar?.ariaValueNow) >= 30
      ? callbacks.push(callback)
      : requestFrame(callback);
  };
  return {
    isPaused: () => callbacks.length > 0,
    resume() {
      Date.now = () => getNowMs() + offsetMs;
      window.requestAnimationFrame = requestFrame;
      callbacks.forEach(callback => requestFrame(callback));
    },
  };
}

/** Captures the progress bar named `label` partway through the task that `startTask` starts. */
export async function captureProgress(
  page: Page,
  {
    name,
    label,
    startTask,
    whilePaused,
  }: {
    name: string;
    label: string;
    startTask(): Promise<void>;
    whilePaused?(): Promise<void>;
  },
): Promise<void> {
  const pause = await page.evaluateHandle(pauseTask, label);
  await startTask();
  await page.waitForFunction(({isPaused}) => isPaused(), pause, {
    polling: 100,
  });
  const bar = page.getByRole('progressbar', {name: label});
  await captureScreenAt(bar, name);
  await whilePaused?.();
  await pause.evaluate(({resume}) => resume());
  await bar.waitFor({state: 'hidden'});
}
