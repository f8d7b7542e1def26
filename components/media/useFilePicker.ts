import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { IconName } from '@/components/common/Icon';
import { useServices, useSession } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import type { Tone } from '@/constants/tones';
import type { Attachment } from '@/domain/collections/media';
import { DomainError } from '@/domain/errors';
import { getMediaType } from '@/domain/media/mediaTypes';
import { observeValue } from '@/services/common/ObservableValue';
import { logError } from '@/services/common/logError';
import type { MediaPermission, PickedFile, PickerSource } from '@/services/media/mediaDevices';
import { recoverPickedFiles, setPickerTarget } from '@/services/media/pickerTargets';

/** Android's photo picker refuses a higher limit. */
const MAX_SELECTION_COUNT = 100;

interface SourceOption {
  source: PickerSource;
  icon: IconName;
  tone: Tone;
  permission?: MediaPermission;
}

const SOURCE_OPTIONS: SourceOption[] = [
  { source: 'photoCamera', icon: 'camera', tone: 'accent', permission: 'camera' },
  { source: 'videoCamera', icon: 'videocam', tone: 'danger', permission: 'camera' },
  { source: 'library', icon: 'images', tone: 'success', permission: 'library' },
  { source: 'documents', icon: 'document-text', tone: 'info' },
];

interface FilePickerOptions {
  /** Identifies the draft, visit or card that gets the files. */
  targetId: string;
  /** The number of files that can still be added. */
  maxCount?: number;
  hasDocuments?: boolean;
  /** Puts one imported file in a draft or the outbox. */
  saveAttachment(attachment: Attachment): Promise<unknown>;
}

export interface FilePicker {
  /** Leaves out the sources whose permission is denied. */
  options: SourceOption[];
  /** Names the denied permissions; null if there are none. */
  permissionNotice: string | null;
  isPreparing: boolean;
  pickFiles(source: PickerSource): Promise<void>;
  openSettings(): void;
}

export function useFilePicker({
  targetId,
  maxCount = Infinity,
  hasDocuments = true,
  saveAttachment,
}: FilePickerOptions): FilePicker {
  const { t } = useTranslation('media');
  const { devices } = useServices();
  const session = useSession();
  const [deniedPermissions, setDeniedPermissions] = useState<MediaPermission[]>([]);
  const [isPreparing, setIsPreparing] = useState(false);

  const refreshPermissions = useCallback(() => {
    devices.media
      .listDeniedPermissions()
      .then(
        (denied) =>
          setDeniedPermissions((current) => (shallowEqual(current, denied) ? current : denied)),
        logError,
      );
  }, [devices]);
  useEffect(
    () => observeValue(devices.isForeground, refreshPermissions),
    [devices, refreshPermissions],
  );

  async function openPicker(source: PickerSource): Promise<PickedFile[]> {
    await setPickerTarget(session.store, devices.media, targetId);
    return devices.media.pickFiles(source, Math.min(maxCount, MAX_SELECTION_COUNT));
  }

  async function importFiles(files: PickedFile[]): Promise<void> {
    if (files.length === 0) return;
    setIsPreparing(true);
    for (const file of files.slice(0, maxCount)) {
      const name = file.name || t(`types.${getMediaType(file.mime)}`);
      await session.media.importFile({ ...file, name }, saveAttachment).catch(showErrorToast);
    }
    setIsPreparing(false);
    if (files.length > maxCount) {
      throw new DomainError(
        'too_many_attachments',
        `${files.length} files exceed maxCount ${maxCount}`,
      );
    }
  }

  const importRecoveredFiles = useEffectEvent((files: PickedFile[]) =>
    importFiles(files).catch(showErrorToast),
  );
  useEffect(() => {
    recoverPickedFiles(session.store, devices.media, targetId).then(
      (files) => importRecoveredFiles(files),
      logError,
    );
  }, [devices, session, targetId]);

  const noticeKey = deniedPermissions.length > 1 ? 'both' : deniedPermissions[0];
  return {
    options: SOURCE_OPTIONS.filter(({ permission }) =>
      permission ? !deniedPermissions.includes(permission) : hasDocuments,
    ),
    permissionNotice: noticeKey ? t(`permissions.${noticeKey}`) : null,
    isPreparing,
    async pickFiles(source) {
      await openPicker(source).then(importFiles).catch(showErrorToast);
      refreshPermissions();
    },
    openSettings: () => devices.media.openAppSettings().catch(showErrorToast),
  };
}
