import { createContext, useContext } from 'react';
import type { Permission, Schemas } from './types';

export const CurrentUserContext = createContext<Schemas['CurrentUser'] | null>(null);

/** For screens behind sign-in. */
export function useCurrentUser(): Schemas['CurrentUser'] {
  const user = useContext(CurrentUserContext);
  if (!user) {
    throw new Error('useCurrentUser was called while no user is signed in');
  }
  return user;
}

export function usePermission(permission: Permission): boolean {
  return useCurrentUser().permissions.includes(permission);
}
