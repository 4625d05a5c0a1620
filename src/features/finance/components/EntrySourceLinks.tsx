import { useTranslation } from 'react-i18next';
import { usePermission } from '@/api/currentUser';
import type { Schemas } from '@/api/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { MenuRow, RowGroup, type MenuRowProps } from '@/ui';

/** The loan, payment or expense behind an entry. */
export function EntrySourceLinks({ entry }: { entry: Schemas['JournalEntryDetail'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManageFinance = usePermission('manage_finance');
  const { kind, sourceId, loanId } = entry;
  const links: MenuRowProps[] = [];
  if (kind === 'payment' || kind === 'unmatched_receipt') {
    links.push({
      icon: 'hand-coin-outline',
      label: t('finance.journal.openPayment'),
      onPress: () => navigation.navigate('Payment', { paymentId: sourceId }),
    });
  }
  if (loanId) {
    links.push({
      icon: 'wallet-outline',
      label: t('finance.journal.openLoan'),
      onPress: () => navigation.navigate('Loan', { loanId }),
    });
  }
  if (kind === 'expense' && canManageFinance) {
    links.push({
      icon: 'receipt-text-outline',
      label: t('finance.journal.openExpense'),
      onPress: () => navigation.navigate('Expense', { expenseId: sourceId }),
    });
  }
  return (
    links.length > 0 && (
      <RowGroup>
        {links.map(link => (
          <MenuRow key={link.label} {...link} />
        ))}
      </RowGroup>
    )
  );
}
