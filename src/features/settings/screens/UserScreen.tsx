import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/api/currentUser';
import type { Schemas } from '@/api/types';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { MenuRow, QueryView, RowGroup, Screen, ScrollBody } from '@/ui';
import { useUser } from '../api';
import { UserActivationSheet } from '../components/UserActivationSheet';
import { UserCard } from '../components/UserCard';
import { UserPasswordSheet } from '../components/UserPasswordSheet';

export function UserScreen({ route }: RouteProps<'User'>) {
  const { t } = useTranslation();
  const query = useUser(route.params.userId);
  return (
    <Screen hasBand title={t('settings.users.user')}>
      <ScrollBody>
        <QueryView query={query}>{user => <UserDetails user={user} />}</QueryView>
      </ScrollBody>
    </Screen>
  );
}

function UserDetails({ user }: { user: Schemas['UserSummary'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOtherUser = useCurrentUser().id !== user.id;
  const [sheet, setSheet] = useState<'password' | 'activation' | null>(null);
  return (
    <>
      <UserCard user={user} isActive={user.active} />
      <RowGroup>
        <MenuRow
          icon="pencil-outline"
          label={t('settings.users.editDetails')}
          onPress={() => navigation.navigate('UserForm', { userId: user.id })}
        />
        <MenuRow
          icon="history"
          label={t('settings.users.activity')}
          onPress={() => navigation.navigate('AuditLog', { userId: user.id })}
        />
        {isOtherUser && (
          <MenuRow
            icon="lock-reset"
            label={t('settings.users.setPassword')}
            onPress={() => setSheet('password')}
          />
        )}
        {isOtherUser && (
          <MenuRow
            hidesChevron
            icon={user.active ? 'account-off-outline' : 'account-check-outline'}
            tone={user.active ? 'danger' : 'success'}
            label={t(`settings.users.${user.active ? 'deactivate' : 'reactivate'}.confirm`)}
            onPress={() => setSheet('activation')}
          />
        )}
      </RowGroup>
      {sheet === 'password' && <UserPasswordSheet user={user} onClose={() => setSheet(null)} />}
      {sheet === 'activation' && <UserActivationSheet user={user} onClose={() => setSheet(null)} />}
    </>
  );
}
