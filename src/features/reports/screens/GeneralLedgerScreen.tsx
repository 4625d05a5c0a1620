import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getAccountName } from '@/features/finance/accountNames';
import { useLedgerFilter } from '@/features/finance/useLedgerFilter';
import { formatMoney, getCurrency } from '@/lib/money';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { EmptyState, FigureTiles, PickerChip, Section } from '@/ui';
import { useGeneralLedger } from '../api';
import { Footnote } from '../components/Footnote';
import { LedgerAccountCard } from '../components/LedgerAccountCard';
import { ReportScreen } from '../components/ReportScreen';

export function GeneralLedgerScreen({ route }: RouteProps<'GeneralLedger'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useLedgerFilter(route.params);
  const [accountId, setAccountId] = useState<string>();
  const everyAccount = useGeneralLedger(filter).data?.accounts ?? [];
  const query = useGeneralLedger({ ...filter, accountId });
  return (
    <ReportScreen
      report="general-ledger"
      filter={{ ...filter, accountId }}
      onFilterChange={({ from, to, branchId }) => setFilter({ from, to, branchId })}
      query={query}
      chips={
        <PickerChip
          icon="book-open-outline"
          title={t('reports.ledger.account')}
          value={accountId}
          onChange={setAccountId}
          options={[
            { value: undefined, label: t('reports.ledger.allAccounts') },
            ...everyAccount.map(({ account }) => ({
              value: account.id,
              label: getAccountName(account),
            })),
          ]}
        />
      }
    >
      {({ accounts, totalDebits, totalCredits }) => (
        <>
          <FigureTiles
            figures={[
              { label: t('reports.debits'), value: formatMoney(totalDebits) },
              { label: t('reports.credits'), value: formatMoney(totalCredits) },
            ]}
          />
          {accounts.length === 0 ? (
            <EmptyState
              icon="book-open-outline"
              title={t('reports.ledger.empty')}
              message={t('reports.tryOtherDates')}
            />
          ) : (
            <Section title={t('reports.ledger.accounts')} detail={getCurrency()}>
              {accounts.map(summary => (
                <LedgerAccountCard
                  key={summary.account.id}
                  summary={summary}
                  onPress={() =>
                    navigation.navigate('AccountLedger', {
                      ...filter,
                      accountId: summary.account.id,
                    })
                  }
                />
              ))}
            </Section>
          )}
          <Footnote>{t('reports.ledger.basis')}</Footnote>
        </>
      )}
    </ReportScreen>
  );
}
