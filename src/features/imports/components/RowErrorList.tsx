import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useDevice } from '@/device/DeviceContext';
import { Button, MenuRow, Notice, RowGroup, Section } from '@/ui';

const PAGE_SIZE = 10;

interface RowErrorListProps {
  errors: Schemas['RowError'][];
  /** More than the length of `errors` when the server cut the list short. */
  errorCount: number;
}

export function RowErrorList({ errors, errorCount }: RowErrorListProps) {
  const { t } = useTranslation();
  const device = useDevice();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const lines = errors.map(({ row, column, field, code, value, details }) => {
    const columnName = column ?? (field && t(`imports.fields.${field}`));
    return {
      label: [t('imports.review.row', { row }), columnName].filter(Boolean).join(' · '),
      description: t(`imports.rowErrors.${code}`, { replace: { ...details, value } }),
    };
  });
  const shareLines = () =>
    device.shareText(lines.map(line => `${line.label}: ${line.description}`).join('\n'));
  const isCutShort = errorCount > errors.length;
  return (
    <>
      <Notice
        tone="danger"
        title={t('imports.review.problems', { count: errorCount })}
        message={t('imports.review.problemsHint')}
      />
      <Section
        title={
          isCutShort
            ? t('imports.review.firstProblems', { count: errors.length })
            : t('imports.review.whatToFix')
        }
        action={{ label: t('common.share'), onPress: shareLines }}
      >
        <RowGroup>
          {lines.slice(0, visibleCount).map((line, index) => (
            <MenuRow key={index} {...line} />
          ))}
        </RowGroup>
        {visibleCount < lines.length && (
          <Button
            variant="plain"
            label={t('common.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Section>
    </>
  );
}
