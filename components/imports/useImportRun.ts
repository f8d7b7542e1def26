import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/common/overlays/useConfirm';
import { useServices } from '@/components/session/contexts';
import { getErrorText } from '@/components/session/errorText';
import type { ParsedCustomerCsv } from '@/domain/customerCsv';
import {
  createImportProgress,
  importNextBatch,
  type ImportProgress,
} from '@/services/imports/import.service';

export interface ImportRun {
  status: 'preview' | 'importing' | 'paused' | 'done';
  progress: ImportProgress;
  /** Why the import paused by itself, in the user's words. */
  errorText: string | null;
  /** Starts the import, or continues it after the last batch that was answered. */
  startImport(): Promise<void>;
  /** Takes effect after the current batch. */
  pauseImport(): void;
}

/** Sends `file` in batches, and asks before the screen closes on an import that is running. */
export function useImportRun(file: ParsedCustomerCsv): ImportRun {
  const { t } = useTranslation('imports');
  const { api } = useServices();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [status, setStatus] = useState<ImportRun['status']>('preview');
  const [progress, setProgress] = useState(() => createImportProgress(file));
  const [errorText, setErrorText] = useState<string | null>(null);
  const isPausedRef = useRef(false);

  function pauseImport(): void {
    isPausedRef.current = true;
  }

  useEffect(() => pauseImport, []);

  usePreventRemove(status === 'importing', async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  async function startImport(): Promise<void> {
    isPausedRef.current = false;
    setErrorText(null);
    setStatus('importing');
    let current = progress;
    try {
      while (current.sentCount < file.customers.length && !isPausedRef.current) {
        current = await importNextBatch(api, file, current);
        setProgress(current);
      }
    } catch (error) {
      setErrorText(getErrorText(error));
    }
    setStatus(current.sentCount < file.customers.length ? 'paused' : 'done');
  }

  return { status, progress, errorText, startImport, pauseImport };
}
