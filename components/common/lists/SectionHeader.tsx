import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button, type ButtonAction } from '@/components/common/Button';
import { Badge } from '@/components/common/indicators/Badge';

export interface SectionHeaderProps {
  title: string;
  count?: number;
  /** Secondary text at the end of the line. */
  detail?: string;
  action?: ButtonAction;
  tone?: 'neutral' | 'danger';
}

/** Has no vertical margin: the parent's gap separates it from the cards around it. */
export const SectionHeader = memo(function SectionHeader({
  title,
  count,
  detail,
  action,
  tone = 'neutral',
}: SectionHeaderProps): ReactElement {
  // The negative margin keeps the action's 44-point target from making the header taller.
  const marginClassName = action ? '-mb-3 -mt-2' : '-mb-0.5 mt-1';
  return (
    <View
      className={`flex-row flex-wrap items-center justify-between gap-x-3 px-1 ${marginClassName}`}
    >
      <View className="shrink flex-row items-center gap-2">
        <AppText
          role="heading"
          variant="label"
          color={tone === 'danger' ? 'danger' : 'textPrimary'}
          className="shrink py-px"
        >
          {title}
        </AppText>
        {count !== undefined && <Badge label={String(count)} tone={tone} />}
      </View>
      {!!detail && (
        <AppText variant="footnote" weight="medium" color="textSecondary">
          {detail}
        </AppText>
      )}
      {action && <Button {...action} variant="text" size="compact" />}
    </View>
  );
});
