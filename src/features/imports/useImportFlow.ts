import { useState } from 'react';
import { ApiError } from '@/api/ApiError';
import type { LocalFile } from '@/device/Device';
import { useDevice } from '@/device/DeviceContext';
import { useUploadImport, type ImportQuery, type ImportResult, type ImportRoute } from './api';

const MAX_FILE_BYTES = 20 * 1024 * 1024;

export type ImportState<Result> =
  | { step: 'choosing'; error?: unknown }
  | { step: 'checking'; file: LocalFile }
  | { step: 'reviewing'; file: LocalFile; result: Result; error?: unknown }
  | { step: 'importing'; file: LocalFile }
  | { step: 'done'; file: LocalFile; result: Result };

export interface ImportFlow<Result> {
  state: ImportState<Result>;
  uploadedRatio: number;
  /** Opens the file picker, then runs a dry run. */
  chooseFile: () => Promise<void>;
  importFile: () => Promise<void>;
  restart: () => void;
}

export function useImportFlow<Route extends ImportRoute>(
  route: Route,
  query: ImportQuery<Route>,
): ImportFlow<ImportResult<Route>> {
  const device = useDevice();
  const { mutation, uploadedRatio } = useUploadImport(route, query);
  const [state, setState] = useState<ImportState<ImportResult<Route>>>({ step: 'choosing' });

  async function checkFile(file: LocalFile) {
    if ((file.size ?? 0) > MAX_FILE_BYTES) {
      throw new ApiError(413, 'spreadsheet_too_large');
    }
    setState({ step: 'checking', file });
    const result = await mutation.mutateAsync({ file, dryRun: true });
    setState({ step: 'reviewing', file, result });
  }

  async function chooseFile() {
    try {
      const picked = await device.picker.pickFile('spreadsheet');
      if (picked.status === 'picked') {
        await checkFile(picked.file);
      }
    } catch (error) {
      setState({ step: 'choosing', error });
    }
  }

  async function importFile() {
    if (state.step !== 'reviewing') {
      return;
    }
    const { file } = state;
    setState({ step: 'importing', file });
    try {
      const result = await mutation.mutateAsync({ file, dryRun: false });
      // The records can change between the dry run and the import.
      if (result.errorCount > 0) {
        setState({ step: 'reviewing', file, result });
      } else {
        device.playConfirmationHaptic();
        setState({ step: 'done', file, result });
      }
    } catch (error) {
      setState({ ...state, error });
    }
  }

  const restart = () => setState({ step: 'choosing' });
  return { state, uploadedRatio, chooseFile, importFile, restart };
}
