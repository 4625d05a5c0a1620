import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { MenuRow, Money, RowGroup, Section } from '@/ui';
import { getAccountName } from '../accountNames';

const sides = ['debit', 'credit'] as const;

/** An entry's debits, then its credits. Each opens its account in the entry's month. */
export function EntryLines({ entry }: { entry: Schemas['JournalEntryDetail'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const filter = { to: entry.date, branchId: entry.branchId };
  return sides.map(side => (
    <Section key={side} title={t(`finance.sides.${side}`)}>
      <RowGroup>
        {entry.lines
          .filter(line => line.side === side)
          .map(({ id, account, amount }) => (
            <MenuRow
              key={id}
              label={getAccountName(account)}
              accessory={<Money amount={amount} />}
              onPress={() => navigation.push('AccountLedger', { accountId: account.id, ...filter })}
            />
          ))}
      </RowGroup>
    </Section>
  ));
}
