import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '@/api/types';
import { formatInstant } from '@/lib/dates';
import { requireText } from '@/lib/validation';
import {
  Card,
  ConfirmationSheet,
  FormSheet,
  KeyValue,
  MenuRow,
  Notice,
  RowGroup,
  Sheet,
  showToast,
  TextField,
  useZodForm,
} from '@/ui';
import { useRemoveDocument, useRenameDocument } from '../api';

const renameSchema = z.object({ name: requireText() });

interface DocumentSheetProps {
  document: Schemas['DocumentSummary'];
  onClose: () => void;
}

/** A document's details and actions. Renaming and removing replace it with their own sheet. */
export function DocumentActionsSheet(props: DocumentSheetProps & { onOpenOwner?: () => void }) {
  const { document, onOpenOwner, onClose } = props;
  const { t } = useTranslation();
  const [action, setAction] = useState<'rename' | 'remove' | null>(null);
  if (action === 'rename') {
    return <RenameSheet document={document} onClose={onClose} />;
  }
  if (action === 'remove') {
    return <RemoveSheet document={document} onClose={onClose} />;
  }
  return (
    <Sheet title={document.name} subtitle={document.ownerName} onClose={onClose}>
      <Card isInset>
        <KeyValue label={t('documents.addedBy')} value={document.uploadedByName} />
        <KeyValue label={t('common.date')} value={formatInstant(document.createdAt)} />
      </Card>
      {(document.canChange || onOpenOwner) && (
        <RowGroup>
          {onOpenOwner && (
            <MenuRow icon="open-in-app" label={t('documents.openOwner')} onPress={onOpenOwner} />
          )}
          {document.canChange && (
            <MenuRow
              icon="pencil-outline"
              label={t('documents.rename')}
              onPress={() => setAction('rename')}
            />
          )}
          {document.canChange && (
            <MenuRow
              icon="trash-can-outline"
              tone="danger"
              label={t('documents.remove')}
              onPress={() => setAction('remove')}
            />
          )}
        </RowGroup>
      )}
      {!document.canChange && <Notice tone="muted" message={t('documents.cannotChange')} />}
    </Sheet>
  );
}

function RenameSheet({ document, onClose }: DocumentSheetProps) {
  const { t } = useTranslation();
  const form = useZodForm(renameSchema, { name: document.name });
  const renaming = useRenameDocument();

  async function renameDocument(body: Schemas['DocumentNameInput']) {
    await renaming.mutateAsync({ params: { path: { document_id: document.id } }, body });
    showToast(t('common.saved'));
    onClose();
  }

  return (
    <FormSheet
      title={t('documents.rename')}
      form={form}
      onSubmit={renameDocument}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('documents.name')} />
    </FormSheet>
  );
}

function RemoveSheet({ document, onClose }: DocumentSheetProps) {
  const { t } = useTranslation();
  const removal = useRemoveDocument();

  async function removeDocument() {
    await removal.mutateAsync({ params: { path: { document_id: document.id } } });
    showToast(t('documents.removed'));
  }

  return (
    <ConfirmationSheet
      isDestructive
      title={t('documents.removeTitle', { name: document.name })}
      subtitle={document.ownerName}
      message={t('documents.removeMessage')}
      confirmLabel={t('documents.confirmRemove')}
      onConfirm={removeDocument}
      onClose={onClose}
    />
  );
}
