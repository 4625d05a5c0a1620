import { useTranslation } from 'react-i18next';
import { usePermission } from '@/api/currentUser';
import { toMonth } from '@/lib/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getPresetRange, MenuRow, QueryView, RowGroup, Screen, ScrollBody, Section } from '@/ui';
import { useIncomeStatement } from '../api';
import { SurplusHeadline } from '../components/SurplusHeadline';

const reportsByGroup = {
  statements: [
    {
      name: 'income-and-expenditure',
      route: 'IncomeStatement',
      icon: 'swap-vertical',
      tone: 'primary',
    },
    { name: 'balance-sheet', route: 'BalanceSheet', icon: 'bank-outline', tone: 'primary' },
    { name: 'trial-balance', route: 'TrialBalance', icon: 'scale-balance', tone: 'primary' },
    { name: 'general-ledger', route: 'GeneralLedger', icon: 'book-open-outline', tone: 'primary' },
  ],
  lending: [
    { name: 'portfolio-at-risk', route: 'PortfolioAtRisk', icon: 'alert-outline', tone: 'warning' },
    { name: 'collections', route: 'CollectionsReport', icon: 'arrow-bottom-left', tone: 'success' },
    { name: 'disbursements', route: 'DisbursementsReport', icon: 'arrow-top-right', tone: 'info' },
  ],
} as const;

export function ReportsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canCheckBooks = usePermission('manage_finance');
  const thisMonth = getPresetRange('thisMonth');
  const query = useIncomeStatement(thisMonth);
  return (
    <Screen title={t('tabs.Reports')}>
      <ScrollBody>
        <QueryView query={query} skeletonRowCount={2}>
          {statement => (
            <SurplusHeadline
              statement={statement}
              caption={t('reports.menu.monthToDate', { month: toMonth(thisMonth.to) })}
              onPress={() => navigation.navigate('IncomeStatement')}
            />
          )}
        </QueryView>
        {(['statements', 'lending'] as const).map(group => (
          <Section key={group} title={t(`reports.menu.${group}`)}>
            <RowGroup>
              {reportsByGroup[group].map(({ name, route, icon, tone }) => (
                <MenuRow
                  key={name}
                  icon={icon}
                  tone={tone}
                  label={t(`reports.titles.${name}`)}
                  description={t(`reports.hints.${name}`)}
                  onPress={() => navigation.navigate(route)}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
        <Section title={t('reports.menu.audit')}>
          <RowGroup>
            <MenuRow
              icon="format-list-bulleted"
              tone="muted"
              label={t('finance.journal.title')}
              description={t('finance.journal.purpose')}
              onPress={() => navigation.navigate('Journal')}
            />
            {canCheckBooks && (
              <MenuRow
                icon="shield-check-outline"
                tone="muted"
                label={t('finance.check.title')}
                description={t('finance.check.purpose')}
                onPress={() => navigation.navigate('BookCheck')}
              />
            )}
          </RowGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
