import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import type { ColorName } from '@/constants/colors';
import type { Tone } from '@/constants/tones';

/** Layout of the view or pressable that wraps RowContent. */
export const ROW_CONTENT_CLASS_NAME = 'min-h-[54px] flex-row items-center gap-3 py-2.5';

const LEADING_SIZE = 40;
const LARGE_LEADING_SIZE = 48;
const LEADING_GAP = 12;

export interface RowContentProps {
  /** Text, or text with TextSpan elements. */
  title: ReactNode;
  subtitle?: ReactNode;
  /** Secondary text above `title`. */
  overline?: string;
  titleColor?: ColorName;
  /** 0 removes the limit. */
  titleLineCount?: number;
  subtitleLineCount?: number;
  /** Shorthand for an IconTile as `leading`. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A larger icon tile and title. */
  isLarge?: boolean;
  /** Rendered below `subtitle`. */
  children?: ReactNode;
}

/** Returns the distance from the start of a row's content to the start of its title. */
export function getTitleInset(hasLeading: boolean, isLarge = false): number {
  if (!hasLeading) return 0;
  return (isLarge ? LARGE_LEADING_SIZE : LEADING_SIZE) + LEADING_GAP;
}

export function RowContent({
  title,
  subtitle,
  overline,
  titleColor,
  titleLineCount = 2,
  subtitleLineCount = 2,
  icon,
  tone,
  leading,
  trailing,
  isLarge = false,
  children,
}: RowContentProps): ReactElement {
  return (
    <>
      {icon ? (
        <IconTile icon={icon} tone={tone} size={isLarge ? LARGE_LEADING_SIZE : LEADING_SIZE} />
      ) : (
        leading
      )}
      <View className="flex-1">
        {!!overline && (
          <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
            {overline}
          </AppText>
        )}
        <AppText
          variant={isLarge ? 'headline' : 'label'}
          color={titleColor}
          numberOfLines={titleLineCount}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="footnote" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </>
  );
}
