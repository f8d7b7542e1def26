import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { SelectionPressable } from '@/components/common/controls/SelectionPressable';
import { Field } from '@/components/common/forms/Field';
import { formatDrive } from '@/components/schedule/visitText';
import { useFormatters } from '@/components/session/useFormatters';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import type { SuggestedTime } from '@/domain/visits/suggestedTimes';

const TEXT_PROPS = { className: 'text-center', maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE };

interface SuggestedTimesProps {
  suggestions: SuggestedTime[];
  selectedStart: number;
  onSelect: (start: number) => void;
}

export function SuggestedTimes({
  suggestions,
  selectedStart,
  onSelect,
}: SuggestedTimesProps): ReactElement | null {
  const { t } = useTranslation('schedule');
  const { formatDayLabel, formatDayAndTime, formatTime } = useFormatters();
  if (suggestions.length === 0) return null;
  return (
    <Field label={t('booking.suggestions')}>
      <View role="radiogroup" aria-label={t('booking.suggestions')} className="flex-row gap-2">
        {suggestions.map(({ start, driveMin, isFirstStop }) => (
          <SelectionPressable
            key={start}
            role="radio"
            aria-label={formatDayAndTime(start)}
            isSelected={start === selectedStart}
            onPress={() => onSelect(start)}
            className={`flex-1 rounded-input border-2 bg-accent-subtle px-0.5 py-2.5 ${start === selectedStart ? 'border-primary' : 'border-accent-subtle'}`}
          >
            <AppText variant="caption" color="textSecondary" {...TEXT_PROPS}>
              {formatDayLabel(start)}
            </AppText>
            <AppText variant="headline" weight="bold" color="accent" {...TEXT_PROPS}>
              {formatTime(start)}
            </AppText>
            <AppText variant="caption" color="textSecondary" {...TEXT_PROPS}>
              {isFirstStop ? t('booking.firstStop') : formatDrive(driveMin)}
            </AppText>
          </SelectionPressable>
        ))}
      </View>
    </Field>
  );
}
