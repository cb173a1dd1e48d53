import * as frames from '@hooks/waitForNextFrame';
import {flushUpdates} from './renderApp';

/** Makes the next sliced task pause at its first step. Returns a function that resumes it. */
export function pauseNextTask(): () => Promise<void> {
  let nowMs = Date.now();
  const getNowMs = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => (nowMs += 50));
  let resolveFrame = () => {};
  const waitForNextFrame = jest
    .spyOn(frames, 'waitForNextFrame')
    .mockImplementation(() => {
      getNowMs.mockRestore();
      waitForNextFrame.mockRestore();
      return new Promise(resolve => (resolveFrame = resolve));
    });
  return () => {
    resolveFrame();
    return flushUpdates();
  };
}
