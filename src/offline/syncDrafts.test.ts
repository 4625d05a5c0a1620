import { createFakeDevice, PICKED_FILE } from '@test/fakeDevice';
import { signIn } from '@test/render';
import { createErrorResponse, server } from '@test/server';
import { durableStorage } from '@/lib/storage';
import { loadDrafts, saveDraft, useDraftStore } from './drafts';
import { syncDrafts } from './syncDrafts';

const CONFLICT = { code: 'duplicate_national_id', message: '', fieldErrors: {}, details: {} };

let device;

const listDrafts = () => useDraftStore.getState().drafts;

function saveClientDraft(id, values = {}) {
  const draft = { id, type: 'client', title: 'Amina', values: { fullName: 'Amina' }, ...values };
  return saveDraft(device, 'user-1', draft);
}

function acceptDrafts({ conflictingId = null } = {}) {
  server.respond('post', '/sync', ({ body }) => ({
    results: body.drafts.map(({ id }) =>
      id === conflictingId ? { id, status: 409, error: CONFLICT } : { id, status: 200 },
    ),
  }));
}

beforeEach(async () => {
  device = createFakeDevice();
  signIn();
  await loadDrafts(device, 'user-1');
});

test('an accepted draft is removed from the phone', async () => {
  await saveClientDraft('a');
  acceptDrafts();

  await syncDrafts(device);

  expect(await durableStorage.getAllKeys()).toEqual([]);
});

test('a conflict keeps only its own draft, with the reason and the photo', async () => {
  await saveClientDraft('a');
  await saveClientDraft('b', { file: PICKED_FILE });
  acceptDrafts({ conflictingId: 'b' });
  server.respond('post', '/files', { path: '/files/1' });

  await syncDrafts(device);

  expect(listDrafts()).toMatchObject([
    { id: 'b', rejection: CONFLICT, file: { name: 'photo.jpg' } },
  ]);
  expect(device.files.remove).not.toHaveBeenCalled();
});

test.each([401, 429, 500, 503])('a %i leaves the draft waiting', async status => {
  await saveClientDraft('a');
  server.respond('post', '/sync', createErrorResponse(status, 'unexpected'));

  await syncDrafts(device);

  expect(listDrafts().map(draft => draft.rejection)).toEqual([undefined]);
});

test('a failed upload stays queued', async () => {
  await saveClientDraft('a', { file: PICKED_FILE });
  device.files.upload.mockRejectedValue(new Error('no response'));

  await syncDrafts(device);

  expect(listDrafts()).toMatchObject([{ file: { uri: 'file:///documents/photo.jpg' } }]);
});

test('a photo is uploaded once, however often its draft is sent', async () => {
  await saveClientDraft('a', { file: PICKED_FILE });
  server.respond('post', '/files', { path: '/files/1' });
  server.respond('post', '/sync', createErrorResponse(500, 'unexpected'));
  await syncDrafts(device);
  acceptDrafts();

  await syncDrafts(device);

  expect(device.files.upload).toHaveBeenCalledTimes(1);
  expect(server.requests.at(-1).body.drafts[0].values.photoPath).toBe('/files/1');
});

test("another user neither sees nor sends the author's drafts", async () => {
  await saveClientDraft('a');
  signIn({ id: 'user-2' });
  await loadDrafts(device, 'user-2');

  await syncDrafts(device);

  expect([listDrafts(), server.requests]).toEqual([[], []]);
});

test('a draft stored in format version 1 is loaded whole', async () => {
  const draft = {
    version: 1,
    id: 'a',
    authorId: 'user-1',
    savedAt: '2026-03-09T10:00:00.000Z',
    type: 'follow_up',
    title: 'Amina',
    values: { loanId: 'loan-1', note: 'Visited', promiseDate: '2026-03-12' },
  };
  await durableStorage.setItem('draft/user-1/a', JSON.stringify(draft));

  await loadDrafts(device, 'user-1');

  expect(listDrafts()).toEqual([draft]);
});

test('a draft that cannot be written is reported, not listed', async () => {
  jest.spyOn(durableStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  await expect(saveClientDraft('a')).rejects.toMatchObject({ code: 'draft_not_saved' });

  expect(listDrafts()).toEqual([]);
});
