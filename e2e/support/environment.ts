import { existsSync } from 'node:fs';
import path from 'node:path';

const apiPort = process.env.E2E_API_PORT ?? '8010';
const previewPort = process.env.E2E_PREVIEW_PORT ?? '8091';
const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///postgres');
databaseUrl.pathname = `mizania_e2e_${apiPort}`;

export const API_URL = `http://localhost:${apiPort}`;
export const PREVIEW_URL = `http://localhost:${previewPort}`;
export const STORAGE_DIRECTORY = path.resolve('test-results/storage');

/** The tests have their own ports, database and files, so they can run beside `npm run dev`. */
export const serverEnvironment = {
  API_PORT: apiPort,
  PREVIEW_PORT: previewPort,
  DATABASE_URL: databaseUrl.href,
  STORAGE_DIRECTORY,
  PASSWORD_HASH_ROUNDS: '4',
  SEED_DEMO_DATA: 'true',
};

/** The headless shell needs half the CPU time of the full browser, but it draws no PDF. */
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const candidates = CHROMIUM_NAMES.flatMap(name =>
    process.env.PATH.split(path.delimiter).map(directory => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}
