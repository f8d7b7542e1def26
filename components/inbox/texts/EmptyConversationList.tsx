import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/states/EmptyState';
import { NoLinesState } from '@/components/inbox/NoLinesState';
import { useWorkspace } from '@/components/session/contexts';
import type { ConversationFilter } from '@/services/inbox/inbox.queries';

interface EmptyConversationListProps {
  filter: ConversationFilter;
  lineId: string | null;
}

export function EmptyConversationList({
  filter,
  lineId,
}: EmptyConversationListProps): ReactElement {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const { myLines } = useWorkspace();
  const labels = myLines.filter(({ id }) => !lineId || id === lineId).map(({ label }) => label);
  const lastLabel = labels.pop();
  if (lastLabel === undefined) return <NoLinesState />;

  const lines =
    labels.length === 0
      ? lastLabel
      : t('empty.lastListItem', { items: labels.join(', '), item: lastLabel });
  const action = {
    label: t('empty.action'),
    icon: 'chatbubble',
    onPress: () => navigation.navigate('NewText'),
  } as const;
  return (
    <EmptyState
      illustration="inbox"
      title={t(`empty.${filter}.title`)}
      message={t(`empty.${filter}.message`, { lines })}
      action={filter === 'all' ? action : undefined}
    />
  );
}
