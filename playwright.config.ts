import { defineConfig } from '@playwright/test';
import { API_URL, findChromium, PREVIEW_URL, serverEnvironment } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Africa/Nairobi',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // A phone does not hint text, which would change its spacing.
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screens.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      command: 'poetry -C server run python -m dev.prepare --reset && npm run --silent dev:server',
      url: `${API_URL}/openapi.json`,
      env: serverEnvironment,
      timeout: 240_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5_000 },
    },
    {
      command: 'npm run --silent dev:preview',
      url: `${PREVIEW_URL}/dev/preview/index.bundle?platform=web&dev=true`,
      env: serverEnvironment,
      timeout: 300_000,
    },
  ],
});
