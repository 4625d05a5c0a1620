import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { MenuRow, RowGroup, Section } from '@/ui';

export function SetupChecklist({ items }: { items: Schemas['SetupItem'][] }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  if (items.length === 0) {
    return null;
  }
  const rowsByStep = {
    loan_product: { icon: 'tag-outline', onPress: () => navigate('LoanProductForm') },
    second_user: {
      icon: 'account-tie-outline',
      onPress: () => navigate('UserForm', { role: 'manager' }),
    },
    paybill: { icon: 'cellphone-arrow-down', onPress: () => navigate('PaybillSettings') },
    first_client: { icon: 'account-plus-outline', onPress: () => navigate('ClientForm') },
  } as const;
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
            {...rowsByStep[step]}
            label={t(`home.setup.${step}.label`)}
            description={t(`home.setup.${step}.description`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
