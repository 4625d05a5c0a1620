import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/api/currentUser';
import type { Schemas } from '@/api/types';
import { ClientPickerSheet } from '@/features/clients/components/ClientPickerSheet';
import { LoanPickerSheet } from '@/features/loans/components/LoanPickerSheet';
import { MenuRow, RowGroup, Sheet } from '@/ui';
import { useOwnerTypes } from '../owners';
import { AttachDocumentSheet } from './AttachDocumentSheet';
import { EmployeePickerSheet } from './EmployeePickerSheet';

const iconsByOwnerType = {
  client: 'account-outline',
  loan: 'hand-coin-outline',
  employee: 'badge-account-outline',
  institution: 'bank-outline',
} as const;

/** Asks which record the document belongs to, then attaches it. */
export function AddDocumentSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { institution } = useCurrentUser();
  const ownerTypes = useOwnerTypes('attach');
  const [ownerType, setOwnerType] = useState(ownerTypes.length === 1 ? ownerTypes[0] : undefined);
  const [ownerId, setOwnerId] = useState<string>();

  function chooseOwnerType(type: Schemas['OwnerType']) {
    setOwnerType(type);
    if (type === 'institution') {
      setOwnerId(institution.id);
    }
  }

  if (ownerType && ownerId) {
    return <AttachDocumentSheet owner={{ ownerType, ownerId }} onClose={onClose} />;
  }
  const picker = { onPick: (record: { id: string }) => setOwnerId(record.id), onClose };
  switch (ownerType) {
    case 'client':
      return <ClientPickerSheet {...picker} />;
    case 'loan':
      return <LoanPickerSheet title={t('documents.chooseLoan')} states={[]} {...picker} />;
    case 'employee':
      return <EmployeePickerSheet {...picker} />;
    default:
      return (
        <Sheet title={t('documents.chooseOwner')} onClose={onClose}>
          <RowGroup>
            {ownerTypes.map(type => (
              <MenuRow
                key={type}
                icon={iconsByOwnerType[type]}
                label={t(`documents.owners.${type}`)}
                onPress={() => chooseOwnerType(type)}
              />
            ))}
          </RowGroup>
        </Sheet>
      );
  }
}
