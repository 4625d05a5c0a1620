import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { STORAGE_DIRECTORY } from './environment';

const MAIL_DIRECTORY = path.join(STORAGE_DIRECTORY, 'mail');

function findEmail(recipient: string) {
  const names = existsSync(MAIL_DIRECTORY) ? readdirSync(MAIL_DIRECTORY) : [];
  return names
    .map(name => readFileSync(path.join(MAIL_DIRECTORY, name), 'utf8'))
    .find(email => email.includes(`To: ${recipient}`));
}

/** The source of the email that the worker's development mailer saves for `recipient`. */
export async function waitForEmail(recipient: string) {
  await expect.poll(() => findEmail(recipient), { timeout: 60_000 }).toBeDefined();
  return findEmail(recipient);
}
