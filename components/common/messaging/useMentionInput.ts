import { useState } from 'react';
import {
  filterMentionCandidates,
  findMentionQuery,
  insertMention,
  insertMentionTrigger,
  type MentionCandidate,
} from './mentionQuery';

interface MentionInput {
  suggestions: MentionCandidate[];
  changeText: (text: string) => void;
  moveCaret: (caretIndex: number) => void;
  startMention: () => void;
  completeMention: (candidate: MentionCandidate) => void;
}

/** Tracks the caret in `value`, and suggests `people` for the mention that ends at the caret. */
export function useMentionInput(
  value: string,
  onChangeText: (text: string) => void,
  people: readonly MentionCandidate[],
): MentionInput {
  const [reportedCaretIndex, moveCaret] = useState(Infinity);
  const caretIndex = Math.min(reportedCaretIndex, value.length);
  const query = people.length > 0 ? findMentionQuery(value, caretIndex) : null;

  // An edit keeps the caret's distance from the end. The selection event can arrive a frame later.
  function changeText(text: string): void {
    moveCaret(Math.max(caretIndex + text.length - value.length, 0));
    onChangeText(text);
  }

  return {
    suggestions: query ? filterMentionCandidates(people, query.prefix) : [],
    changeText,
    moveCaret,
    startMention: () => changeText(insertMentionTrigger(value, caretIndex)),
    completeMention: ({ name }) => {
      if (query) changeText(insertMention(value, query, name));
    },
  };
}
