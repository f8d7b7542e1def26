import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button, type ButtonAction } from '@/components/common/Button';
import {
  Illustration,
  type IllustrationName,
} from '@/components/common/illustrations/Illustration';

const FULL_ILLUSTRATION_WIDTH = 280;
const COMPACT_ILLUSTRATION_WIDTH = 160;
const MIN_WINDOW_HEIGHT_FOR_FULL_SIZE = 740;

export interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonAction;
  /** A smaller layout, for a card, a sheet or a board column. */
  isCompact?: boolean;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isFullSize = !isCompact && height / fontScale >= MIN_WINDOW_HEIGHT_FOR_FULL_SIZE;
  return (
    <View className={`items-center gap-2 px-4 ${isFullSize ? 'pb-6 pt-16' : 'pb-4 pt-6'}`}>
      <Illustration
        name={illustration}
        width={isFullSize ? FULL_ILLUSTRATION_WIDTH : COMPACT_ILLUSTRATION_WIDTH}
      />
      <AppText
        role="heading"
        variant={isCompact ? 'headline' : 'title'}
        className={`text-center ${isFullSize ? 'mt-3' : ''}`}
      >
        {title}
      </AppText>
      {!!message && (
        <AppText
          variant={isCompact ? 'subhead' : 'body'}
          color="textSecondary"
          className="max-w-[300px] text-center"
        >
          {message}
        </AppText>
      )}
      {action && (
        <Button
          {...action}
          size={isFullSize ? 'large' : 'medium'}
          className={isFullSize ? 'mt-4 min-w-[200px]' : 'mt-2 min-w-[180px]'}
        />
      )}
    </View>
  );
}
