import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { TintedCard } from '@/components/common/TintedCard';
import type { Tone } from '@/constants/tones';

interface ResultCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  note?: string | null;
  children?: ReactNode;
}

export function ResultCard({
  icon,
  tone,
  title,
  subtitle,
  note,
  children,
}: ResultCardProps): ReactElement {
  return (
    <TintedCard tone={tone} className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1">
          <AppText variant="headline">{title}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
      </View>
      {!!note && (
        <View className="rounded-input bg-background px-3.5 py-3">
          <AppText selectable>{note}</AppText>
        </View>
      )}
      {children}
    </TintedCard>
  );
}
