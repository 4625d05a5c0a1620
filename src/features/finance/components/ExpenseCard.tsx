import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Icon, IconTile, RecordCard, StateBadge } from '@/ui';
import { cashAccountIcons } from '../icons';

export function ExpenseCard({ expense }: { expense: Schemas['ExpenseSummary'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const receiptIcon = expense.receiptPath && <Icon name="paperclip" size={16} color="muted" />;
  return (
    <RecordCard
      leading={
        <IconTile
          name={cashAccountIcons[expense.paidFrom]}
          tone={expense.voidedAt ? 'muted' : 'warning'}
        />
      }
      title={expense.payee}
      subtitle={`${expense.categoryName} · ${t(`cashAccounts.${expense.paidFrom}`)}`}
      amount={expense.amount}
      amountColor={expense.voidedAt ? 'muted' : 'text'}
      badge={expense.voidedAt ? <StateBadge state="voided" /> : receiptIcon}
      onPress={() => navigation.navigate('Expense', { expenseId: expense.id })}
    />
  );
}
