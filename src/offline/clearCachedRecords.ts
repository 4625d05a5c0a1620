import { clearUnresolvedKeys } from '@/api/idempotency';
import { queryClient } from '@/api/queryClient';
import type { Device } from '@/device/Device';
import { cacheStorage } from '@/lib/storage';

/** Removes everything that came from the server, so that the phone's next user sees none of it. */
export async function clearCachedRecords(device: Device): Promise<void> {
  queryClient.clear();
  clearUnresolvedKeys();
  await Promise.all([cacheStorage.clear(), device.files.clearDownloads()]);
}
