import { useTranslation } from 'react-i18next';
import { useCashPosition } from '@/features/finance/api';
import { CashAccountRows } from '@/features/finance/components/CashAccountRows';
import { formatMoney } from '@/lib/money';
import { QueryView, Section } from '@/ui';

export function CashSection({ branchId }: { branchId: string | undefined }) {
  const { t } = useTranslation();
  const query = useCashPosition(branchId);
  return (
    <Section title={t('finance.cash.total')} detail={query.data && formatMoney(query.data.total)}>
      <QueryView query={query} skeletonRowCount={2}>
        {position => <CashAccountRows accounts={position.accounts} branchId={branchId} />}
      </QueryView>
    </Section>
  );
}
