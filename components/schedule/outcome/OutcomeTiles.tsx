import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { TintedCard } from '@/components/common/TintedCard';
import { SelectionPressable } from '@/components/common/controls/SelectionPressable';
import { Field, type FieldProps } from '@/components/common/forms/Field';
import { useColors } from '@/components/common/theme/useColors';
import { TONES } from '@/constants/tones';
import { outcomeSchema, type Outcome } from '@/domain/collections/visits';
import { OUTCOME_APPEARANCES } from './outcomeAppearances';

interface OutcomeTilesProps extends Pick<FieldProps, 'error' | 'warning'> {
  outcome: Outcome | null;
  onChange: (outcome: Outcome) => void;
}

export function OutcomeTiles({
  outcome,
  onChange,
  ...fieldProps
}: OutcomeTilesProps): ReactElement {
  const { t } = useTranslation('schedule');
  return (
    <Field {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={t('outcome.choices')}
        className="flex-row flex-wrap gap-2.5"
      >
        {outcomeSchema.options.map((option) => (
          <OutcomeTile
            key={option}
            outcome={option}
            isSelected={option === outcome}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Field>
  );
}

interface OutcomeTileProps {
  outcome: Outcome;
  isSelected: boolean;
  onPress: () => void;
}

function OutcomeTile({ outcome, isSelected, onPress }: OutcomeTileProps): ReactElement {
  const { t } = useTranslation('schedule');
  const colors = useColors();
  const { icon, tone } = OUTCOME_APPEARANCES[outcome];
  const { foreground, background } = TONES[tone];
  const label = t(`outcomes.${outcome}.label`);
  const description = t(`outcomes.${outcome}.description`);
  return (
    <SelectionPressable
      role="radio"
      aria-label={label}
      accessibilityHint={description}
      isSelected={isSelected}
      onPress={onPress}
      className="grow basis-2/5"
    >
      <TintedCard tone={tone} className="grow">
        {isSelected && (
          <View
            className="absolute -inset-px items-end rounded-card border-2 p-2.5"
            style={{ borderColor: colors[foreground], backgroundColor: colors[background] }}
          >
            <Icon name="checkmark-circle" size={24} color={foreground} />
          </View>
        )}
        <View className="p-3">
          <View
            className="mb-1.5 h-9 w-9 items-center justify-center rounded-icon-tile"
            style={{ backgroundColor: colors[isSelected ? 'surface' : background] }}
          >
            <Icon name={icon} size={18} color={foreground} />
          </View>
          <AppText variant="headline">{label}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {description}
          </AppText>
        </View>
      </TintedCard>
    </SelectionPressable>
  );
}
