import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '@/constants/tones';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { formatLabelWithValue } from './accessibleLabels';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { CounterTileSkeleton } from './states/CounterTileSkeleton';
import { TintedCard } from './TintedCard';

interface CounterTileProps {
  label: string;
  /** `undefined` shows the loading state. */
  count: number | undefined;
  detail?: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
  testID?: string;
}

/** Takes an equal share of the width of a row. */
export function CounterTile({
  label,
  count,
  detail,
  icon,
  tone,
  onPress,
  testID,
}: CounterTileProps): ReactElement {
  if (count === undefined) return <CounterTileSkeleton />;
  return (
    <TintedCard
      tone={tone}
      aria-label={formatLabelWithValue(label, String(count))}
      accessibilityHint={detail}
      testID={testID}
      onPress={onPress}
      className="min-h-[92px] flex-1 justify-between gap-1.5 px-3.5 py-3"
    >
      <View className="flex-row items-center gap-2.5">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-1">
          <AppText variant="titleLarge">{count}</AppText>
          {!!detail && (
            <AppText
              variant="caption"
              weight="semibold"
              color={TONES[tone].foreground}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {detail}
            </AppText>
          )}
        </View>
      </View>
      <AppText variant="subhead" weight="semibold">
        {label}
      </AppText>
    </TintedCard>
  );
}
