import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, spacing } from '@/theme';
import { Column } from '../primitives/Stack';
import { EmptyState } from './EmptyState';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Column isFlexible justify="center" style={useStyles().screen}>
      <EmptyState
        icon="alert-outline"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: resetErrorBoundary }}
      />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { padding: spacing.lg, backgroundColor: colors.background },
}));
