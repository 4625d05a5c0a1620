import { useCurrentUser } from '@/api/currentUser';
import type { Permission, Schemas } from '@/api/types';

type OwnerType = Schemas['OwnerType'];

const OWNER_TYPES: OwnerType[] = ['client', 'loan', 'employee', 'institution'];

const permissionsByOwnerType: Record<OwnerType, Record<'read' | 'attach', Permission>> = {
  client: { read: 'manage_clients', attach: 'manage_clients' },
  loan: { read: 'manage_clients', attach: 'manage_clients' },
  employee: { read: 'manage_hr', attach: 'manage_hr' },
  institution: { read: 'manage_clients', attach: 'administer' },
};

/** The types of record whose documents the signed-in user may read, or attach. */
export function useOwnerTypes(action: 'read' | 'attach'): OwnerType[] {
  const { permissions } = useCurrentUser();
  return OWNER_TYPES.filter(type => permissions.includes(permissionsByOwnerType[type][action]));
}
