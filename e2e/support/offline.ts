import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { ApiUser } from './ApiUser';
import { API_URL } from './environment';

/** Cuts the app off from the API but not from the preview's own files, so that it can restart. */
export async function setConnection(page: Page, isOnline: boolean) {
  if (isOnline) {
    await page.unroute(`${API_URL}/**`);
  } else {
    await page.route(`${API_URL}/**`, route => route.abort('internetdisconnected'));
  }
  await page.addInitScript(reportConnection, isOnline);
  await page.evaluate(reportConnection, isOnline);
}

function reportConnection(isOnline: boolean) {
  Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
  navigator.connection.dispatchEvent(new Event('change'));
}

export async function waitForSavedRecords(page: Page) {
  const listKeys = () => page.evaluate(() => globalThis.preview.cacheStorage.getAllKeys());
  await expect.poll(listKeys).toContain('records/index');
}

export function buildClientDraft(author: ApiUser, nationalId: string, changes = {}) {
  const { id: authorId, branchId } = author.session.user;
  const fullName = `Client ${nationalId}`;
  return {
    version: 1,
    id: randomUUID(),
    authorId,
    savedAt: new Date().toISOString(),
    type: 'client',
    title: fullName,
    values: { branchId, fullName, nationalId, phone: '0712345678' },
    ...changes,
  };
}

/** Writes drafts as an earlier run of the app would have. They appear after a restart. */
export async function storeDrafts(page: Page, drafts) {
  const entries = drafts.map(draft => [
    `draft/${draft.authorId}/${draft.id}`,
    JSON.stringify(draft),
  ]);
  await page.evaluate(
    values => globalThis.preview.durableStorage.setMany(values),
    Object.fromEntries(entries),
  );
}
