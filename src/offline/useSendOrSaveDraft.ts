import { isRejection } from '@/api/ApiError';
import { useCurrentUser } from '@/api/currentUser';
import { useDevice } from '@/device/DeviceContext';
import { findDraft, removeDrafts, saveDraft, type NewDraft } from './drafts';

/**
 * Returns the function that sends a request, or saves `draft` and resolves to null if the server
 * gave no final answer. The request must carry the draft's id, since it may have been committed.
 */
export function useSendOrSaveDraft() {
  const device = useDevice();
  const user = useCurrentUser();

  return async function sendOrSaveDraft<Result>(
    draft: NewDraft,
    send: () => Promise<Result>,
  ): Promise<Result | null> {
    let result: Result;
    try {
      result = await send();
    } catch (error) {
      if (isRejection(error)) {
        throw error;
      }
      await saveDraft(device, user.id, draft);
      return null;
    }
    const correctedDraft = findDraft(draft.id);
    if (correctedDraft) {
      await removeDrafts(device, [correctedDraft]);
    }
    return result;
  };
}
