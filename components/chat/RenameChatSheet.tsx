import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '@/components/session/useCommand';
import { TextSettingSheet } from '@/components/settings/rows/TextSettingSheet';
import { renameChat } from '@/domain/commands/chat/membership';
import type { GroupSheetProps } from './AddMembersSheet';

export function RenameChatSheet({ chat, ...sheetProps }: GroupSheetProps): ReactElement {
  const { t } = useTranslation('chat');
  const queueRename = useCommand(renameChat);
  return (
    <TextSettingSheet
      {...sheetProps}
      title={t('details.renameTitle')}
      text={chat.name}
      schema={renameChat.input.shape.name}
      field={{ label: t('name.label'), placeholder: t('name.placeholder') }}
      onSave={(name) => queueRename({ chat_id: chat.id, name })}
    />
  );
}
