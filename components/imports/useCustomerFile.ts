import { useState } from 'react';
import { useServices, useWorkspace } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { createUnreadableResult, type ParsedCustomerCsv } from '@/domain/customerCsv';
import { CSV_MAX_SIZE_BYTES } from '@/domain/imports/csvTable';
import { getErrorCode } from '@/services/api/apiClient';
import { parseCustomerFile } from '@/services/imports/import.service';

/** Android's file providers give CSV files many types, and hide any that is not listed. */
const PICKER_OPTIONS = { mimeTypes: ['*/*'], maxSizeBytes: CSV_MAX_SIZE_BYTES };

export type CustomerFile = ParsedCustomerCsv & { name: string };

interface CustomerFileState {
  file: CustomerFile | null;
  /** From 0 to 1 while a file is being read, otherwise null. */
  readProgress: number | null;
  chooseFile(): Promise<void>;
}

export function useCustomerFile(): CustomerFileState {
  const { devices } = useServices();
  const { country } = useWorkspace().organisation;
  const [file, setFile] = useState<CustomerFile | null>(null);
  const [readProgress, setReadProgress] = useState<number | null>(null);

  async function chooseFile(): Promise<void> {
    try {
      const document = await devices.media.readDocument(PICKER_OPTIONS);
      if (!document) return;
      setFile(null);
      const parsed = await parseCustomerFile(document.bytes, country, setReadProgress);
      setFile({ ...parsed, name: document.name });
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'file_too_large') setFile({ ...createUnreadableResult({ code }), name: '' });
      else showErrorToast(error);
    } finally {
      setReadProgress(null);
    }
  }

  return { file, readProgress, chooseFile };
}
