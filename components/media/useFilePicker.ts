import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/common/Icon';
import { useServices, useSession } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import type { Tone } from '@/constants/tones';
import type { Attachment } from '@/domain/collections/media';
import { DomainError } from '@/domain/errors';
import { getMediaType } from '@/domain/media/mediaTypes';
import { observeValue } from '@/services/common/ObservableValue';
import { logError } from '@/services/common/logError';
import type { MediaPermission, PickerSource } from '@/services/media/mediaDevices';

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
    devices.media.listDeniedPermissions().then(setDeniedPermissions, logError);
  }, [devices]);
  useEffect(
    () => observeValue(devices.isForeground, refreshPermissions),
    [devices, refreshPermissions],
  );

  async function importFiles(source: PickerSource): Promise<void> {
    const files = await devices.media.pickFiles(source, Math.min(maxCount, MAX_SELECTION_COUNT));
    setIsPreparing(true);
    for (const file of files.slice(0, maxCount)) {
      const name = file.name || t(`types.${getMediaType(file.mime)}`);
      await session.media.importFile({ ...file, name }, saveAttachment).catch(showErrorToast);
    }
    if (files.length > maxCount) {
      throw new DomainError(
        'too_many_attachments',
        `${files.length} files exceed maxCount ${maxCount}`,
      );
    }
  }

  const noticeKey = deniedPermissions.length > 1 ? 'both' : deniedPermissions[0];
  return {
    options: SOURCE_OPTIONS.filter(({ permission }) =>
      permission ? !deniedPermissions.includes(permission) : hasDocuments,
    ),
    permissionNotice: noticeKey ? t(`permissions.${noticeKey}`) : null,
    isPreparing,
    async pickFiles(source) {
      await importFiles(source).catch(showErrorToast);
      setIsPreparing(false);
      refreshPermissions();
    },
    openSettings: () => devices.media.openAppSettings().catch(showErrorToast),
  };
}
