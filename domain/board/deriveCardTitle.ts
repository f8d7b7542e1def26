import { createExcerpt } from '@/domain/notifications/createExcerpt';

const DERIVED_TITLE_MAX_LENGTH = 80;

/** The minimum length skips a greeting or an abbreviation, as in "Hi." and "Mrs. Lee". */
const FIRST_SENTENCE_PATTERN = /^.{12,}?(?=[.!?]+(?:\s|$))/;

/** Returns the first sentence of the first line of `description`; empty if that is blank. */
export function deriveCardTitle(description: string): string {
  const [firstLine = ''] = description.trim().split('\n', 1);
  const sentence = FIRST_SENTENCE_PATTERN.exec(firstLine)?.[0] ?? firstLine;
  return createExcerpt(sentence.trim(), DERIVED_TITLE_MAX_LENGTH);
}
