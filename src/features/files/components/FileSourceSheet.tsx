import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalFile, PickResult } from '@/device/Device';
import { useDevice } from '@/device/DeviceContext';
import { MenuRow, Notice, RowGroup, Sheet } from '@/ui';
import { MAX_FILE_BYTES } from '../attachment';

/** A portrait is an image that the user crops to a square. A document is an image or a PDF. */
export type FileKind = 'portrait' | 'image' | 'document';

type Source = 'camera' | 'photos' | 'files';

interface FileSourceSheetProps {
  title: string;
  kind: FileKind;
  /** The parent closes the sheet. */
  onPick: (file: LocalFile) => void;
  onClose: () => void;
}

/** A permission is requested only when its source is pressed. */
export function FileSourceSheet({ title, kind, onPick, onClose }: FileSourceSheetProps) {
  const { t } = useTranslation();
  const { picker } = useDevice();
  const [problem, setProblem] = useState<'denied' | 'tooLarge' | 'failed' | null>(null);

  function openPicker(source: Source): Promise<PickResult> {
    const options = { isPortrait: kind === 'portrait' };
    switch (source) {
      case 'camera':
        return picker.takePhoto(options);
      case 'photos':
        return picker.pickPhoto(options);
      case 'files':
        return picker.pickFile(kind === 'document' ? 'document' : 'image');
    }
  }

  async function pickFrom(source: Source) {
    setProblem(null);
    try {
      const result = await openPicker(source);
      if (result.status === 'picked') {
        acceptFile(result.file);
      } else if (result.status === 'denied') {
        setProblem('denied');
      }
    } catch {
      setProblem('failed');
    }
  }

  function acceptFile(file: LocalFile) {
    if (file.size !== null && file.size > MAX_FILE_BYTES) {
      setProblem('tooLarge');
    } else {
      onPick(file);
    }
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {problem && <Notice tone="warning" message={t(`files.problems.${problem}`)} />}
      <RowGroup>
        <MenuRow
          icon="camera-outline"
          label={t('files.sources.camera')}
          onPress={() => pickFrom('camera')}
        />
        <MenuRow
          icon="image-multiple-outline"
          label={t('files.sources.photos')}
          onPress={() => pickFrom('photos')}
        />
        <MenuRow
          icon="folder-outline"
          label={t('files.sources.files')}
          description={t(kind === 'document' ? 'files.documentTypes' : 'files.imageTypes')}
          onPress={() => pickFrom('files')}
        />
      </RowGroup>
    </Sheet>
  );
}
