import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { Badge } from '@/components/common/indicators/Badge';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { LinkedText } from '@/components/common/messaging/LinkedText';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import { useMemberNames } from '@/components/session/useMemberNames';
import { useToday } from '@/components/session/useNow';
import { isOverdue } from '@/domain/todos/dueGroups';
import type { TodoItem } from '@/services/todos/todos.queries';
import { useTodoActions } from './useTodoActions';

export function TodoDetails({ todo }: { todo: TodoItem }): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { user } = useWorkspace();
  const { formatCustomerName } = useFormatters();
  const { getShortName } = useMemberNames();
  const { setDone, deleteWithConfirmation } = useTodoActions(todo);
  const { customer, card_id: cardId, cardTitle, visit_id: visitId } = todo;

  async function deleteTodo(): Promise<void> {
    if (await deleteWithConfirmation()) navigation.goBack();
  }

  return (
    <>
      <SurfaceCard className="gap-3 p-4">
        <View className="flex-row">
          <StatusBadge todo={todo} />
        </View>
        <LinkedText variant="title" text={todo.text} selectable />
        <Button
          size="medium"
          variant={todo.done ? 'subtle' : 'solid'}
          icon={todo.done ? 'arrow-undo' : 'checkmark'}
          label={t(todo.done ? 'todo.reopen' : 'todo.markDone')}
          onPress={() => void setDone(!todo.done)}
        />
      </SurfaceCard>
      <RowGroup>
        <TeammateRow label={t('form.assignee')} userId={todo.assignee_id} atMs={null} />
        <TeammateRow label={t('todo.createdBy')} userId={todo.owner_id} atMs={todo.created_at} />
        {!!todo.done_by_id && (
          <TeammateRow label={t('todo.doneBy')} userId={todo.done_by_id} atMs={todo.done_at} />
        )}
        {customer && (
          <ListRow
            overline={t('form.customer')}
            title={formatCustomerName(customer)}
            icon="person"
            hasChevron
            onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
          />
        )}
        {cardId !== null && cardTitle !== null && (
          <ListRow
            overline={t('todo.card')}
            title={cardTitle}
            icon="board"
            tone="info"
            hasChevron
            onPress={() => navigation.navigate('Card', { cardId, tab: 'todos' })}
          />
        )}
        {visitId !== null && (
          <ListRow
            title={t('todo.openVisit')}
            icon="calendar"
            tone="info"
            hasChevron
            onPress={() => navigation.navigate('Visit', { visitId })}
          />
        )}
      </RowGroup>
      {todo.owner_id === user.id ? (
        <Button
          variant="text"
          tone="danger"
          size="medium"
          icon="trash-outline"
          label={t('todo.delete')}
          onPress={() => void deleteTodo()}
        />
      ) : (
        <AppText variant="footnote" color="textSecondary" className="p-2 text-center">
          {t('todo.ownerOnly', { name: getShortName(todo.owner_id) })}
        </AppText>
      )}
    </>
  );
}

function StatusBadge({ todo }: { todo: TodoItem }): ReactElement {
  const { t } = useTranslation('tasks');
  const today = useToday();
  const { formatDayLabel } = useFormatters();
  if (todo.done) return <Badge tone="success" icon="checkmark" label={t('groups.done')} />;
  if (!todo.due) return <Badge tone="neutral" label={t('groups.undated')} />;
  const day = formatDayLabel(todo.due);
  return isOverdue(todo, today) ? (
    <Badge tone="danger" icon="alert-circle" label={t('todo.overdue', { day })} />
  ) : (
    <Badge tone="accent" icon="calendar" label={t('todo.due', { day })} />
  );
}

interface TeammateRowProps {
  label: string;
  userId: string;
  atMs: number | null;
}

function TeammateRow({ label, userId, atMs }: TeammateRowProps): ReactElement {
  const { formatListTime } = useFormatters();
  const name = useMemberNames().getFullName(userId);
  return (
    <ListRow
      overline={label}
      title={name}
      leading={<Avatar name={name} />}
      trailing={
        atMs !== null && (
          <AppText variant="caption" color="textSecondary">
            {formatListTime(atMs)}
          </AppText>
        )
      }
    />
  );
}
