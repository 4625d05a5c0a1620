import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatDate, getToday, shiftDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { selectionSchema } from '@/lib/validation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Card, DateField, KeyValue, useZodForm } from '@/ui';
import { ColumnGuide } from '../components/ColumnGuide';
import { ImportFlowScreen } from '../components/ImportFlowScreen';
import { LoanTotals } from '../components/LoanTotals';
import { useImportFlow } from '../useImportFlow';

const schema = z.object({ cutoverDate: selectionSchema });

export function LoanImportScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // No default, because a wrong day changes every penalty and cannot be corrected afterwards.
  const { control, handleSubmit } = useZodForm(schema, { cutoverDate: '' });
  const cutoverDate = useWatch({ control, name: 'cutoverDate' });
  const yesterday = shiftDate(getToday(), -1);
  const flow = useImportFlow('/imports/loans', { cutoverDate });
  return (
    <ImportFlowScreen
      kind="loans"
      flow={flow}
      onChooseFile={handleSubmit(flow.chooseFile)}
      nextAction={{
        label: t('imports.loans.next'),
        onPress: () => navigation.replace('OpeningBalances'),
      }}
      renderSummary={result => <LoanTotals result={result} />}
      renderConfirmation={({ totals }) => (
        <Card isInset>
          <KeyValue label={t('imports.cutover')} value={formatDate(cutoverDate)} />
          <KeyValue
            label={t('imports.loans.unpaidPrincipal')}
            value={formatMoney(totals.principalOutstanding)}
          />
          <KeyValue isTotal label={t('imports.loans.owed')} value={formatMoney(totals.balance)} />
        </Card>
      )}
    >
      <DateField
        control={control}
        name="cutoverDate"
        label={t('imports.cutover')}
        hint={t('imports.loans.cutoverHint')}
        max={yesterday}
        initialDate={yesterday}
      />
      <ColumnGuide kind="loans" />
    </ImportFlowScreen>
  );
}
