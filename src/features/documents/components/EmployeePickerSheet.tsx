import { useTranslation } from 'react-i18next';
import { useEmployees } from '@/features/hr/api';
import { useSearchText } from '@/lib/useSearchText';
import { Avatar, NoMatchesState, PagedSection, RecordRow, SearchBox, Sheet } from '@/ui';

const PAGE_SIZE = 8;

interface EmployeePickerSheetProps {
  /** The parent closes the sheet. */
  onPick: (employee: { id: string }) => void;
  onClose: () => void;
}

export function EmployeePickerSheet({ onPick, onClose }: EmployeePickerSheetProps) {
  const { t } = useTranslation();
  const { box, search } = useSearchText();
  const query = useEmployees({ search, limit: PAGE_SIZE });
  return (
    <Sheet title={t('documents.chooseEmployee')} onClose={onClose}>
      <SearchBox placeholder={t('common.search')} {...box} />
      <PagedSection
        query={query}
        empty={<NoMatchesState />}
        renderItem={employee => (
          <RecordRow
            leading={<Avatar name={employee.name} />}
            title={employee.name}
            subtitle={employee.role}
            onPress={() => onPick(employee)}
          />
        )}
      />
    </Sheet>
  );
}
