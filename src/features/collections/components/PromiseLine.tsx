import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatShortDate } from '@/lib/dates';
import { getStateTone, Icon, Row, Text } from '@/ui';

const iconsByStatus = {
  due: 'calendar-clock-outline',
  kept: 'check-circle-outline',
  broken: 'close-circle-outline',
} as const;

/** Renders nothing for a follow-up without a promise. */
export function PromiseLine({ followUp }: { followUp: Schemas['FollowUpSummary'] }) {
  const { t } = useTranslation();
  const { promiseDate, promiseAmount: amount, promiseStatus } = followUp;
  if (!promiseDate || !promiseStatus) {
    return null;
  }
  const tone = getStateTone(promiseStatus);
  const day = formatShortDate(promiseDate);
  const terms = amount
    ? t('collections.promises.amountByDay', { amount, day })
    : t('collections.promises.byDay', { day });
  return (
    <Row gap="xs" align="flex-start">
      <Icon name={iconsByStatus[promiseStatus]} size={16} color={tone} />
      <Text variant="caption" weight="semibold" color={tone}>
        {t(`collections.promises.${promiseStatus}`, { terms })}
      </Text>
    </Row>
  );
}
