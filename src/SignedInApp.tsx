import { CurrentUserContext } from '@/api/currentUser';
import type { Schemas } from '@/api/types';
import { useServerWatch } from '@/api/useServerWatch';
import { useBranches } from '@/features/branches/api';
import { RootNavigator } from '@/navigation/RootNavigator';

export function SignedInApp({ user }: { user: Schemas['CurrentUser'] }) {
  useServerWatch();
  // Loaded now, because a form reads its default branch when it opens.
  useBranches();
  return (
    <CurrentUserContext value={user}>
      <RootNavigator isSignedIn />
    </CurrentUserContext>
  );
}
