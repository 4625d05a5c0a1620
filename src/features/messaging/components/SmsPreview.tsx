import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isConnectionError } from '@/api/ApiError';
import type { Schemas } from '@/api/types';
import { describeError } from '@/i18n/describeError';
import { createThemedStyles, radii, spacing } from '@/theme';
import { Column, Notice, Section, Text, type QueryState } from '@/ui';
import { useClientSmsPreview, useExamplePreview } from '../api';

export function SmsBubble({ text }: { text: string }) {
  return (
    <View style={useStyles().bubble}>
      <Text>{text}</Text>
    </View>
  );
}

export function ExampleSmsPreview({ body }: { body: string }) {
  const { t } = useTranslation();
  return <LivePreview title={t('messaging.preview.example')} query={useExamplePreview(body)} />;
}

export function ClientSmsPreview(values: Schemas['ClientSmsInput']) {
  const { t } = useTranslation();
  return <LivePreview title={t('messaging.preview.title')} query={useClientSmsPreview(values)} />;
}

interface LivePreviewProps {
  title: string;
  query: QueryState<Schemas['SmsPreview']>;
}

function LivePreview({ title, query: { data, error } }: LivePreviewProps) {
  const { t } = useTranslation();
  if (error && !isConnectionError(error)) {
    return <Notice tone="warning" message={describeError(error)} />;
  }
  if (!data) {
    return null;
  }
  const length = t('messaging.preview.length', {
    count: data.characterCount,
    segmentCount: data.segmentCount,
  });
  return (
    <Section title={title} detail={length}>
      <Column gap="sm">
        <SmsBubble text={data.text} />
        {data.needsUnicode && <Notice tone="warning" message={t('messaging.preview.unicode')} />}
      </Column>
    </Section>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.headline,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: tints.primary,
  },
}));
