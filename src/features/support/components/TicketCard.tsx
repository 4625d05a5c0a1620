import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatRelativeDate, toLocalDate } from '@/lib/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Card, Column, Row, StateBadge, Text } from '@/ui';

export function TicketCard({ ticket }: { ticket: Schemas['TicketDetail'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const latestMessage = ticket.replies.at(-1) ?? ticket;
  const details = [
    ticket.userName,
    formatRelativeDate(toLocalDate(ticket.updatedAt)),
    ticket.replies.length > 0 && t('support.replyCount', { count: ticket.replies.length }),
  ];
  return (
    <Card onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}>
      <Column gap="xs">
        <Row align="flex-start" justify="space-between">
          <Text weight="semibold" numberOfLines={2}>
            {ticket.subject}
          </Text>
          <StateBadge state={ticket.status} />
        </Row>
        <Text variant="secondary" numberOfLines={2}>
          {latestMessage.body}
        </Text>
        <Text variant="caption" color="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Card>
  );
}
