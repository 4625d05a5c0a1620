import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/api/currentUser';
import { SignOutSheet } from '@/features/auth/components/SignOutSheet';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useDrafts } from '@/offline/drafts';
import { Avatar, Card, Column, Icon, MenuRow, Row, RowGroup, Screen, ScrollBody, Text } from '@/ui';
import { useOverdueLoanCount } from '../api';
import { LinkSection } from '../components/LinkSection';
import { appLinks, lendingLinks, moneyLinks, peopleLinks, recordLinks } from '../links';

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const { data: overdueCount } = useOverdueLoanCount();
  const drafts = useDrafts();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Screen
      title={t('tabs.More')}
      headerAction={{
        icon: 'cog-outline',
        label: t('settings.links.Settings'),
        onPress: () => navigation.navigate('Settings'),
      }}
    >
      <ScrollBody>
        <Card onPress={() => navigation.navigate('Profile')}>
          <Row>
            <Avatar name={user.name} size={52} />
            <Column isFlexible>
              <Text variant="subheading">{user.name}</Text>
              <Text variant="secondary" color="muted">
                {`${t(`roles.${user.role}`)} · ${user.branchName ?? user.institution.name}`}
              </Text>
            </Column>
            <Icon name="chevron-right" color="muted" />
          </Row>
        </Card>
        <LinkSection
          title={t('settings.sections.lending')}
          links={lendingLinks}
          counts={{ Overdue: overdueCount }}
        />
        <LinkSection title={t('settings.sections.money')} links={moneyLinks} tone="info" />
        <LinkSection title={t('settings.sections.people')} links={peopleLinks} tone="warning" />
        <LinkSection title={t('settings.sections.records')} links={recordLinks} tone="success" />
        <LinkSection
          title={t('settings.sections.app')}
          links={appLinks}
          tone="muted"
          counts={{ Sync: drafts.length }}
        />
        <RowGroup>
          <MenuRow
            hidesChevron
            icon="logout"
            tone="danger"
            label={t('auth.signOut.confirm')}
            onPress={() => setIsSigningOut(true)}
          />
        </RowGroup>
      </ScrollBody>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
