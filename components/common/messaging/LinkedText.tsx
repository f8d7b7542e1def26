import { useMemo, type ReactElement, type ReactNode } from 'react';
import { AppText, type AppTextProps } from '@/components/common/AppText';
import { TextSpan } from '@/components/common/TextSpan';
import type { ColorName } from '@/constants/colors';
import { openLink } from './openLink';
import { splitTextSegments, type TextRange, type TextSegment } from './textSegments';

interface LinkedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  mentionRanges?: readonly TextRange[];
  /** Colour of links and mentions. */
  linkColor?: ColorName;
  /** A link takes the touch from the enclosing control, and would treat a long press as a tap. */
  onLinkLongPress?: () => void;
}

export function LinkedText({
  text,
  mentionRanges,
  linkColor = 'accent',
  onLinkLongPress,
  ...textProps
}: LinkedTextProps): ReactElement {
  const segments = useMemo(
    () => splitTextSegments(text, mentionRanges ?? []),
    [mentionRanges, text],
  );

  function renderSegment(segment: TextSegment): ReactNode {
    const segmentText = text.slice(segment.start, segment.end);
    switch (segment.type) {
      case 'plain':
        return segmentText;
      case 'mention':
        return (
          <TextSpan key={segment.start} color={linkColor} weight="semibold">
            {segmentText}
          </TextSpan>
        );
      case 'link':
        return (
          <TextSpan
            key={segment.start}
            role="link"
            color={linkColor}
            className="underline"
            onPress={() => openLink(segment.url)}
            onLongPress={onLinkLongPress}
          >
            {segmentText}
          </TextSpan>
        );
    }
  }

  return <AppText {...textProps}>{segments.map(renderSegment)}</AppText>;
}
