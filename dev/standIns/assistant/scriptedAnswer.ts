import type { ChatMessage } from '@/functions/src/assistant/chatCompletions';
import type { AssistantAnswer } from '@/functions/src/assistant/prompt';

const NAME_QUESTION = 'Happy to help. May I have your name?';
const ADDRESS_QUESTION = 'Thanks. What is the address for the work?';
const CLOSING_REPLY = 'Got it. Our team has your details and will follow up here.';
const FOLLOW_UP_NOTICE = 'Our team will follow up on that.';
const FOLLOW_UP_PATTERN = /\b(how much|price|warranty)\b/i;
const MAX_DETAIL_LENGTH = 80;

/** Asks for the name and then the address, and takes the customer's first text as the need. */
export function getScriptedAnswer(messages: ChatMessage[]): AssistantAnswer {
  const customerTexts = messages.filter(({ role }) => role === 'user');
  const name = findAnswerTo(NAME_QUESTION, messages);
  const address = findAnswerTo(ADDRESS_QUESTION, messages);
  const nextQuestion = name ? ADDRESS_QUESTION : NAME_QUESTION;
  const reply = name && address ? CLOSING_REPLY : nextQuestion;
  const latestText = customerTexts.at(-1)?.content ?? '';
  const needsFollowUp = FOLLOW_UP_PATTERN.test(latestText);
  return {
    reply: needsFollowUp ? `${FOLLOW_UP_NOTICE} ${reply}` : reply,
    handover: detectHandover(latestText),
    needs_follow_up: needsFollowUp,
    name,
    address,
    need: customerTexts[0]?.content.slice(0, MAX_DETAIL_LENGTH) ?? null,
  };
}

function findAnswerTo(question: string, messages: ChatMessage[]): string | null {
  const answer = messages.find((_message, index) =>
    messages[index - 1]?.content.includes(question),
  );
  return answer?.content.slice(0, MAX_DETAIL_LENGTH) ?? null;
}

function detectHandover(text: string): AssistantAnswer['handover'] {
  if (/\b(emergency|smell gas|gas leak|flood(ing|ed)?|fire|burst)\b/i.test(text))
    return 'emergency';
  return /\b(person|human|call me)\b/i.test(text) ? 'person_requested' : 'none';
}
