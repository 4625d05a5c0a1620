import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatRelativeDate } from '@/lib/dates';
import { isZero } from '@/lib/money';
import type { Tone } from '@/theme';
import { MenuRow, Money, RowGroup, type IconName } from '@/ui';

interface AmountRow {
  label: string;
  description?: string;
  amount: string;
  icon: IconName;
  tone: Tone;
}

/** One row for each of the loan's amounts that is not zero. */
export function AmountsDue({ loan }: { loan: Schemas['LoanDetail'] }) {
  const { t } = useTranslation();
  const arrearsNotes = [
    t('loans.daysLate', { count: loan.daysLate }),
    !isZero(loan.penaltyDue) && t('loans.overview.includesPenalty', { amount: loan.penaltyDue }),
  ];
  const rows: AmountRow[] = [
    {
      label: t('loans.overview.arrears'),
      description: arrearsNotes.filter(Boolean).join('\n'),
      amount: loan.arrears,
      icon: 'alert-circle-outline',
      tone: 'danger',
    },
    {
      label: t('loans.overview.nextDue'),
      description: loan.nextDueDate ? formatRelativeDate(loan.nextDueDate) : undefined,
      amount: loan.nextDueAmount,
      icon: 'calendar-clock-outline',
      tone: 'info',
    },
    {
      label: t('loans.overview.credit'),
      description: t('loans.overview.creditHint'),
      amount: loan.credit,
      icon: 'cash-refund',
      tone: 'success',
    },
    {
      label: t('loans.overview.shortfall'),
      description: t('loans.overview.shortfallHint'),
      amount: loan.shortfall,
      icon: 'undo',
      tone: 'warning',
    },
    {
      label: t('loans.overview.recovered'),
      amount: loan.recovered,
      icon: 'arrow-bottom-left',
      tone: 'success',
    },
  ];
  const visibleRows = rows.filter(row => !isZero(row.amount));
  return (
    visibleRows.length > 0 && (
      <RowGroup>
        {visibleRows.map(({ amount, ...row }) => (
          <MenuRow
            key={row.label}
            {...row}
            accessory={<Money amount={amount} color={row.tone === 'danger' ? 'danger' : 'text'} />}
          />
        ))}
      </RowGroup>
    )
  );
}
