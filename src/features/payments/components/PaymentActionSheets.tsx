import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { LoanPickerSheet } from '@/features/loans/components/LoanPickerSheet';
import { MenuSheet } from '@/ui';
import { describePayment } from '../descriptions';
import { AssignSheet, MoveSheet, type TargetLoan } from './assignmentSheets';
import { RefundSheet, ReverseSheet } from './reversalSheets';

/** Assigning and moving first ask for a loan, unless one is given. */
export type PaymentSheet =
  { name: 'menu' | 'refund' | 'reverse' } | { name: 'assign' | 'move'; loan?: TargetLoan };

const menuItems = [
  { action: 'move', icon: 'swap-horizontal', tone: 'primary' },
  { action: 'refund', icon: 'cash-refund', tone: 'primary' },
  { action: 'reverse', icon: 'undo-variant', tone: 'danger' },
] as const;

interface PaymentActionSheetsProps {
  payment: Schemas['PaymentDetail'];
  sheet: PaymentSheet;
  onChange: (sheet: PaymentSheet | null) => void;
}

export function PaymentActionSheets({ payment, sheet, onChange }: PaymentActionSheetsProps) {
  const { t } = useTranslation();
  const onClose = () => onChange(null);

  switch (sheet.name) {
    case 'menu':
      return (
        <MenuSheet
          title={t('common.moreActions')}
          subtitle={describePayment(payment)}
          onClose={onClose}
          items={menuItems
            .filter(({ action }) => payment.allowedActions.includes(action))
            .map(({ action, ...item }) => ({
              ...item,
              label: t(`payments.actions.${action}`),
              description: t(`payments.actions.${action}Hint`),
              onPress: () => onChange({ name: action }),
            }))}
        />
      );
    case 'refund':
      return <RefundSheet payment={payment} onClose={onClose} />;
    case 'reverse':
      return <ReverseSheet payment={payment} onClose={onClose} />;
    case 'assign':
    case 'move': {
      const LoanSheet = sheet.name === 'assign' ? AssignSheet : MoveSheet;
      return sheet.loan ? (
        <LoanSheet payment={payment} loan={sheet.loan} onClose={onClose} />
      ) : (
        <LoanPickerSheet
          title={t('payments.assign.pickLoan')}
          subtitle={describePayment(payment)}
          excludedLoanId={payment.loanId ?? undefined}
          onPick={loan => onChange({ name: sheet.name, loan })}
          onClose={onClose}
        />
      );
    }
  }
}
