import { useTranslation } from 'react-i18next';
import type { RouteProps } from '@/navigation/types';
import { QueryView, Screen, ScrollBody } from '@/ui';
import { useUser } from '../api';
import { UserForm } from '../components/UserForm';

export function UserFormScreen({ route }: RouteProps<'UserForm'>) {
  const userId = route.params?.userId;
  return userId ? <ExistingUserForm userId={userId} /> : <UserForm />;
}

function ExistingUserForm({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const query = useUser(userId);
  return query.data ? (
    <UserForm user={query.data} />
  ) : (
    <Screen title={t('settings.users.edit')}>
      <ScrollBody>
        <QueryView query={query}>{() => null}</QueryView>
      </ScrollBody>
    </Screen>
  );
}
