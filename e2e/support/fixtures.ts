import {test as baseTest, expect, type Page} from '@playwright/test';
import type {FirstLaunchOptions} from '../../dev/preview/deviceControls';

export const TODAY = '2027-01-08';

/** Development notices from libraries that do not apply to a phone or to our code. */
const LIBRARY_NOTICES = [
  /props\.pointerEvents is deprecated/,
  /Reduced motion setting is enabled/,
];

/** Chromium logs every 4xx and 5xx response and every aborted request. */
const NETWORK_LOG = /^Failed to load resource/;

interface DeviceOptions extends FirstLaunchOptions {
  /** Local time at launch. Defaults to 09:41 on `TODAY`. */
  now?: string;
}

export type OpenDevice = (options?: DeviceOptions) => Promise<Page>;

/** Each `openDevice` call is a separate phone. A console error or warning fails the test. */
export const test = baseTest.extend<{
  openDevice: OpenDevice;
  expectedConsoleMessage: RegExp | null;
}>({
  expectedConsoleMessage: [null, {option: true}],

  openDevice: async ({browser, expectedConsoleMessage}, provideFixture) => {
    const pages: Page[] = [];
    const consoleMessages: string[] = [];

    await provideFixture(
      async ({now = `${TODAY}T09:41:00`, deviceState, seed} = {}) => {
        const page = await (await browser.newContext()).newPage();
        pages.push(page);
        page.on('pageerror', error =>
          consoleMessages.push(String(error.stack)),
        );
        page.on('console', message => {
          if (['error', 'warning'].includes(message.type())) {
            consoleMessages.push(message.text());
          }
        });

        const clockOffsetMs = new Date(now).getTime() - Date.now();
        await page.addInitScript(
          options => {
            window.firstLaunchOptions = options;
          },
          {seed, deviceState: {clockOffsetMs, ...deviceState}},
        );
        await page.goto(`${process.env.PREVIEW_URL}?bars`);
        await page.waitForFunction(() => Boolean(window.deviceControls));
        return page;
      },
    );

    await Promise.all(pages.map(page => page.context().close()));
    const ignoredPatterns = [
      ...LIBRARY_NOTICES,
      NETWORK_LOG,
      expectedConsoleMessage,
    ];
    expect(
      consoleMessages.filter(
        message => !ignoredPatterns.some(pattern => pattern?.test(message)),
      ),
    ).toEqual([]);
  },
});

export {expect};
