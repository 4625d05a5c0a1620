import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/api/currentUser';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { MenuRow, Notice, RowGroup, Screen, ScrollBody } from '@/ui';
import { useUpdateProfile } from '../api';
import { NameSheet } from '../components/NameSheet';
import { UserCard } from '../components/UserCard';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Screen hasBand title={t('settings.links.Profile')}>
      <ScrollBody>
        <UserCard user={user} />
        <RowGroup>
          <MenuRow
            icon="pencil-outline"
            label={t('settings.changeName')}
            onPress={() => setIsRenaming(true)}
          />
          <MenuRow
            icon="lock-outline"
            label={t('settings.links.ChangePassword')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </RowGroup>
        {!user.permissions.includes('administer') && (
          <Notice tone="muted" message={t('settings.profile.explanation')} />
        )}
      </ScrollBody>
      {isRenaming && (
        <NameSheet
          title={t('settings.changeName')}
          name={user.name}
          onSave={body => updateProfile.mutateAsync({ body })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}
