import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { getAccountName } from '@/features/finance/accountNames';
import type { LedgerFilter } from '@/features/finance/useLedgerFilter';
import { formatAmount, getCurrency, isZero } from '@/lib/money';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { RowGroup, Section } from '@/ui';
import { StatementRow } from './StatementRow';

interface StatementSectionProps {
  title: string;
  totalLabel: string;
  section: Schemas['StatementSection'];
  /** The entries that a line opens. */
  filter: LedgerFilter;
  /** Rows between the accounts and the total. */
  children?: ReactNode;
}

export function describePreviousAmount(amount: string): string | undefined {
  return isZero(amount) ? undefined : t('reports.previous', { amount: formatAmount(amount) });
}

export function StatementSection(props: StatementSectionProps) {
  const { title, totalLabel, section, filter, children } = props;
  const navigation = useAppNavigation();
  return (
    <Section title={title} detail={getCurrency()}>
      <RowGroup>
        {section.lines.map(({ account, amount, previousAmount }) => (
          <StatementRow
            key={account.id}
            label={getAccountName(account)}
            amount={amount}
            amountCaption={describePreviousAmount(previousAmount)}
            onPress={() =>
              navigation.navigate('AccountLedger', { ...filter, accountId: account.id })
            }
          />
        ))}
        {children}
        <StatementRow
          isTotal
          label={totalLabel}
          amount={section.total}
          amountCaption={describePreviousAmount(section.previousTotal)}
        />
      </RowGroup>
    </Section>
  );
}
