import { useMutation } from '@tanstack/react-query';
import { downloadFile, type RemoteFile } from '@/api/transfers';
import { useDevice } from '@/device/DeviceContext';
import { showErrorToast } from '@/ui';

/** Downloads a file and opens the share sheet with it. A failure is shown as a toast. */
export function useShareFile() {
  const device = useDevice();
  const { mutate, isPending } = useMutation({
    mutationFn: (file: RemoteFile) => downloadFile(device, file),
    onSuccess: file => void device.shareFile(file).catch(showErrorToast),
    onError: showErrorToast,
  });
  return { shareFile: (file: RemoteFile) => mutate(file), isDownloading: isPending };
}
