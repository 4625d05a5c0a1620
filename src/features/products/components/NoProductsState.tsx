import { useTranslation } from 'react-i18next';
import { usePermission } from '@/api/currentUser';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { EmptyState } from '@/ui';

export function NoProductsState() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canAdd = usePermission('administer');
  const action = {
    label: t('products.add'),
    onPress: () => navigation.navigate('LoanProductForm'),
  };
  return (
    <EmptyState
      icon="tag-multiple-outline"
      title={t('products.emptyTitle')}
      message={t(canAdd ? 'products.emptyMessage' : 'products.askAdministrator')}
      action={canAdd ? action : undefined}
    />
  );
}
