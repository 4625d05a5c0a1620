import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@/lib/dates';
import { Card, Divider, KeyValue, Notice, Section, Text } from '@/ui';
import type { ImportResult } from '../api';
import { RowErrorList } from './RowErrorList';

interface FileReviewProps {
  result: ImportResult;
  /** The totals, shown when the file has no errors. */
  children: ReactNode;
}

/** The result of a dry run. */
export function FileReview({ result, children }: FileReviewProps) {
  const { t } = useTranslation();
  const { errorCount, acceptedCount, columns, ignoredHeadings, dateReadings } = result;
  return (
    <>
      {errorCount === 0 && acceptedCount === 0 && (
        <Notice
          tone="success"
          title={t('imports.review.nothingNew')}
          message={t('imports.review.nothingNewHint')}
        />
      )}
      {errorCount > 0 ? <RowErrorList errors={result.errors} errorCount={errorCount} /> : children}
      {dateReadings.length > 0 && (
        <Section title={t('imports.review.dates')}>
          <Card>
            {dateReadings.map(({ row, text, date }) => (
              <KeyValue key={row} label={text} value={formatDate(date)} />
            ))}
            <Divider />
            <Text variant="secondary" color="muted">
              {t('imports.review.datesHint')}
            </Text>
          </Card>
        </Section>
      )}
      <Section title={t('imports.review.columns')} detail={t('imports.review.readAs')}>
        <Card>
          {columns.map(({ field, heading }, index) => (
            <KeyValue key={index} label={heading} value={t(`imports.fields.${field}`)} />
          ))}
          {ignoredHeadings.length > 0 && (
            <>
              <Divider />
              <Text variant="secondary" color="muted">
                {t('imports.review.ignored', { headings: ignoredHeadings.join(', ') })}
              </Text>
            </>
          )}
        </Card>
      </Section>
    </>
  );
}
