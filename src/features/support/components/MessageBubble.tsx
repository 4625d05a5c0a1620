import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser } from '@/api/currentUser';
import type { Schemas } from '@/api/types';
import { formatInstant } from '@/lib/dates';
import { createThemedStyles, radii, spacing } from '@/theme';
import { Avatar, Column, Row, Text } from '@/ui';

export function MessageBubble({ message }: { message: Schemas['TicketMessage'] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOwn = message.userId === useCurrentUser().id;
  return (
    <Row gap="sm" align="flex-start" style={isOwn ? styles.ownRow : styles.otherRow}>
      {!isOwn && <Avatar name={message.userName} size={32} />}
      <Column isFlexible gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
        <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
          <Text selectable>{message.body}</Text>
        </View>
        <Text variant="caption" color="muted">
          {`${isOwn ? t('support.you') : message.userName} · ${formatInstant(message.createdAt)}`}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  ownRow: { paddingLeft: spacing.xxl },
  otherRow: { paddingRight: spacing.xl },
  bubble: { maxWidth: '100%', padding: spacing.md, borderRadius: radii.card },
  ownBubble: { borderTopRightRadius: spacing.xs, backgroundColor: tints.primary },
  otherBubble: {
    borderTopLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
