import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, radii, spacing } from '@/theme';
import { Column, Field, IconButton, IconTile, Text, Touchable, type ControlledProps } from '@/ui';
import type { Attachment } from '../attachment';
import { AttachmentCard } from './AttachmentCard';
import { FileSourceSheet, type FileKind } from './FileSourceSheet';

interface AttachmentFieldProps<Input extends FieldValues, Output> extends ControlledProps<
  Input,
  Output
> {
  kind?: FileKind;
}

/** Its value is an Attachment, which `useUploadAttachment` uploads when the form is submitted. */
export function AttachmentField<Input extends FieldValues, Output>(
  props: AttachmentFieldProps<Input, Output>,
) {
  const { control, name, kind = 'image', ...labels } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const [isPicking, setIsPicking] = useState(false);
  const attachment: Attachment = field.value;
  const addLabel = t(kind === 'document' ? 'files.addFile' : 'files.addPhoto');
  return (
    <Field {...labels} error={fieldState.error?.message}>
      {attachment ? (
        <AttachmentCard
          file={attachment}
          accessory={
            <IconButton
              variant="plain"
              icon="trash-can-outline"
              label={t('files.remove')}
              onPress={() => field.onChange(null)}
            />
          }
        />
      ) : (
        <Touchable aria-label={addLabel} onPress={() => setIsPicking(true)} style={styles.empty}>
          <IconTile name={kind === 'document' ? 'paperclip' : 'camera-plus-outline'} />
          <Column isFlexible>
            <Text weight="semibold" color="primary">
              {addLabel}
            </Text>
            <Text variant="secondary" color="muted">
              {t('files.sourcesHint')}
            </Text>
          </Column>
        </Touchable>
      )}
      {isPicking && (
        <FileSourceSheet
          title={labels.label}
          kind={kind}
          onClose={() => setIsPicking(false)}
          onPick={file => {
            setIsPicking(false);
            field.onChange(file);
          }}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  empty: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
  },
}));
