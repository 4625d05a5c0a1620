import { useTranslation } from 'react-i18next';
import { useShareFile } from '@/features/files/useShareFile';
import { Badge, Button, Card, Column, IconTile, MenuRow, Row, RowGroup, Section, Text } from '@/ui';
import { getTemplateFile } from '../api';

const fieldsByKind = {
  clients: {
    required: ['full_name', 'national_id', 'phone'],
    optional: ['branch', 'credit_limit', 'dob'],
  },
  loans: {
    required: [
      'account_no',
      'national_id',
      'product',
      'principal',
      'term',
      'disbursed_on',
      'paid_to_date',
    ],
    optional: ['penalty_due', 'balance'],
  },
} as const;

/** What the file must hold, with a template to fill in. */
export function ColumnGuide({ kind }: { kind: keyof typeof fieldsByKind }) {
  const { t } = useTranslation();
  const { shareFile, isDownloading } = useShareFile();
  const { required, optional } = fieldsByKind[kind];
  const optionalFields = new Set<string>(optional);
  return (
    <>
      <Card>
        <Row align="flex-start">
          <IconTile name="file-table-outline" />
          <Column isFlexible gap="xs">
            <Text weight="semibold">{t('imports.guide.title')}</Text>
            <Text variant="secondary" color="muted">
              {t('imports.guide.message')}
            </Text>
          </Column>
        </Row>
        <Button
          variant="tinted"
          icon="tray-arrow-down"
          label={t('imports.guide.template')}
          isLoading={isDownloading}
          onPress={() => shareFile(getTemplateFile(kind))}
        />
      </Card>
      <Section title={t('imports.guide.columns')}>
        <RowGroup>
          {[...required, ...optional].map(field => (
            <MenuRow
              key={field}
              label={t(`imports.fields.${field}`)}
              description={t(`imports.fieldHints.${field}`)}
              accessory={
                optionalFields.has(field) && <Badge tone="muted" label={t('common.optional')} />
              }
            />
          ))}
        </RowGroup>
        <Text variant="secondary" color="muted">
          {t(`imports.${kind}.otherColumns`)}
        </Text>
      </Section>
    </>
  );
}
