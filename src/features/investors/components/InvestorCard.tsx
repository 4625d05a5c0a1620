import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { computeRatio, formatMoney, formatPercent } from '@/lib/money';
import { formatPhone } from '@/lib/phone';
import { Avatar, Card, Column, Divider, KeyValue, Money, ProgressBar, Row, Text } from '@/ui';

export function InvestorCard({ investor }: { investor: Schemas['InvestorSummary'] }) {
  const { t } = useTranslation();
  const share = t('investors.share', { share: formatPercent(investor.sharePct) });
  return (
    <Card>
      <Row>
        <Avatar name={investor.name} size={56} />
        <Column isFlexible>
          <Text role="heading" variant="heading">
            {investor.name}
          </Text>
          <Text color="muted">{formatPhone(investor.phone)}</Text>
        </Column>
      </Row>
      <Column gap="xs">
        <Text variant="secondary" color="muted">
          {t('investors.capital')}
        </Text>
        <Money amount={investor.capital} variant="display" />
        <ProgressBar label={share} ratio={computeRatio(investor.sharePct, '100')} />
        <Text variant="secondary" color="muted">
          {share}
        </Text>
      </Column>
      <Divider />
      <KeyValue label={t('investors.contributed')} value={formatMoney(investor.contributed)} />
      <KeyValue label={t('investors.withdrawn')} value={formatMoney(investor.withdrawn)} />
    </Card>
  );
}
