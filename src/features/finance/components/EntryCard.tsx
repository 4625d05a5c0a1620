import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { IconTile, RecordCard, Text } from '@/ui';
import { entryKindIcons } from '../icons';

interface EntryCardProps {
  entry: Schemas['JournalEntryHeader'];
  amount: string;
  /** In an account's ledger, the side of that account's line. */
  side?: Schemas['EntrySide'];
}

export function EntryCard({ entry, amount, side }: EntryCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const kindName = t(`finance.entryKinds.${entry.kind}`);
  return (
    <RecordCard
      leading={
        <IconTile name={entryKindIcons[entry.kind]} tone={side === 'credit' ? 'info' : 'primary'} />
      }
      title={entry.description || kindName}
      subtitle={`${kindName} · ${entry.branchName}`}
      amount={amount}
      badge={
        side && (
          <Text
            variant="caption"
            weight="semibold"
            color={side === 'credit' ? 'info' : 'primary'}
            style={{ flexShrink: 0 }}
          >
            {t(`finance.sides.${side}`)}
          </Text>
        )
      }
      onPress={() => navigation.push('JournalEntry', { entryId: entry.id })}
    />
  );
}
