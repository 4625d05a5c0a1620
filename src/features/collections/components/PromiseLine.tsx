import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatShortDate } from '@/lib/dates';
import { Column, getStateTone, Icon, Row, Text } from '@/ui';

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
    <Row gap="sm">
      <Icon name={iconsByStatus[promiseStatus]} size={18} color={tone} />
      <Column isFlexible>
        <Text variant="caption" weight="semibold" color={tone}>
          {t(`collections.promises.${promiseStatus}`)}
        </Text>
        <Text variant="caption" color="muted">
          {terms}
        </Text>
      </Column>
    </Row>
  );
}
