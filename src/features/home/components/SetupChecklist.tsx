import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { MenuRow, RowGroup, Section } from '@/ui';

const steps = {
  loan_product: { route: 'LoanProductForm', icon: 'tag-outline' },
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
  const remainingItems = items.filter(item => !item.done);
  const doneCount = items.length - remainingItems.length;
  return (
    <Section
      title={t('home.setup.title')}
      detail={t('home.setup.progress', { doneCount, total: items.length })}
    >
      <RowGroup>
        {remainingItems.map(({ step }) => (
          <MenuRow
            key={step}
            label={t(`home.setup.${step}.label`)}
            description={t(`home.setup.${step}.description`)}
            icon={steps[step].icon}
            onPress={() => navigate(steps[step].route)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
