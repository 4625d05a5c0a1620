import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { StoredFileRow } from '@/features/files/components/StoredFileRow';
import { formatDate, formatInstant } from '@/lib/dates';
import type { RouteProps } from '@/navigation/types';
import {
  Button,
  Card,
  FloatingActions,
  getVisibleData,
  KeyValue,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
} from '@/ui';
import { useExpense } from '../api';
import { AmountHeader } from '../components/AmountHeader';
import { ReceiptSheet } from '../components/ReceiptSheet';
import { VoidNotice } from '../components/VoidNotice';
import { VoidSheet } from '../components/VoidSheet';

interface ExpenseProps {
  expense: Schemas['ExpenseDetail'];
}

export function ExpenseScreen({ route }: RouteProps<'Expense'>) {
  const { t } = useTranslation();
  const query = useExpense(route.params.expenseId);
  const expense = getVisibleData(query);
  return (
    <Screen title={t('finance.expenses.expense')}>
      <ScrollBody>
        <QueryView query={query}>{data => <ExpenseDetails expense={data} />}</QueryView>
      </ScrollBody>
      {expense && !expense.voidedAt && <ExpenseActions expense={expense} />}
    </Screen>
  );
}

function ExpenseDetails({ expense }: ExpenseProps) {
  const { t } = useTranslation();
  const { amount, payee, note, receiptPath, voidedAt, voidReason } = expense;
  return (
    <>
      <AmountHeader
        icon="receipt-text-outline"
        tone="warning"
        amount={amount}
        caption={payee}
        isVoided={!!voidedAt}
      />
      <VoidNotice voidedAt={voidedAt} voidReason={voidReason} />
      <Card>
        <KeyValue label={t('finance.expenses.category')} value={expense.categoryName} />
        <KeyValue label={t('common.date')} value={formatDate(expense.date)} />
        <KeyValue
          label={t('finance.expenses.paidFrom')}
          value={t(`cashAccounts.${expense.paidFrom}`)}
        />
        <KeyValue label={t('common.branch')} value={expense.branchName} />
        {!!note && <KeyValue label={t('common.note')} value={note} />}
        <KeyValue
          label={t('finance.recordedBy')}
          value={expense.createdByName ?? t('finance.automatic')}
        />
        <KeyValue label={t('finance.recordedAt')} value={formatInstant(expense.createdAt)} />
      </Card>
      {!!receiptPath && (
        <RowGroup>
          <StoredFileRow title={t('finance.expenses.receipt')} path={receiptPath} />
        </RowGroup>
      )}
    </>
  );
}

function ExpenseActions({ expense }: ExpenseProps) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'void' | 'receipt'>();
  const closeSheet = () => setSheet(undefined);
  return (
    <>
      <FloatingActions>
        <Button
          variant="secondary"
          icon="cancel"
          label={t('finance.void.action')}
          onPress={() => setSheet('void')}
        />
        {!expense.receiptPath && (
          <Button
            icon="camera-plus-outline"
            label={t('finance.expenses.addReceipt')}
            onPress={() => setSheet('receipt')}
          />
        )}
      </FloatingActions>
      {sheet === 'void' && (
        <VoidSheet
          kind="expense"
          recordId={expense.id}
          amount={expense.amount}
          description={expense.payee}
          onClose={closeSheet}
        />
      )}
      {sheet === 'receipt' && <ReceiptSheet expenseId={expense.id} onClose={closeSheet} />}
    </>
  );
}
