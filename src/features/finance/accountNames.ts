import { t } from 'i18next';
import type { Schemas } from '@/api/types';

/** A standard account's name in the user's language. A category's account keeps its own name. */
export function getAccountName(account: Pick<Schemas['AccountSummary'], 'key' | 'name'>): string {
  return account.key ? t(`finance.accountNames.${account.key}`) : account.name;
}
