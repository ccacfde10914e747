import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  // Without a GPU every shader runs in software, which is slow on a busy machine.
  timeout: 240_000,
  expect: { timeout: 45_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 800 },
    hasTouch: true,
    permissions: ['camera', 'clipboard-read', 'clipboard-write'],
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
