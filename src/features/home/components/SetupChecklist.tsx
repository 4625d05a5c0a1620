import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { MenuRow, RowGroup, Section } from '@/ui';

const steps = {
  loan_product: { route: 'LoanProducts', icon: 'tag-outline' },
  second_user: { route: 'UserForm', icon: 'account-tie-outline' },
  paybill: { route: 'PaybillSettings', icon: 'cellphone-arrow-down' },
  first_client: { route: 'ClientForm', icon: 'account-plus-outline' },
} as const;

export function SetupChecklist({ items }: { items: Schemas['SetupItem'][] }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  if (items.length === 0) {
    return null;
  }
  const doneCount = items.filter(item => item.done).length;
  return (
    <Section
      title={t('home.setup.title')}
      detail={t('home.setup.progress', { doneCount, total: items.length })}
    >
      <RowGroup>
        {items.map(({ step, done }) => (
          <MenuRow
            key={step}
            label={t(`home.setup.${step}.label`)}
            description={done ? t('common.done') : t(`home.setup.${step}.description`)}
            icon={done ? 'check-bold' : steps[step].icon}
            tone={done ? 'success' : 'primary'}
            onPress={done ? undefined : () => navigate(steps[step].route)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
