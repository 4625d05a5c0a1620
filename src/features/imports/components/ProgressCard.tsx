import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/theme';
import { Card, Column, ProgressBar, Row, Text } from '@/ui';
import { useImportProgress } from '../api';

interface UploadProps {
  uploadedRatio: number;
}

export function CheckProgress({ uploadedRatio }: UploadProps) {
  const { t } = useTranslation();
  const isSending = uploadedRatio < 1;
  return (
    <ProgressCard
      title={t('imports.progress.checking')}
      status={t(isSending ? 'imports.progress.sending' : 'imports.progress.reading')}
      ratio={isSending ? uploadedRatio : undefined}
      hint={t('imports.progress.checkingHint')}
    />
  );
}

export function ImportProgress({ uploadedRatio }: UploadProps) {
  const { t } = useTranslation();
  const { processedCount = 0, totalCount = 0 } = useImportProgress().data ?? {};
  const waitingStatus = t(
    uploadedRatio < 1 ? 'imports.progress.sending' : 'imports.progress.working',
  );
  const isWriting = totalCount > 0;
  return (
    <ProgressCard
      title={t('imports.progress.importing')}
      status={
        isWriting ? t('imports.progress.rows', { processedCount, totalCount }) : waitingStatus
      }
      ratio={isWriting ? processedCount / totalCount : undefined}
      hint={t('imports.progress.importingHint')}
    />
  );
}

interface ProgressCardProps {
  title: string;
  status: string;
  /** Undefined while the server cannot tell how far it is. */
  ratio?: number;
  hint: string;
}

function ProgressCard({ title, status, ratio, hint }: ProgressCardProps) {
  const { colors } = useTheme();
  return (
    <Card>
      <Row>
        <Column isFlexible aria-live="polite">
          <Text variant="subheading">{title}</Text>
          <Text isTabular color="muted">
            {status}
          </Text>
        </Column>
        <ActivityIndicator aria-hidden color={colors.primary} />
      </Row>
      {ratio !== undefined && <ProgressBar ratio={ratio} label={title} />}
      <Text variant="secondary" color="muted">
        {hint}
      </Text>
    </Card>
  );
}
