import { useTranslation } from 'react-i18next';
import { usePermission } from '@/api/currentUser';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { MenuRow, RowGroup, Screen, ScrollBody, Section } from '@/ui';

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
  return (
    <Screen title={t('tabs.Reports')}>
      <ScrollBody isRefreshable={false}>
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
              label={t('reports.menu.journal')}
              description={t('reports.menu.journalHint')}
              onPress={() => navigation.navigate('Journal')}
            />
            {canCheckBooks && (
              <MenuRow
                icon="shield-check-outline"
                tone="muted"
                label={t('reports.menu.bookCheck')}
                description={t('reports.menu.bookCheckHint')}
                onPress={() => navigation.navigate('BookCheck')}
              />
            )}
          </RowGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
