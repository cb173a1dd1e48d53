import type {Page} from '@playwright/test';

/** Drops timeouts of 2 s or more, so that a toast is visible in all four screenshots. */
export function disableToastTimeout(page: Page): Promise<void> {
  return page.evaluate(() => {
    const {setTimeout} = window;
    Object.assign(window, {
      setTimeout: (callback: TimerHandler, delayMs = 0) =>
        delayMs < 2000 ? setTimeout(callback, delayMs) : 0,
    });
  });
}
