import type { ReactElement } from 'react';
import { Avatar } from '@/components/common/Avatar';
import { IconTile } from '@/components/common/IconTile';
import { useWorkspace } from '@/components/session/contexts';
import type { TeamChat } from '@/domain/documents';
import { getChatTitle } from './chatText';

export function ChatAvatar({ chat, size }: { chat: TeamChat; size?: number }): ReactElement {
  const workspace = useWorkspace();
  if (chat.kind === 'group') return <IconTile icon="people" tone="info" size={size} />;
  return <Avatar name={getChatTitle(chat, workspace)} size={size} />;
}
