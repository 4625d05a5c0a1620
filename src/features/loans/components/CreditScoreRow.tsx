import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Badge, Row, Text } from '@/ui';

const tonesByBand = { new: 'info', A: 'success', B: 'success', C: 'warning', D: 'danger' } as const;

export function CreditScoreRow({ score }: { score: Schemas['CreditScore'] }) {
  const { t } = useTranslation();
  const { band, reason, worstDaysLate } = score;
  return (
    <Row gap="sm">
      <Badge
        tone={tonesByBand[band]}
        label={band === 'new' ? t('loans.credit.newBand') : t('loans.credit.band', { band })}
      />
      <Text variant="secondary" color="muted">
        {t(`loans.credit.reasons.${reason}`, { count: worstDaysLate })}
      </Text>
    </Row>
  );
}
