import { find as findLinks } from 'linkifyjs';

/** UTF-16 offsets into a text. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export type TextSegment = TextRange &
  ({ type: 'plain' | 'mention' } | { type: 'link'; url: string });

const SUPPORTED_URL_PATTERN = /^(https?|mailto):/i;
/** Every link has a dot or a colon inside it. Most texts have none, and skip the slower parser. */
const POSSIBLE_LINK_PATTERN = /[.:]\S/;

/** Splits `text` into consecutive segments. Of two overlapping ranges, the earlier one is kept. */
export function splitTextSegments(
  text: string,
  mentionRanges: readonly TextRange[],
): TextSegment[] {
  const mentions = mentionRanges.map(({ start, end }): TextSegment => ({
    type: 'mention',
    start,
    end,
  }));
  const matches = POSSIBLE_LINK_PATTERN.test(text)
    ? findLinks(text, { defaultProtocol: 'https' })
    : [];
  const links = matches
    .filter(({ href }) => SUPPORTED_URL_PATTERN.test(href))
    .map(({ start, end, href }): TextSegment => ({ type: 'link', start, end, url: href }));

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const segment of [...mentions, ...links].sort((a, b) => a.start - b.start)) {
    if (segment.start < offset) continue;
    if (segment.start > offset) segments.push({ type: 'plain', start: offset, end: segment.start });
    segments.push(segment);
    offset = segment.end;
  }
  if (offset < text.length) segments.push({ type: 'plain', start: offset, end: text.length });
  return segments;
}
