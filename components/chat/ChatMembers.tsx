import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { IconButton } from '@/components/common/IconButton';
import { Badge } from '@/components/common/indicators/Badge';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SectionHeader } from '@/components/common/lists/SectionHeader';
import { useWorkspace } from '@/components/session/contexts';
import type { TeamChat, User } from '@/domain/documents';
import { useStartChat } from './useStartChat';

export function ChatMembers({ chat }: { chat: TeamChat }): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useNavigation();
  const { user, users } = useWorkspace();
  const startChat = useStartChat();
  const members = users.filter(({ id }) => chat.member_ids.includes(id));

  async function openDirectChat(teammateId: string): Promise<void> {
    const chatId = await startChat([teammateId]);
    if (chatId) navigation.navigate('TeamChat', { chatId });
  }

  function renderControl({ id, name, is_active }: User): ReactElement | null {
    if (id === user.id) return <Badge label={t('common:you')} />;
    if (!is_active) return null;
    return (
      <IconButton
        icon="chatbubble"
        label={t('details.message', { name })}
        tone="accent"
        onPress={() => openDirectChat(id)}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('details.members')} count={members.length} />
      <RowGroup>
        {members.map((member) => (
          <ListRow
            key={member.id}
            title={member.name}
            subtitle={member.is_active ? member.email : t('details.inactive')}
            subtitleLineCount={1}
            leading={<Avatar name={member.name} />}
            trailingControl={renderControl(member)}
          />
        ))}
      </RowGroup>
    </>
  );
}
