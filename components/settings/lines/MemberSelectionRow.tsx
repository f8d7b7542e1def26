import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TeammatePicker } from '@/components/chat/TeammatePicker';
import { Button } from '@/components/common/Button';
import type { IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/lists/ListRow';
import { BottomSheet } from '@/components/common/overlays/BottomSheet';
import type { Tone } from '@/constants/tones';
import type { User } from '@/domain/documents';

interface MemberSelectionRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint: string;
  /** The row's subtitle while nobody is selected. */
  emptyText: string;
  candidates: User[];
  selectedIds: string[];
  /** `initialIds` is the selection with which the sheet opened. Resolves with null on failure. */
  onSave: (userIds: string[], initialIds: string[]) => Promise<object | null>;
}

export function MemberSelectionRow({
  hint,
  emptyText,
  candidates,
  selectedIds,
  onSave,
  ...rowProps
}: MemberSelectionRowProps): ReactElement {
  const { t } = useTranslation();
  const [initialIds, setInitialIds] = useState<string[] | null>(null);
  const [draftIds, setDraftIds] = useState(selectedIds);
  const [isSaving, setIsSaving] = useState(false);
  const names = candidates.filter(({ id }) => selectedIds.includes(id)).map(({ name }) => name);

  function openSheet(): void {
    setInitialIds(selectedIds);
    setDraftIds(selectedIds);
  }

  async function saveSelection(): Promise<void> {
    if (!initialIds) return;
    setIsSaving(true);
    if (await onSave(draftIds, initialIds)) setInitialIds(null);
    setIsSaving(false);
  }

  return (
    <>
      <ListRow
        {...rowProps}
        subtitle={names.join(', ') || emptyText}
        hasChevron
        isDisabled={candidates.length === 0}
        onPress={openSheet}
      />
      <BottomSheet
        isVisible={initialIds !== null}
        onClose={() => setInitialIds(null)}
        isDirty={draftIds !== initialIds}
        title={rowProps.title}
        subtitle={hint}
        footer={<Button label={t('actions.save')} isLoading={isSaving} onPress={saveSelection} />}
      >
        <TeammatePicker teammates={candidates} selectedIds={draftIds} onChange={setDraftIds} />
      </BottomSheet>
    </>
  );
}
