import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QuickAction } from '@/components/common/QuickAction';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { useConfirm } from '@/components/common/overlays/useConfirm';
import { useWorkspace } from '@/components/session/contexts';
import { useCommand } from '@/components/session/useCommand';
import { leaveChat } from '@/domain/commands/chat/membership';
import type { TeamChat } from '@/domain/documents';
import { AddMembersSheet } from './AddMembersSheet';
import { RenameChatSheet } from './RenameChatSheet';
import { getChatTitle } from './chatText';

export function GroupActions({ chat }: { chat: TeamChat }): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const queueLeave = useCommand(leaveChat);
  const [openSheet, setOpenSheet] = useState<'rename' | 'add' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function leaveGroup(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('details.leaveTitle', { name: getChatTitle(chat, workspace) }),
      message: t('details.leaveMessage'),
      confirmLabel: t('details.leaveConfirm'),
      icon: 'exit-outline',
      isDestructive: true,
    });
    if (isConfirmed && (await queueLeave({ chat_id: chat.id }))) {
      navigation.dispatch(StackActions.popToTop());
    }
  }

  return (
    <>
      <SurfaceCard isRaised className="flex-row px-2 py-3">
        <QuickAction
          label={t('details.add')}
          icon="person-add"
          onPress={() => setOpenSheet('add')}
        />
        <QuickAction
          label={t('details.rename')}
          icon="pencil"
          tone="info"
          onPress={() => setOpenSheet('rename')}
        />
        <QuickAction label={t('details.leave')} icon="exit" tone="danger" onPress={leaveGroup} />
      </SurfaceCard>
      <AddMembersSheet chat={chat} isVisible={openSheet === 'add'} onClose={closeSheet} />
      <RenameChatSheet chat={chat} isVisible={openSheet === 'rename'} onClose={closeSheet} />
    </>
  );
}
