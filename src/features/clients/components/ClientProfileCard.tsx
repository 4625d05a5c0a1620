import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { toRemoteFile } from '@/features/files/attachment';
import { useCreditProfile } from '@/features/loans/api';
import { formatAmount, getCurrency, isZero } from '@/lib/money';
import { formatPhone } from '@/lib/phone';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ColorName } from '@/theme';
import {
  Avatar,
  CallButton,
  Card,
  Column,
  Divider,
  IconButton,
  Row,
  StateBadge,
  Text,
  Touchable,
} from '@/ui';

type Client = Schemas['ClientDetail'];

const AVATAR_SIZE = 64;

interface ClientProfileCardProps {
  client: Client;
  /** Undefined when no SMS may be sent to this client. */
  onSendSms?: () => void;
}

export function ClientProfileCard({ client, onSendSms }: ClientProfileCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <ClientPhoto client={client} />
        <Column isFlexible gap="xs" align="flex-start">
          <Text role="heading" variant="heading" weight="bold">
            {client.fullName}
          </Text>
          <Row wraps gap="sm">
            <StateBadge state={client.status} />
            <Text variant="secondary" color="muted">
              {client.branchName}
            </Text>
          </Row>
        </Column>
      </Row>
      <Row gap="xs">
        <Column isFlexible>
          <Text selectable isTabular variant="subheading">
            {formatPhone(client.phone)}
          </Text>
          <Text selectable isTabular variant="secondary" color="muted">
            {t('clients.idNumber', { nationalId: client.nationalId })}
          </Text>
        </Column>
        <CallButton phone={client.phone} />
        {onSendSms && (
          <IconButton
            variant="round"
            icon="message-text-outline"
            label={t('clients.profile.sendSms')}
            onPress={onSendSms}
          />
        )}
      </Row>
      <Divider />
      <LifetimeFigures clientId={client.id} />
    </Card>
  );
}

function ClientPhoto({ client: { fullName, photoPath } }: { client: Client }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const avatar = <Avatar name={fullName} photoPath={photoPath} size={AVATAR_SIZE} />;
  if (!photoPath) {
    return avatar;
  }
  const file = toRemoteFile(photoPath, fullName);
  return (
    <Touchable
      aria-label={t('clients.profile.viewPhoto')}
      onPress={() => navigation.navigate('FileViewer', { title: fullName, file })}
    >
      {avatar}
    </Touchable>
  );
}

function LifetimeFigures({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const { data: profile } = useCreditProfile(clientId);
  return (
    <Row wraps gap="sm" align="flex-start">
      <Figure label={t('clients.profile.borrowed')} amount={profile?.totalBorrowed} />
      <Figure label={t('clients.profile.repaid')} amount={profile?.totalRepaid} />
      <Figure
        label={t('clients.profile.outstanding')}
        amount={profile?.outstandingBalance}
        color={profile && !isZero(profile.arrears) ? 'danger' : 'text'}
      />
    </Row>
  );
}

function Figure({ label, amount, color }: { label: string; amount?: string; color?: ColorName }) {
  return (
    <Column align="center" style={styles.figure}>
      <Text isTabular weight="bold" color={color}>
        <Text variant="caption" weight="medium" color="muted">{`${getCurrency()}\u00a0`}</Text>
        {amount === undefined ? '–' : formatAmount(amount)}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
