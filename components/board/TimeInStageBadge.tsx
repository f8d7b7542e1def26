import type { ReactElement } from 'react';
import { Badge } from '@/components/common/indicators/Badge';
import { useClockValue } from '@/components/session/useNow';
import type { Tone } from '@/constants/tones';
import { STAGE_WARNING_DAY_COUNT, getDaysInStage } from '@/domain/board/stages';
import { MINUTE_MS } from '@/domain/time';
import type { CardRow } from '@/services/board/cardRows';
import { formatDaysInStage } from './cardText';

interface TimeInStageBadgeProps {
  card: CardRow;
  /** Applies until the card is highlighted. */
  tone?: Tone;
}

export function TimeInStageBadge({ card, tone }: TimeInStageBadgeProps): ReactElement {
  const dayCount = useClockValue(MINUTE_MS, (nowMs) => getDaysInStage(card, nowMs));
  const isHighlighted = card.stage.kind === 'open' && dayCount >= STAGE_WARNING_DAY_COUNT;
  return (
    <Badge
      label={formatDaysInStage(dayCount)}
      icon={isHighlighted ? 'alert-circle-outline' : 'time-outline'}
      tone={isHighlighted ? 'warning' : tone}
    />
  );
}
