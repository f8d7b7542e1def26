import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/common/overlays/toast';
import { useCommand } from '@/components/session/useCommand';
import { useDraft } from '@/components/session/useDraft';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { addCallNote } from '@/domain/commands/calls/addCallNote';
import { openCardsQuery } from '@/services/board/board.queries';
import type { CardRow } from '@/services/board/cardRows';

export interface CallNote {
  text: string;
  hasText: boolean;
  setText(text: string): void;
  openCards: CardRow[];
  /** The card that also gets the note: the customer's newest open one, unless the member chooses. */
  card: CardRow | null;
  selectCard(cardId: string | null): void;
  isSaving: boolean;
  /** Resolves with false, and keeps the text, if the note could not be stored. */
  saveNote(): Promise<boolean>;
}

/** A call's note. Its draft is stored, so it carries over from the call to its end and to the history. */
export function useCallNote(callId: string, customerId: string | null): CallNote {
  const { t } = useTranslation('calls');
  const [text, setText] = useDraft(`call:${callId}`);
  const [selection, setSelection] = useState<{ cardId: string | null } | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const { currentData: openCards = [] } = useLocalQuery(openCardsQuery, customerId);
  const queueNote = useCommand(addCallNote);
  const card =
    (selection ? openCards.find(({ id }) => id === selection.cardId) : openCards[0]) ?? null;
  const hasText = text.trim() !== '';

  async function saveNote(): Promise<boolean> {
    if (!hasText) return true;
    if (isSaving) return false;
    setIsSaving(true);
    const clientId = await queueNote({ call_id: callId, card_id: card?.id, note: text });
    setIsSaving(false);
    if (!clientId) return false;
    setText('');
    showToast({ tone: 'success', message: t('note.saved') });
    return true;
  }

  return {
    text,
    hasText,
    setText,
    openCards,
    card,
    selectCard: (cardId) => setSelection({ cardId }),
    isSaving,
    saveNote,
  };
}
