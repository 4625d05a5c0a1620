import type { ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { LedgerFilterBar } from '@/features/finance/components/LedgerFilterBar';
import { isValidRange } from '@/features/finance/useLedgerFilter';
import { getVisibleData, QueryView, Screen, ScrollBody, type QueryState } from '@/ui';
import { useReportExport, type ExportQuery } from '../exportSources';
import { ExportActions } from './ExportActions';

interface ReportScreenProps<Data> {
  report: Schemas['ReportName'];
  filter: ExportQuery;
  onFilterChange: (filter: ExportQuery) => void;
  query: QueryState<Data>;
  /** More filters, shown after the branch. */
  chips?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The frame of a report: its dates and branch, its loading and error states, and its exports. */
export function ReportScreen<Data>(props: ReportScreenProps<Data>) {
  const { report, filter, onFilterChange, query, chips, children } = props;
  const source = useReportExport(report, filter);
  return (
    <Screen title={source.title}>
      <ScrollBody>
        <LedgerFilterBar value={filter} onChange={onFilterChange}>
          {chips}
        </LedgerFilterBar>
        {isValidRange(filter) && <QueryView query={query}>{children}</QueryView>}
      </ScrollBody>
      {getVisibleData(query) !== undefined && <ExportActions source={source} />}
    </Screen>
  );
}
