import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium';

export default defineConfig({
  outputDir: '../../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: launchOptions('--use-fake-device-for-media-stream', '--deny-permission-prompts'),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
