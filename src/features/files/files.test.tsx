import { act, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { PICKED_FILE } from '@test/fakeDevice';
import { renderComponent, renderScreen } from '@test/render';
import { createErrorResponse, server } from '@test/server';
import { FormScreen, useZodForm } from '@/ui';
import { useUploadAttachment } from './api';
import { attachmentSchema, MAX_FILE_BYTES, toRemoteFile } from './attachment';
import { AttachmentField } from './components/AttachmentField';

function ReceiptForm({ onSave = jest.fn() }) {
  const form = useZodForm(z.object({ path: attachmentSchema }), { path: null });
  const uploadAttachment = useUploadAttachment();
  return (
    <FormScreen form={form} onSubmit={async ({ path }) => onSave(await uploadAttachment(path))}>
      <AttachmentField control={form.control} name="path" label="Receipt" />
    </FormScreen>
  );
}

async function takePhoto(user) {
  await user.press(screen.getByRole('button', { name: 'Add a photo' }));
  await user.press(await screen.findByText('Take a photo'));
}

const saveForm = user => user.press(screen.getByRole('button', { name: 'Save' }));

describe('AttachmentField', () => {
  test('offers the file picker when the camera is refused', async () => {
    const { user, device } = renderComponent(<ReceiptForm />);
    device.picker.takePhoto.mockResolvedValue({ status: 'denied' });

    await takePhoto(user);
    expect(await screen.findByText(/Choose a file instead/)).toBeOnTheScreen();
    await user.press(screen.getByText('Choose a file'));

    expect(await screen.findByText(PICKED_FILE.name)).toBeOnTheScreen();
  });

  test('refuses a file over the size limit before uploading it', async () => {
    const { user, device } = renderComponent(<ReceiptForm />);
    const file = { ...PICKED_FILE, size: MAX_FILE_BYTES + 1 };
    device.picker.takePhoto.mockResolvedValue({ status: 'picked', file });

    await takePhoto(user);

    expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
    expect(screen.queryByText(file.name)).toBeNull();
  });

  test('shows the progress of the upload', async () => {
    const { user, device } = renderComponent(<ReceiptForm />);
    device.files.upload.mockReturnValue(new Promise(() => {}));
    await takePhoto(user);
    await saveForm(user);

    act(() => device.files.upload.mock.lastCall[0].onProgress(0.4));

    expect(screen.getByText('Uploading… 40%')).toBeOnTheScreen();
  });

  test('uploads once when the form is submitted twice', async () => {
    server.respond('post', '/files', { path: '/files/1' });
    const onSave = jest.fn();
    const { user, device } = renderComponent(<ReceiptForm onSave={onSave} />);
    await takePhoto(user);

    await saveForm(user);
    await saveForm(user);

    expect(onSave.mock.calls).toEqual([['/files/1'], ['/files/1']]);
    expect(device.files.upload).toHaveBeenCalledTimes(1);
  });

  test('keeps the file and says why when the upload fails', async () => {
    server.respond('post', '/files', createErrorResponse(422, 'unreadable_image'));
    const { user } = renderComponent(<ReceiptForm />);
    await takePhoto(user);

    await saveForm(user);

    expect(await screen.findByText(/That picture is damaged/)).toBeOnTheScreen();
    expect(screen.getByText(PICKED_FILE.name)).toBeOnTheScreen();
  });
});

test('the viewer shares the downloaded file under a name without path separators', async () => {
  const file = toRemoteFile('/files/1', 'Deed 12/2026', 'application/pdf');
  const { user, device } = renderScreen('FileViewer', { title: 'Deed', file });

  await user.press(await screen.findByRole('button', { name: 'Share' }));

  expect(device.shareFile.mock.lastCall[0].uri).toBe('file:///downloads/Deed 12-2026.pdf');
});
