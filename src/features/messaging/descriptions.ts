import { t } from 'i18next';
import type { Schemas } from '@/api/types';

/** An automatic template has no name of its own, and is called by its event. */
export function getTemplateName({ name, event }: Schemas['SmsTemplateSummary']): string {
  return name ?? t(`messaging.events.${event}`);
}
