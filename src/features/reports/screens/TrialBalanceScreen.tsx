import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { getAccountName } from '@/features/finance/accountNames';
import { useLedgerFilter, type LedgerFilter } from '@/features/finance/useLedgerFilter';
import { formatMoney, getCurrency, isZero } from '@/lib/money';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { FigureTiles, Notice, RowGroup, Section } from '@/ui';
import { useTrialBalance } from '../api';
import { Footnote } from '../components/Footnote';
import { ReportScreen } from '../components/ReportScreen';
import { StatementRow } from '../components/StatementRow';

export function TrialBalanceScreen({ route }: RouteProps<'TrialBalance'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useLedgerFilter(route.params);
  const query = useTrialBalance(filter);
  return (
    <ReportScreen report="trial-balance" filter={filter} onFilterChange={setFilter} query={query}>
      {({ rows, totalDebit, totalCredit }) => (
        <>
          <FigureTiles
            figures={[
              { label: t('reports.debits'), value: formatMoney(totalDebit) },
              { label: t('reports.credits'), value: formatMoney(totalCredit) },
            ]}
          />
          {totalDebit === totalCredit ? (
            <Notice tone="success" message={t('reports.trial.balanced', { day: filter.to })} />
          ) : (
            <Notice tone="danger" message={t('reports.trial.unbalanced')} />
          )}
          <BalancesSection side="debit" rows={rows} total={totalDebit} filter={filter} />
          <BalancesSection side="credit" rows={rows} total={totalCredit} filter={filter} />
          <Footnote>{t('reports.trial.basis')}</Footnote>
        </>
      )}
    </ReportScreen>
  );
}

interface BalancesSectionProps {
  side: 'debit' | 'credit';
  rows: Schemas['TrialBalanceRow'][];
  total: string;
  filter: LedgerFilter;
}

/** One side at a time, because a phone is too narrow for a name and two columns of amounts. */
function BalancesSection({ side, rows, total, filter }: BalancesSectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t(`reports.trial.${side}Balances`)} detail={getCurrency()}>
      <RowGroup>
        {rows
          .filter(row => !isZero(row[side]))
          .map(row => (
            <StatementRow
              key={row.account.id}
              label={getAccountName(row.account)}
              amount={row[side]}
              onPress={() =>
                navigation.navigate('AccountLedger', { ...filter, accountId: row.account.id })
              }
            />
          ))}
        <StatementRow isTotal label={t('common.total')} amount={total} />
      </RowGroup>
    </Section>
  );
}
