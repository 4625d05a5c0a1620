import { useTranslation } from 'react-i18next';
import { formatCount, formatMoney } from '@/lib/money';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Card, Headline, KeyValue } from '@/ui';
import { ColumnGuide } from '../components/ColumnGuide';
import { ImportFlowScreen } from '../components/ImportFlowScreen';
import { useImportFlow } from '../useImportFlow';

export function ClientImportScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const flow = useImportFlow('/imports/clients', {});
  return (
    <ImportFlowScreen
      kind="clients"
      flow={flow}
      nextAction={{
        label: t('imports.clients.next'),
        onPress: () => navigation.replace('LoanImport'),
      }}
      renderSummary={result => (
        <Headline
          label={t('imports.clients.new')}
          value={formatCount(result.acceptedCount)}
          figures={[
            { label: t('imports.clients.limits'), value: formatMoney(result.totalCreditLimit) },
            { label: t('imports.review.alreadyHere'), value: formatCount(result.skippedCount) },
          ]}
        />
      )}
      renderConfirmation={result => (
        <Card isInset>
          <KeyValue label={t('imports.clients.new')} value={formatCount(result.acceptedCount)} />
          <KeyValue
            label={t('imports.clients.limits')}
            value={formatMoney(result.totalCreditLimit)}
          />
        </Card>
      )}
    >
      <ColumnGuide kind="clients" />
    </ImportFlowScreen>
  );
}
