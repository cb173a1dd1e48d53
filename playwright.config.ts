import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/findChromium';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  outputDir: `${__dirname}/output/playwright`,
  globalSetup: `${__dirname}/e2e/support/globalSetup.ts`,
  tsconfig: `${__dirname}/tsconfig.json`,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    actionTimeout: 20_000,
    viewport: {width: 390, height: 844},
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: {executablePath: findChromium()},
  },
});
