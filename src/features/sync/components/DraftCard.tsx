import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/DeviceContext';
import { translateErrorCode } from '@/i18n/describeError';
import { formatInstant } from '@/lib/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { removeDrafts, retryDraft, type Draft, type DraftRejection } from '@/offline/drafts';
import {
  Badge,
  Button,
  ConfirmationSheet,
  IconTile,
  Notice,
  RecordCard,
  Row,
  showErrorToast,
  StateBadge,
  Text,
} from '@/ui';

const iconsByType = {
  client: 'account-plus-outline',
  follow_up: 'note-edit-outline',
  attendance: 'calendar-check-outline',
  document: 'file-document-outline',
} as const;

function describeRejection({ code, fieldErrors, details }: DraftRejection): string {
  return translateErrorCode(Object.values(fieldErrors)[0] ?? code, details);
}

/** A draft in its own list or on the Sync screen. A rejected one says why and what to do. */
export function DraftCard({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const device = useDevice();
  const navigation = useAppNavigation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { rejection } = draft;
  const note = draft.type === 'follow_up' && <Text selectable>{draft.values.note}</Text>;

  const correctAction = {
    label: t('sync.correct'),
    onPress: () => navigation.navigate('ClientForm', { draftId: draft.id }),
  };
  const retryAction = {
    label: t('common.tryAgain'),
    onPress: () => retryDraft(draft).catch(showErrorToast),
  };

  return (
    <>
      <RecordCard
        leading={
          <IconTile name={iconsByType[draft.type]} tone={rejection ? 'danger' : 'warning'} />
        }
        title={draft.title}
        subtitle={`${t(`sync.types.${draft.type}`)} · ${formatInstant(draft.savedAt)}`}
        badge={
          rejection ? (
            <Badge tone="danger" label={t('states.rejected')} />
          ) : (
            <StateBadge state="pending" />
          )
        }
        onPress={rejection ? undefined : () => setIsDiscarding(true)}
      >
        {rejection ? (
          <>
            {note}
            <Notice tone="danger" message={describeRejection(rejection)} />
            <Row gap="sm" justify="flex-end">
              <Button
                variant="plain"
                label={t('discard.confirm')}
                onPress={() => setIsDiscarding(true)}
              />
              <Button
                variant="tinted"
                {...(draft.type === 'client' ? correctAction : retryAction)}
              />
            </Row>
          </>
        ) : (
          note
        )}
      </RecordCard>
      {isDiscarding && (
        <ConfirmationSheet
          isDestructive
          worksOffline
          title={t(rejection ? 'sync.discardTitle' : 'sync.waiting')}
          subtitle={draft.title}
          message={t(rejection ? 'sync.discardMessage' : 'sync.waitingMessage')}
          confirmLabel={t('discard.confirm')}
          cancelLabel={t('sync.keep')}
          onConfirm={() => removeDrafts(device, [draft])}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}
