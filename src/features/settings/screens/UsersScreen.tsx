import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useSearchText } from '@/lib/useSearchText';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Avatar,
  Button,
  ChipBar,
  ChipOptions,
  FloatingActions,
  NoMatchesState,
  PagedList,
  RecordCard,
  Screen,
  SearchBox,
  StateBadge,
} from '@/ui';
import { useUsers } from '../api';
import { roles } from '../roles';

export function UsersScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { box, search } = useSearchText();
  const [role, setRole] = useState<Schemas['Role']>();
  const query = useUsers({ search, role });
  const roleOptions = [
    { value: undefined, label: t('common.all') },
    ...roles.map(value => ({ value, label: t(`roles.${value}`) })),
  ];
  return (
    <Screen
      title={t('settings.links.Users')}
      toolbar={
        <>
          <SearchBox placeholder={t('settings.users.search')} {...box} />
          <ChipBar>
            <ChipOptions options={roleOptions} value={role} onChange={setRole} />
          </ChipBar>
        </>
      }
    >
      <PagedList
        query={query}
        renderItem={user => (
          <RecordCard
            leading={<Avatar name={user.name} />}
            title={user.name}
            subtitle={`${t(`roles.${user.role}`)} · ${user.branchName ?? t('common.allBranches')}`}
            badge={<StateBadge state={user.active ? 'active' : 'inactive'} />}
            onPress={() => navigation.navigate('User', { userId: user.id })}
          />
        )}
        empty={<NoMatchesState />}
      />
      <FloatingActions>
        <Button
          icon="account-plus-outline"
          label={t('settings.users.add')}
          onPress={() => navigation.navigate('UserForm')}
        />
      </FloatingActions>
    </Screen>
  );
}
