/** Work that is saved on the phone until the server accepts it. */
import { create } from 'zustand';
import { ApiError } from '@/api/ApiError';
import type { Schemas } from '@/api/types';
import type { Device, LocalFile } from '@/device/Device';
import { durableStorage } from '@/lib/storage';

/** A change to the stored form raises this, and `loadDrafts` must then convert older drafts. */
export const DRAFT_FORMAT_VERSION = 1;

interface ValuesByType {
  client: Schemas['ClientInput'];
  follow_up: Schemas['FollowUpInput'];
  attendance: Schemas['AttendanceInput'] & { date: string };
  document: Omit<Schemas['DocumentInput'], 'path'> & { path?: string };
}

export type DraftType = keyof ValuesByType;

export type DraftRejection = Pick<ApiError, 'code' | 'fieldErrors' | 'details'>;

export type NewDraft<Type extends DraftType = DraftType> = {
  [Name in Type]: {
    id: string;
    type: Name;
    values: ValuesByType[Name];
    /** What the Sync screen calls this draft, such as the client's name. */
    title: string;
    /** A client's photo or a document. It is uploaded first, and its path joins `values`. */
    file?: LocalFile;
  };
}[Type];

export type Draft<Type extends DraftType = DraftType> = NewDraft<Type> & {
  version: typeof DRAFT_FORMAT_VERSION;
  authorId: string;
  savedAt: string;
  rejection?: DraftRejection;
};

/** The drafts of the signed-in user, oldest first. */
export const useDraftStore = create<{ authorId: string | null; drafts: Draft[] }>(() => ({
  authorId: null,
  drafts: [],
}));

export function useDrafts(): Draft[] {
  return useDraftStore(state => state.drafts);
}

export function filterDrafts<Type extends DraftType>(drafts: Draft[], type: Type): Draft<Type>[] {
  return drafts.filter((draft): draft is Draft & Draft<Type> => draft.type === type);
}

// One storage value per draft, so that a failed write cannot damage another draft.
function getStorageKey(authorId: string, draftId = ''): string {
  return `draft/${authorId}/${draftId}`;
}

function sortDrafts(drafts: Draft[]): Draft[] {
  return drafts.sort((first, second) => Date.parse(first.savedAt) - Date.parse(second.savedAt));
}

export async function loadDrafts(device: Device, authorId: string): Promise<void> {
  useDraftStore.setState({ authorId, drafts: [] });
  const keys = await durableStorage.getAllKeys();
  const ownKeys = keys.filter(key => key.startsWith(getStorageKey(authorId)));
  const storedValues = Object.values(await durableStorage.getMany(ownKeys));
  const drafts = storedValues
    .flatMap((value): Draft[] => (value ? [JSON.parse(value)] : []))
    .map(draft => ({ ...draft, file: draft.file && device.files.locate(draft.file) }));
  useDraftStore.setState(state =>
    state.authorId === authorId ? { drafts: sortDrafts(drafts) } : state,
  );
}

export async function writeDraft(draft: Draft): Promise<void> {
  await durableStorage.setItem(getStorageKey(draft.authorId, draft.id), JSON.stringify(draft));
  useDraftStore.setState(state =>
    state.authorId === draft.authorId
      ? { drafts: sortDrafts([...state.drafts.filter(({ id }) => id !== draft.id), draft]) }
      : state,
  );
}

/** Adds a draft, or replaces the one with its id. Rejects with `draft_not_saved`. */
export async function saveDraft(device: Device, authorId: string, draft: NewDraft): Promise<void> {
  const previousFile = findDraft(draft.id)?.file;
  try {
    const file = draft.file && (await device.files.persist(draft.file));
    const savedAt = new Date().toISOString();
    await writeDraft({ ...draft, file, version: DRAFT_FORMAT_VERSION, authorId, savedAt });
  } catch (error) {
    throw new ApiError(0, 'draft_not_saved', { message: `draft ${draft.id}: ${error}` });
  }
  if (previousFile) {
    await device.files.remove(previousFile);
  }
}

/** A document is uploaded again, because the server deletes an upload that stays unclaimed. */
export function retryDraft({ rejection, ...draft }: Draft): Promise<void> {
  return writeDraft(
    draft.type === 'document' ? { ...draft, values: { ...draft.values, path: undefined } } : draft,
  );
}

export function findDraft(id: string): Draft | undefined {
  return useDraftStore.getState().drafts.find(draft => draft.id === id);
}

/** Takes several, so that a synced batch renders the lists once. */
export async function removeDrafts(device: Device, drafts: Draft[]): Promise<void> {
  await durableStorage.removeMany(drafts.map(draft => getStorageKey(draft.authorId, draft.id)));
  const removedIds = new Set(drafts.map(draft => draft.id));
  useDraftStore.setState(state => ({
    drafts: state.drafts.filter(draft => !removedIds.has(draft.id)),
  }));
  await Promise.all(drafts.map(({ file }) => file && device.files.remove(file)));
}
