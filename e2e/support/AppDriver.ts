import { expect, type Page } from '@playwright/test';
import type { ApiUser } from './ApiUser';
import { PREVIEW_URL } from './environment';

type Name = string | RegExp;

// Screens under the one on top stay mounted, hidden from assistive technology.
const NOT_COVERED = ':not([aria-hidden="true"] *):visible';

/** Operates the app as a user would. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Opens the app on Home as `user`, or on the sign-in screen without one. */
  async open(user?: ApiUser) {
    const session = JSON.stringify({ version: 1, state: user?.session });
    const localStorage = user ? [{ name: 'session', value: session }] : [];
    await this.page.goto('about:blank');
    await this.page
      .context()
      .setStorageState({ cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] });
    await this.restart();
  }

  /** Starts the app again with what it has stored. */
  async restart() {
    await this.page.goto('/');
    await this.page.waitForFunction(() => globalThis.preview?.navigationRef.isReady());
  }

  /** Jumps to a route, for the steps that a test is not about. */
  async navigate(name: string, params?: object) {
    await this.page.evaluate(
      route => {
        const { navigationRef } = globalThis.preview;
        const { routeNames } = navigationRef.getRootState().routes[0].state ?? {};
        if (routeNames?.includes(route.name)) {
          navigationRef.navigate(
            'Tabs',
            { screen: route.name, params: route.params },
            { pop: true },
          );
        } else {
          navigationRef.navigate(route.name, route.params);
        }
      },
      { name, params },
    );
  }

  /** The last match, which is in the topmost sheet if there is one. A string matches any part. */
  findText(text: Name) {
    return this.page.getByText(text).and(this.page.locator(NOT_COVERED)).last();
  }

  findControl(name: Name) {
    const roles = ['button', 'radio', 'tab', 'switch', 'checkbox'] as const;
    const locators = roles.map(role => this.page.getByRole(role, { name, exact: true }));
    return locators.reduce((union, locator) => union.or(locator)).last();
  }

  findField(label: Name) {
    const fields = this.page.locator(`:is(input, textarea)${NOT_COVERED}`);
    return this.page.getByLabel(label, { exact: true }).and(fields).last();
  }

  /** Presses a control by its whole name. Use a RegExp for a row, whose name is all its text. */
  async press(name: Name) {
    await this.findControl(name).click();
  }

  async fill(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.findField(label).fill(value);
    }
  }

  async pickDate(label: string, date: string) {
    await this.press(new RegExp(`^${label}: `));
    await this.page.getByLabel('Picked date').fill(date);
    await this.press('OK');
  }

  /** Presses the control that opens the camera, photos or file picker, and picks `file`. */
  async pickFile(controlName: Name, file: string | { name: string; mimeType: string; buffer }) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.press(controlName);
    await (await chooser).setFiles(file);
  }

  async expectText(text: Name) {
    await expect(this.findText(text)).toBeVisible();
  }

  async expectNoText(text: Name) {
    await expect(this.findText(text)).toBeHidden();
  }
}
