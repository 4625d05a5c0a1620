import { create } from 'zustand';
import { isRejection } from '@/api/ApiError';
import { fetchClient } from '@/api/client';
import { refreshQueries } from '@/api/queryClient';
import { useSession } from '@/api/session';
import { uploadFile } from '@/api/transfers';
import type { Schemas } from '@/api/types';
import type { Device } from '@/device/Device';
import { findDraft, removeDrafts, useDraftStore, writeDraft, type Draft } from './drafts';

const BATCH_SIZE = 25;

/** `error` is why the last sync stopped early; the drafts that it did not reach stay waiting. */
export const useSyncStatus = create<{ isSyncing: boolean; error: unknown }>(() => ({
  isSyncing: false,
  error: null,
}));

/** Sends every waiting draft, oldest first. Does nothing while a sync is running. */
export async function syncDrafts(device: Device): Promise<void> {
  if (useSyncStatus.getState().isSyncing || listWaitingDrafts().length === 0) {
    return;
  }
  useSyncStatus.setState({ isSyncing: true, error: null });
  try {
    while (listWaitingDrafts().length > 0) {
      await sendNextBatch(device);
      refreshQueries();
    }
  } catch (error) {
    useSyncStatus.setState({ error });
  } finally {
    useSyncStatus.setState({ isSyncing: false });
  }
}

/** Only the author's own sign-in may send a draft. */
function listWaitingDrafts(): Draft[] {
  const userId = useSession.getState().user?.id;
  const { drafts } = useDraftStore.getState();
  return drafts.filter(draft => draft.authorId === userId && !draft.rejection);
}

function needsUpload(draft: Draft): boolean {
  return (
    !!draft.file &&
    ((draft.type === 'client' && !draft.values.photoPath) ||
      (draft.type === 'document' && !draft.values.path))
  );
}

/** Drafts without a file go first, so that a slow upload does not hold them back. */
async function sendNextBatch(device: Device): Promise<void> {
  const waitingDrafts = listWaitingDrafts();
  const batch = waitingDrafts.filter(draft => !needsUpload(draft)).slice(0, BATCH_SIZE);
  const [nextDraft] = waitingDrafts;
  if (batch.length > 0) {
    await sendDrafts(device, batch);
  } else if (nextDraft) {
    await uploadDraftFile(device, nextDraft);
  }
}

async function sendDrafts(device: Device, drafts: Draft[]): Promise<void> {
  const body = { drafts: drafts.map(({ id, type, values }) => ({ id, type, values })) };
  const { data } = await fetchClient.POST('/sync', { body });
  const storedDrafts = [];
  for (const draft of drafts) {
    const result = data?.results.find(({ id }) => id === draft.id);
    if (!result) {
      throw new Error(`POST /sync returned no result for draft ${draft.id}`);
    }
    if (result.error) {
      await updateUnlessChanged(draft, { ...draft, rejection: result.error });
    } else {
      storedDrafts.push(draft);
    }
  }
  await removeDrafts(device, storedDrafts);
}

async function uploadDraftFile(device: Device, draft: Draft): Promise<void> {
  if (!draft.file) {
    return;
  }
  try {
    const { path } = await uploadFile<Schemas['FileSummary']>(device, '/files', draft.file);
    await updateUnlessChanged(draft, addFilePath(draft, path));
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
    const { code, fieldErrors, details } = error;
    await updateUnlessChanged(draft, { ...draft, rejection: { code, fieldErrors, details } });
  }
}

function addFilePath(draft: Draft, path: string): Draft {
  switch (draft.type) {
    case 'client':
      return { ...draft, values: { ...draft.values, photoPath: path } };
    case 'document':
      return { ...draft, values: { ...draft.values, path } };
    default:
      return draft;
  }
}

/** The user may have discarded the draft while its request was in flight. */
async function updateUnlessChanged(draft: Draft, updatedDraft: Draft): Promise<void> {
  if (findDraft(draft.id) === draft) {
    await writeDraft(updatedDraft);
  }
}
