import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Avatar, Badge, Card, Column, Divider, KeyValue, Row, StateBadge, Text } from '@/ui';

interface UserCardProps {
  user: Pick<Schemas['UserSummary'], 'name' | 'email' | 'role' | 'branchName'>;
  isActive?: boolean;
}

export function UserCard({ user, isActive = true }: UserCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="sm" align="center">
        <Avatar name={user.name} size={72} />
        <Text variant="title" align="center">
          {user.name}
        </Text>
        <Row gap="sm">
          <Badge tone="info" label={t(`roles.${user.role}`)} />
          <StateBadge state={isActive ? 'active' : 'inactive'} />
        </Row>
        <Text variant="secondary" color="muted" align="center">
          {t(`settings.roleDescriptions.${user.role}`)}
        </Text>
      </Column>
      <Divider />
      <KeyValue label={t('auth.email')} value={user.email} />
      <KeyValue label={t('common.branch')} value={user.branchName ?? t('common.allBranches')} />
    </Card>
  );
}
