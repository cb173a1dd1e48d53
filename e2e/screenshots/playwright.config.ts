import {defineConfig} from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testIgnore: [],
  timeout: 600_000,
  use: {deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1)},
});
