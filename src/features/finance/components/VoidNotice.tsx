import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { toLocalDate } from '@/lib/dates';
import { Notice } from '@/ui';

type VoidNoticeProps = Pick<Schemas['ExpenseSummary'], 'voidedAt' | 'voidReason'>;

export function VoidNotice({ voidedAt, voidReason }: VoidNoticeProps) {
  const { t } = useTranslation();
  if (!voidedAt || !voidReason) {
    return null;
  }
  const title = t('finance.void.on', { day: toLocalDate(voidedAt) });
  return <Notice tone="warning" title={title} message={voidReason} />;
}
