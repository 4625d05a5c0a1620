/** Captures a screen or sheet in each theme, size and state, and checks its accessibility. */
import AxeBuilder from '@axe-core/playwright';
import type { Page, Route } from '@playwright/test';
import { ApiUser } from './ApiUser';
import type { AppDriver } from './AppDriver';
import { API_URL } from './environment';
import { expect, test } from './fixtures';

interface Scene {
  name: string;
  /** The demo user. Null stays signed out. Defaults to the administrator. */
  role?: Parameters<typeof ApiUser.signInToDemo>[0] | null;
  /** Brings the screen or sheet up, in English. It must not change the demo data. */
  open: (app: AppDriver, user: ApiUser) => Promise<unknown>;
  /** For a screen or sheet that loads nothing, and so has no loading, empty or error state. */
  isStatic?: boolean;
}

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
const TALL_PHONE = { width: 390, height: 1500 };
const SETTLE_MILLISECONDS = 450;

const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
  'role-img-alt',
];

const responsesByState: Record<string, (route: Route) => unknown> = {
  empty: async route => {
    const response = await route.fetch();
    const isJson = response.headers()['content-type'] === 'application/json';
    const body = isJson ? await response.json() : {};
    const json = body.items && { ...body, items: [], nextCursor: null };
    await route.fulfill({ response, json });
  },
  error: route => route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  loading: () => {},
};

export function captureScenes(feature: string, scenes: Scene[]) {
  for (const { name, role = 'admin', open, isStatic } of scenes) {
    test(`${feature}/${name}`, async ({ app, page }) => {
      const user = role ? await ApiUser.signInToDemo(role) : undefined;
      await app.open(user);
      await open(app, user);
      const capture = (variant: string) => savePicture(page, `${feature}/${name}.${variant}`);
      await captureVariants(page, capture);
      if (!isStatic) {
        await captureStates(page, capture);
      }
    });
  }
}

async function captureVariants(page: Page, capture: (variant: string) => Promise<void>) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await capture(colorScheme);
    await checkAccessibility(page);
  }
  await page.setViewportSize(TALL_PHONE);
  await capture('tall');
  await page.setViewportSize(SMALL_PHONE);
  await setLanguage(page, 'sw');
  await capture('small-swahili');
  await page.setViewportSize(PHONE);
  await setLanguage(page, 'en');
}

async function captureStates(page: Page, capture: (variant: string) => Promise<void>) {
  await page.context().setOffline(true);
  await capture('offline');
  await page.context().setOffline(false);
  for (const [state, respond] of Object.entries(responsesByState)) {
    await waitForRequests(page);
    await page.route(url => url.origin === API_URL && url.pathname !== '/branches', respond);
    await page.evaluate(async () => {
      await globalThis.preview.cacheStorage.clear();
      void globalThis.preview.queryClient.resetQueries();
    });
    await capture(state);
  }
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

async function savePicture(page: Page, name: string) {
  await page.waitForTimeout(SETTLE_MILLISECONDS);
  if (!name.endsWith('.loading')) {
    await waitForRequests(page);
  }
  await page.screenshot({ path: `screenshots/${name}.png` });
}

async function waitForRequests(page: Page) {
  // A response can mount a component that sends another request.
  while (await page.evaluate(() => globalThis.preview.queryClient.isFetching())) {
    await page.waitForTimeout(SETTLE_MILLISECONDS);
  }
}

function setLanguage(page: Page, language: string) {
  return page.evaluate(changes => globalThis.preview.updatePreferences(changes), { language });
}

async function checkAccessibility(page: Page) {
  const builder = new AxeBuilder({ page }).withRules(ACCESSIBILITY_RULES).exclude('iframe');
  const { violations } = await builder.setLegacyMode().analyze();
  const failures = violations.flatMap(({ id, nodes }) =>
    nodes.map(
      node => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')} ${node.any[0]?.message}`,
    ),
  );
  expect.soft(failures).toEqual([]);
}
