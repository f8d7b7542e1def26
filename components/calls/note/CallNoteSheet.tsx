import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { BottomSheet } from '@/components/common/overlays/BottomSheet';
import { CallNoteFields } from './CallNoteFields';
import { useCallNote } from './useCallNote';

interface CallNoteSheetProps {
  callId: string;
  customerId: string | null;
  name: string;
  subtitle: string;
  isVisible: boolean;
  onClose: () => void;
}

/** Closing keeps the draft. */
export function CallNoteSheet({
  callId,
  customerId,
  name,
  ...sheetProps
}: CallNoteSheetProps): ReactElement {
  const { t } = useTranslation('calls');
  const note = useCallNote(callId, customerId);

  async function saveAndClose(): Promise<void> {
    if (await note.saveNote()) sheetProps.onClose();
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={name}
      footer={
        <Button
          label={t('note.save')}
          isDisabled={!note.hasText}
          isLoading={note.isSaving}
          onPress={() => void saveAndClose()}
        />
      }
    >
      <CallNoteFields note={note} />
    </BottomSheet>
  );
}
