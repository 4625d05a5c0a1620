import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatDate, toLocalDate } from '@/lib/dates';
import { Card, Column, Icon, Row, Text, type IconName } from '@/ui';

export function ClientDetailsCard({ client }: { client: Schemas['ClientDetail'] }) {
  const { t } = useTranslation();
  const { dob, address, occupation, nextOfKin, createdAt } = client;
  return (
    <Card>
      <Detail icon="briefcase-outline" label={t('clients.fields.occupation')} value={occupation} />
      <Detail icon="map-marker-outline" label={t('clients.fields.address')} value={address} />
      <Detail
        icon="account-heart-outline"
        label={t('clients.fields.nextOfKin')}
        value={nextOfKin}
      />
      <Detail
        icon="cake-variant-outline"
        label={t('clients.fields.dob')}
        value={dob && formatDate(dob)}
      />
      <Detail
        icon="calendar-check-outline"
        label={t('clients.fields.createdAt')}
        value={formatDate(toLocalDate(createdAt))}
      />
    </Card>
  );
}

function Detail({ icon, label, value }: { icon: IconName; label: string; value: string | null }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Icon name={icon} color="muted" />
      <Column isFlexible>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text selectable weight={value ? 'medium' : 'regular'} color={value ? 'text' : 'muted'}>
          {value || t('clients.profile.notRecorded')}
        </Text>
      </Column>
    </Row>
  );
}
