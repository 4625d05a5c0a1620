import { test as base, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { Lender } from './Lender';

/** Logged by the browser or by libraries on the web, not by the app. */
const PREVIEW_MESSAGES = [
  /^Failed to load resource/,
  /^WebSocket connection to/,
  /^props\.pointerEvents is deprecated/,
  /^could not find scrollable ref/,
  /Reduced motion setting is enabled/,
];

export const test = base.extend<{ app: AppDriver; lender: Lender }>({
  /** Fails the test if the app logs an error or a warning. */
  app: async ({ page }, use) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.stack || error.message));
    page.on('console', message => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !PREVIEW_MESSAGES.some(pattern => pattern.test(message.text()))) {
        problems.push(message.text());
      }
    });
    await use(new AppDriver(page));
    expect(problems).toEqual([]);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  lender: async ({}, use) => use(await Lender.create()),
});

export { expect };
