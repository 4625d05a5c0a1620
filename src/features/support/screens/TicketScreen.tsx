import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/api/currentUser';
import type { Schemas } from '@/api/types';
import { StoredFileRow } from '@/features/files/components/StoredFileRow';
import type { RouteProps } from '@/navigation/types';
import {
  Button,
  Column,
  ConfirmationSheet,
  FloatingActions,
  getVisibleData,
  Notice,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
  showToast,
  StateBadge,
  Text,
} from '@/ui';
import { useCloseTicket, useTicket } from '../api';
import { MessageBubble } from '../components/MessageBubble';
import { ReplySheet } from '../components/ReplySheet';

export function TicketScreen({ route }: RouteProps<'Ticket'>) {
  const { ticketId } = route.params;
  const { t } = useTranslation();
  const query = useTicket(ticketId);
  const ticket = getVisibleData(query);
  const closeTicket = useCloseTicket();
  const [sheet, setSheet] = useState<'reply' | 'close' | null>(null);
  return (
    <Screen title={t('support.ticket')}>
      <ScrollBody>
        <QueryView query={query} skeletonRowCount={3}>
          {data => <TicketThread ticket={data} />}
        </QueryView>
      </ScrollBody>
      {ticket && (
        <FloatingActions>
          {ticket.status !== 'closed' && (
            <Button
              variant="secondary"
              label={t('support.closeTicket')}
              onPress={() => setSheet('close')}
            />
          )}
          <Button icon="reply" label={t('support.reply')} onPress={() => setSheet('reply')} />
        </FloatingActions>
      )}
      {sheet === 'reply' && query.data && (
        <ReplySheet ticket={query.data} onClose={() => setSheet(null)} />
      )}
      {sheet === 'close' && (
        <ConfirmationSheet
          title={t('support.closeTitle')}
          message={t('support.closeMessage')}
          confirmLabel={t('support.closeTicket')}
          onClose={() => setSheet(null)}
          onConfirm={async () => {
            await closeTicket.mutateAsync({ params: { path: { ticket_id: ticketId } } });
            showToast(t('support.ticketClosed'));
          }}
        />
      )}
    </Screen>
  );
}

function TicketThread({ ticket }: { ticket: Schemas['TicketDetail'] }) {
  const { t } = useTranslation();
  const isOwn = ticket.userId === useCurrentUser().id;

  return (
    <>
      <Column gap="sm" align="flex-start">
        <Text role="heading" variant="title">
          {ticket.subject}
        </Text>
        <StateBadge state={ticket.status} />
      </Column>
      <MessageBubble message={ticket} />
      {!!ticket.screenshotPath && (
        <RowGroup>
          <StoredFileRow title={t('support.screenshot')} path={ticket.screenshotPath} />
        </RowGroup>
      )}
      {ticket.replies.map(reply => (
        <MessageBubble key={reply.id} message={reply} />
      ))}
      {ticket.status === 'open' && isOwn && (
        <Notice tone="muted" message={t('support.statusNotices.open')} />
      )}
      {ticket.status === 'closed' && (
        <Notice tone="muted" message={t('support.statusNotices.closed')} />
      )}
    </>
  );
}
