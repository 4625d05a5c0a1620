import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatMoney } from '@/lib/money';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { MenuRow, RowGroup } from '@/ui';

/** In the order in which each step needs the ones before it. */
export function MoveInSteps({ overview }: { overview: Schemas['ImportOverview'] }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { productCount, clientCount, importedLoanCount, openingTotal } = overview;
  const steps = [
    {
      name: 'products',
      route: 'LoanProducts',
      icon: 'tag-outline',
      status: productCount > 0 && t('imports.moveIn.products.status', { count: productCount }),
    },
    {
      name: 'clients',
      route: 'ClientImport',
      icon: 'account-group-outline',
      status: clientCount > 0 && t('imports.moveIn.clients.status', { count: clientCount }),
    },
    {
      name: 'loans',
      route: 'LoanImport',
      icon: 'wallet-outline',
      status:
        importedLoanCount > 0 && t('imports.moveIn.loans.status', { count: importedLoanCount }),
    },
    {
      name: 'balances',
      route: 'OpeningBalances',
      icon: 'bank-outline',
      status: openingTotal !== null && formatMoney(openingTotal),
    },
  ] as const;
  return (
    <RowGroup>
      {steps.map(({ name, route, icon, status }, index) => (
        <MenuRow
          key={name}
          icon={status ? 'check-bold' : icon}
          tone={status ? 'success' : 'primary'}
          label={`${index + 1}. ${t(`imports.moveIn.${name}.label`)}`}
          description={status || t(`imports.moveIn.${name}.description`)}
          onPress={() => navigate(route)}
        />
      ))}
    </RowGroup>
  );
}
