import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import type { LocalFile } from '@/device/Device';
import { useUploadAttachment } from '@/features/files/api';
import { AttachmentCard } from '@/features/files/components/AttachmentCard';
import { FileSourceSheet } from '@/features/files/components/FileSourceSheet';
import { requireText } from '@/lib/validation';
import { useSendOrSaveDraft } from '@/offline/useSendOrSaveDraft';
import { Chip, ChipBar, Column, FormSheet, Notice, showToast, TextField, useZodForm } from '@/ui';
import { useAttachDocument, type DocumentOwner } from '../api';

const schema = z.object({ name: requireText() });

interface AttachDocumentSheetProps {
  owner: DocumentOwner;
  onClose: () => void;
}

/** Picks a file, then asks for its name and uploads it. */
export function AttachDocumentSheet(props: AttachDocumentSheetProps) {
  const { t } = useTranslation();
  const [file, setFile] = useState<LocalFile | null>(null);
  return file ? (
    <DocumentNameSheet {...props} file={file} />
  ) : (
    <FileSourceSheet
      title={t('documents.add')}
      kind="document"
      onPick={setFile}
      onClose={props.onClose}
    />
  );
}

function DocumentNameSheet({
  owner,
  file,
  onClose,
}: AttachDocumentSheetProps & { file: LocalFile }) {
  const { t } = useTranslation();
  const form = useZodForm(schema, { name: '' });
  const uploadAttachment = useUploadAttachment();
  const attachment = useAttachDocument();
  const sendOrSaveDraft = useSendOrSaveDraft();
  const suggestedNames = t(`documents.suggestedNames.${owner.ownerType}`, { returnObjects: true });

  async function attachDocument({ name }: z.output<typeof schema>) {
    const values = { ...owner, name };
    // Only a failed upload becomes a draft. Once the file is stored, the form's own retry is safe.
    const path = await sendOrSaveDraft(
      { id: generateUuid(), type: 'document', title: name, values, file },
      () => uploadAttachment(file),
    );
    if (path) {
      await attachment.mutateAsync({ body: { ...values, path } });
    }
    showToast(t(path ? 'documents.attached' : 'sync.draftSaved'));
    onClose();
  }

  return (
    <FormSheet
      worksOffline
      title={t('documents.add')}
      form={form}
      submitLabel={t('documents.upload')}
      onSubmit={attachDocument}
      onClose={onClose}
    >
      <AttachmentCard file={file} />
      <Column gap="xs">
        <TextField control={form.control} name="name" label={t('documents.name')} />
        <ChipBar>
          {suggestedNames.map(name => (
            <Chip
              key={name}
              label={name}
              onPress={() =>
                form.setValue('name', name, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </ChipBar>
      </Column>
      {owner.ownerType === 'institution' && <Notice message={t('documents.institutionReaders')} />}
    </FormSheet>
  );
}
