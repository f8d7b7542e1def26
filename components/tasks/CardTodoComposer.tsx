import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { DropdownPill } from '@/components/common/controls/DropdownPill';
import { Composer } from '@/components/common/messaging/Composer';
import { playHaptic } from '@/components/common/theme/haptics';
import { useWorkspace } from '@/components/session/contexts';
import { useCommand } from '@/components/session/useCommand';
import { useDraft } from '@/components/session/useDraft';
import { useMemberNames } from '@/components/session/useMemberNames';
import { createTodo } from '@/domain/commands/todos/createTodo';
import { TODO_MAX_LENGTH } from '@/domain/todos/todoInput';
import { DueDateChips } from './DueDateChips';
import { TodoAssigneeSheet } from './TodoAssigneeSheet';

/** The assignee and due date stay selected, so that several to-dos can be added in a row. */
export function CardTodoComposer({ cardId }: { cardId: string }): ReactElement {
  const { t } = useTranslation('tasks');
  const { user } = useWorkspace();
  const { getFullName } = useMemberNames();
  const saveTodo = useCommand(createTodo);
  const [text, setText] = useDraft(`todo:${cardId}`);
  const [assigneeId, setAssigneeId] = useState(user.id);
  const [due, setDue] = useState<string | null>(null);
  const [isAssigneeSheetVisible, setIsAssigneeSheetVisible] = useState(false);
  const [isDueDateOpen, setIsDueDateOpen] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  async function addTodo(): Promise<void> {
    setIsSaving(true);
    if (await saveTodo({ text, due, assignee_id: assigneeId, card_id: cardId })) {
      setText('');
      playHaptic('success');
    }
    setIsSaving(false);
  }

  return (
    <Composer
      value={text}
      onChangeText={setText}
      onSend={() => void addTodo()}
      placeholder={t('todo.add')}
      sendLabel={t('form.add')}
      maxLength={TODO_MAX_LENGTH}
      isSending={isSaving}
      inputActions={
        <>
          <IconButton
            variant="text"
            icon="person-outline"
            tone={assigneeId === user.id ? 'neutral' : 'accent'}
            label={t('form.assigneeTitle')}
            onPress={() => setIsAssigneeSheetVisible(true)}
          />
          <IconButton
            variant="text"
            icon="calendar-outline"
            tone={due ? 'accent' : 'neutral'}
            label={t('form.due')}
            onPress={() => setIsDueDateOpen(!isDueDateOpen)}
          />
        </>
      }
    >
      {(isDueDateOpen || due !== null) && (
        <View className="px-1 py-1.5">
          <DueDateChips value={due} onChange={setDue} />
        </View>
      )}
      {assigneeId !== user.id && (
        <DropdownPill
          className="self-start"
          icon="person"
          prefix={t('form.assigneePrefix')}
          label={getFullName(assigneeId)}
          onPress={() => setIsAssigneeSheetVisible(true)}
        />
      )}
      <TodoAssigneeSheet
        isVisible={isAssigneeSheetVisible}
        value={assigneeId}
        onChange={setAssigneeId}
        onClose={() => setIsAssigneeSheetVisible(false)}
      />
    </Composer>
  );
}
