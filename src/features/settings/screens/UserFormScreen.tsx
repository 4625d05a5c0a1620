import { useTranslation } from 'react-i18next';
import type { RouteProps } from '@/navigation/types';
import { QueryScreen } from '@/ui';
import { useUser } from '../api';
import { UserForm } from '../components/UserForm';

export function UserFormScreen({ route }: RouteProps<'UserForm'>) {
  const userId = route.params?.userId;
  return userId ? (
    <ExistingUserForm userId={userId} />
  ) : (
    <UserForm defaultRole={route.params?.role} />
  );
}

function ExistingUserForm({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const query = useUser(userId);
  return (
    <QueryScreen title={t('settings.users.edit')} query={query}>
      {user => <UserForm user={user} />}
    </QueryScreen>
  );
}
