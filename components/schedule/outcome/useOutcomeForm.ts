import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useOutcomeCardMove } from '@/components/board/useOutcomeCardMove';
import { useExclusiveAction } from '@/components/common/forms/useExclusiveAction';
import { useReviewRequestOffer } from '@/components/reviews/useReviewRequestOffer';
import { getRebookParams } from '@/components/schedule/getRebookParams';
import { showErrorToast } from '@/components/session/errorText';
import { useDraft } from '@/components/session/useDraft';
import { useDocument } from '@/components/session/useLocalQuery';
import { useToday } from '@/components/session/useNow';
import type { Outcome } from '@/domain/collections/visits';
import { addDays } from '@/domain/time';
import { getFollowUpTodoId } from '@/domain/visits/followUpTodo';
import type { VisitWithCustomer } from '@/services/schedule/visits.queries';
import { useSaveOutcome } from './useSaveOutcome';

const DEFAULT_FOLLOW_UP_DAY_COUNT = 3;

interface OutcomeValues {
  outcome: Outcome | null;
  note: string;
  followUpDay: string;
  shouldRebook: boolean;
}

interface OutcomeForm extends OutcomeValues {
  /** False until the visit and its card are loaded, so that a quick save cannot skip the move. */
  canSave: boolean;
  isOutcomeMissing: boolean;
  cardMoveRows: ReactElement | null;
  reviewRequestRow: ReactElement | undefined;
  editForm(changes: Partial<OutcomeValues>): void;
  setNote(note: string): void;
  saveOutcome(): Promise<void>;
  closeForm(): void;
}

/** The note is stored as a draft, so it survives closing the sheet and a restart. */
export function useOutcomeForm(
  visitId: string | null,
  visit: VisitWithCustomer | null,
  onClose: () => void,
): OutcomeForm {
  const navigation = useNavigation();
  const today = useToday();
  const queueOutcome = useSaveOutcome();
  const followUpTodo = useDocument('todos', visitId && getFollowUpTodoId(visitId));
  const [draftNote, setDraftNote] = useDraft(`outcome:${visitId}`);
  const [edits, setEdits] = useState<Partial<OutcomeValues>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);

  const savedFollowUpDay = followUpTodo?.due ?? addDays(today, DEFAULT_FOLLOW_UP_DAY_COUNT);
  const values: OutcomeValues = {
    outcome: visit?.outcome ?? null,
    note: draftNote || (visit?.outcome_note ?? ''),
    followUpDay: savedFollowUpDay,
    shouldRebook: false,
    ...edits,
  };
  const cardMove = useOutcomeCardMove(visit?.card_id ?? null, values.outcome);
  const reviewOffer = useReviewRequestOffer(visit, values.outcome);
  const editForm = (changes: Partial<OutcomeValues>): void => setEdits({ ...edits, ...changes });

  function closeForm(): void {
    onClose();
    setEdits({});
    setIsSubmitted(false);
  }

  const saveOutcome = useExclusiveAction(async () => {
    setIsSubmitted(true);
    const { outcome, shouldRebook } = values;
    if (!visit || !outcome) return;
    const entry = { ...values, outcome, cardMove: cardMove.move };
    if (!(await queueOutcome(visit, entry, savedFollowUpDay))) return;
    closeForm();
    setDraftNote('');
    await reviewOffer?.queueRequest();
    if (outcome === 'no_show' && shouldRebook)
      navigation.navigate('NewVisit', getRebookParams(visit));
  });

  return {
    ...values,
    canSave: visit !== null && !cardMove.isLoading,
    isOutcomeMissing: isSubmitted && values.outcome === null,
    cardMoveRows: cardMove.rows,
    reviewRequestRow: reviewOffer?.row,
    editForm,
    saveOutcome: () => saveOutcome().catch(showErrorToast),
    closeForm,
    setNote(note) {
      editForm({ note });
      setDraftNote(note);
    },
  };
}
