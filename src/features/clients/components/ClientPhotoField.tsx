import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FileSourceSheet } from '@/features/files/components/FileSourceSheet';
import { FileThumbnail } from '@/features/files/components/FileThumbnail';
import { UploadProgress } from '@/features/files/components/UploadProgress';
import { radii } from '@/theme';
import { Button, Column, IconButton, IconTile, Notice, Row } from '@/ui';
import type { ClientFormInput, ClientFormOutput } from '../clientForm';

const PHOTO_SIZE = 72;

export function ClientPhotoField({
  control,
}: {
  control: Control<ClientFormInput, unknown, ClientFormOutput>;
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'photoPath' });
  const [isPicking, setIsPicking] = useState(false);
  const photo = field.value;
  return (
    <Column gap="sm">
      <Row>
        <View style={styles.circle}>
          {photo ? (
            <FileThumbnail file={photo} size={PHOTO_SIZE} />
          ) : (
            <IconTile name="account-outline" tone="muted" size={PHOTO_SIZE} />
          )}
        </View>
        <Column isFlexible align="flex-start">
          <Button
            variant="tinted"
            icon="camera-outline"
            label={t(photo ? 'files.changePhoto' : 'files.addPhoto')}
            onPress={() => setIsPicking(true)}
          />
        </Column>
        {!!photo && (
          <IconButton
            variant="plain"
            icon="trash-can-outline"
            label={t('files.removePhoto')}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
      {photo !== null && typeof photo !== 'string' && <UploadProgress file={photo} />}
      {!!fieldState.error?.message && <Notice tone="danger" message={fieldState.error.message} />}
      {isPicking && (
        <FileSourceSheet
          title={t('clients.fields.photo')}
          kind="portrait"
          onClose={() => setIsPicking(false)}
          onPick={file => {
            setIsPicking(false);
            field.onChange(file);
          }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ circle: { borderRadius: radii.pill, overflow: 'hidden' } });
