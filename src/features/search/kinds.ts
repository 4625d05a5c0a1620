import { usePermission } from '@/api/currentUser';
import type { Schemas } from '@/api/types';

export type ResultKind = keyof Schemas['SearchResults'];

/** The kinds of record that the signed-in user may search. */
export function useResultKinds(): ResultKind[] {
  return usePermission('manage_clients') ? ['clients', 'loans', 'payments'] : ['loans', 'payments'];
}
