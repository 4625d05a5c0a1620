import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { isNegative } from '@/lib/money';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { MenuRow, Money, RowGroup } from '@/ui';
import { cashAccountIcons } from '../icons';

interface CashAccountRowsProps {
  accounts: Schemas['CashAccountBalance'][];
  branchId: string | undefined;
}

export function CashAccountRows({ accounts, branchId }: CashAccountRowsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      {accounts.map(({ account, accountId, balance }) => (
        <MenuRow
          key={account}
          icon={cashAccountIcons[account]}
          label={t(`cashAccounts.${account}`)}
          accessory={<Money amount={balance} color={isNegative(balance) ? 'danger' : 'text'} />}
          onPress={() => navigation.navigate('AccountLedger', { accountId, branchId })}
        />
      ))}
    </RowGroup>
  );
}
