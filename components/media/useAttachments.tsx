import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LazyMount } from '@/components/common/LazyMount';
import type { SheetAction } from '@/components/common/overlays/ActionSheet';
import { showToast } from '@/components/common/overlays/toast';
import { useSession } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import type { Attachment } from '@/domain/collections/media';
import { MAX_ATTACHMENT_COUNT } from '@/domain/media/attachments';
import {
  appendAttachment,
  attachmentDraftQuery,
  mergeAttachments,
  updateAttachmentDraft,
} from '@/services/media/attachmentDrafts';
import { AttachmentStrip } from './AttachmentStrip';
import { FileSourceSheet } from './FileSourceSheet';
import { useFilePicker } from './useFilePicker';

export interface AttachmentDraft {
  attachments: Attachment[];
  hasAttachments: boolean;
  /** True while picked files are being resized and copied. */
  isPreparing: boolean;
  /** The attachments and the sheet that adds more; render it as a child of the Composer. */
  strip: ReactElement;
  onAttach(): void;
  /** Call after the command that carries `attachments` has been queued. */
  clear(): Promise<void>;
  /** Puts the attachments of an unsent message back, for editing. Keeps them all, even past the limit. */
  restore(attachments: Attachment[]): Promise<void>;
}

/** A composer's attachments, stored under `draftKey` so that they survive a restart. */
export function useAttachments(
  draftKey: string,
  extraActions: SheetAction[] = [],
): AttachmentDraft {
  const { t } = useTranslation(['media', 'common']);
  const { store } = useSession();
  const attachments = useLocalQuery(attachmentDraftQuery, draftKey).currentData ?? [];
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const remainingCount = MAX_ATTACHMENT_COUNT - attachments.length;
  const picker = useFilePicker({
    targetId: `draft:${draftKey}`,
    maxCount: remainingCount,
    saveAttachment: addAttachment,
  });

  function updateDraft(update: (current: Attachment[]) => Attachment[]): Promise<void> {
    return updateAttachmentDraft(store, draftKey, update).catch(showErrorToast);
  }

  function addAttachment(attachment: Attachment): Promise<void> {
    return updateDraft((current) => appendAttachment(current, attachment));
  }

  // A photo from the camera exists nowhere else, so its removal can be undone.
  async function removeAttachment(attachment: Attachment): Promise<void> {
    await updateDraft((current) => current.filter(({ id }) => id !== attachment.id));
    showToast({
      message: t('attach.removed'),
      action: { label: t('common:actions.undo'), onPress: () => addAttachment(attachment) },
    });
  }

  return {
    attachments,
    hasAttachments: attachments.length > 0,
    isPreparing: picker.isPreparing,
    strip: (
      <>
        {(attachments.length > 0 || picker.isPreparing) && (
          <AttachmentStrip
            attachments={attachments}
            isPreparing={picker.isPreparing}
            onRemove={removeAttachment}
          />
        )}
        <LazyMount isNeeded={isSheetVisible}>
          <FileSourceSheet
            picker={picker}
            extraActions={extraActions}
            title={t('attach.title')}
            isVisible={isSheetVisible}
            onClose={() => setIsSheetVisible(false)}
          />
        </LazyMount>
      </>
    ),
    onAttach() {
      if (remainingCount <= 0)
        showToast({ tone: 'danger', message: t('errors.too_many_attachments') });
      else if (!picker.isPreparing) setIsSheetVisible(true);
    },
    clear: () => updateDraft(() => []),
    restore: (restored) => updateDraft((current) => mergeAttachments(current, restored)),
  };
}
