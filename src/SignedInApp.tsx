import { CurrentUserContext } from '@/api/currentUser';
import type { Schemas } from '@/api/types';
import { useServerWatch } from '@/api/useServerWatch';
import { useBranches } from '@/features/branches/api';
import { LockGate } from '@/features/lock/components/LockGate';
import { RootNavigator } from '@/navigation/RootNavigator';
import { useDraftSync } from '@/offline/useDraftSync';
import { useRecordDownload } from '@/offline/useRecordDownload';

export function SignedInApp({ user }: { user: Schemas['CurrentUser'] }) {
  useServerWatch();
  useDraftSync(user.id);
  useRecordDownload(user.role);
  // Loaded now, because a form reads its default branch when it opens.
  useBranches();
  return (
    <CurrentUserContext value={user}>
      <LockGate>
        <RootNavigator isSignedIn />
      </LockGate>
    </CurrentUserContext>
  );
}
