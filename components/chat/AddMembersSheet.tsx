import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { BottomSheet } from '@/components/common/overlays/BottomSheet';
import { EmptyState } from '@/components/common/states/EmptyState';
import { useCommand } from '@/components/session/useCommand';
import { useTeammates } from '@/components/session/useTeammates';
import { addChatMembers } from '@/domain/commands/chat/membership';
import type { TeamChat } from '@/domain/documents';
import { TeammatePicker } from './TeammatePicker';

export interface GroupSheetProps {
  chat: TeamChat;
  isVisible: boolean;
  onClose: () => void;
}

export function AddMembersSheet({ chat, isVisible, onClose }: GroupSheetProps): ReactElement {
  const { t } = useTranslation('chat');
  const addMembers = useCommand(addChatMembers);
  const candidates = useTeammates().filter(({ id }) => !chat.member_ids.includes(id));
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const hasCandidates = candidates.length > 0;

  function closeSheet(): void {
    setSelectedIds([]);
    onClose();
  }

  function addSelectedMembers(): void {
    void addMembers({ chat_id: chat.id, user_ids: selectedIds });
    closeSheet();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={t('details.add')}
      subtitle={hasCandidates ? t('details.addHint') : undefined}
      footer={
        hasCandidates && (
          <Button
            label={t('details.addConfirm')}
            isDisabled={selectedIds.length === 0}
            onPress={addSelectedMembers}
          />
        )
      }
    >
      {hasCandidates ? (
        <TeammatePicker
          teammates={candidates}
          selectedIds={selectedIds}
          onChange={setSelectedIds}
        />
      ) : (
        <EmptyState isCompact illustration="customers" title={t('details.everyoneAdded')} />
      )}
    </BottomSheet>
  );
}
