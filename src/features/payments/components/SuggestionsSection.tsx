import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Badge, Card, Icon, Notice, QueryView, Row, Section } from '@/ui';
import { useLoanSuggestions } from '../api';
import { LoanBalanceRow } from './LoanBalanceRow';

interface SuggestionsSectionProps {
  paymentId: string;
  onPick: (loan: Schemas['PaymentLoan']) => void;
}

export function SuggestionsSection({ paymentId, onPick }: SuggestionsSectionProps) {
  const { t } = useTranslation();
  const query = useLoanSuggestions(paymentId);
  return (
    <Section title={t('payments.suggestions.title')}>
      <QueryView query={query} skeletonRowCount={1}>
        {suggestions =>
          suggestions.length === 0 ? (
            <Notice
              tone="muted"
              title={t('payments.suggestions.emptyTitle')}
              message={t('payments.suggestions.emptyMessage')}
            />
          ) : (
            suggestions.map(suggestion => (
              <SuggestionCard
                key={suggestion.loan.id}
                suggestion={suggestion}
                onPress={() => onPick(suggestion.loan)}
              />
            ))
          )
        }
      </QueryView>
    </Section>
  );
}

interface SuggestionCardProps {
  suggestion: Schemas['LoanSuggestion'];
  onPress: () => void;
}

function SuggestionCard({ suggestion: { loan, reasons }, onPress }: SuggestionCardProps) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <LoanBalanceRow loan={loan} accessory={<Icon name="chevron-right" color="muted" />} />
      <Row wraps gap="xs">
        {reasons.map(reason => (
          <Badge key={reason} tone="info" label={t(`payments.suggestions.reasons.${reason}`)} />
        ))}
      </Row>
    </Card>
  );
}
