import { useTranslation } from 'react-i18next';
import { isConnectionError } from '@/api/ApiError';
import { isZero } from '@/lib/money';
import { Button, Card, Column, Divider, Money, ProgressBar, QueryView, Row, Text } from '@/ui';
import { useCreditProfile } from '../api';
import { CreditScoreRow } from './CreditScoreRow';

interface CreditProfileCardProps {
  clientId: string;
  /** Undefined for a user who may not change the limit. */
  onAdjustLimit?: () => void;
}

export function CreditProfileCard({ clientId, onAdjustLimit }: CreditProfileCardProps) {
  const { t } = useTranslation();
  const query = useCreditProfile(clientId);
  // Offline, the banner already explains why this card is missing.
  if (!query.data && isConnectionError(query.error)) {
    return null;
  }
  return (
    <QueryView query={query} skeletonRowCount={1}>
      {({ availableLimit, canBorrow, creditLimit, limitUsedPct, score }) => (
        <Card>
          <Row wraps gap="sm" justify="space-between">
            <Column>
              <Text variant="secondary" color="muted">
                {t(canBorrow ? 'loans.credit.available' : 'loans.credit.unused')}
              </Text>
              <Money amount={availableLimit} variant="title" />
            </Column>
            {onAdjustLimit && (
              <Button
                variant="tinted"
                label={t(
                  isZero(creditLimit) ? 'loans.credit.setLimit' : 'loans.credit.adjustLimit',
                )}
                onPress={onAdjustLimit}
              />
            )}
          </Row>
          <Column gap="xs">
            <ProgressBar
              ratio={limitUsedPct / 100}
              label={t('loans.credit.limitUsed')}
              color={limitUsedPct === 100 ? 'warning' : 'primary'}
            />
            <Text isTabular variant="caption" color="muted">
              {isZero(creditLimit)
                ? t('loans.credit.noLimit')
                : t('loans.credit.usedOfLimit', { percentage: limitUsedPct, limit: creditLimit })}
            </Text>
          </Column>
          <Divider />
          <CreditScoreRow score={score} />
        </Card>
      )}
    </QueryView>
  );
}
