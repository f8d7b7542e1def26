import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { playHaptic } from '@/components/common/theme/haptics';
import { DURATIONS_MS } from '@/constants/motion';
import { LinkedText } from './LinkedText';
import type { TextRange } from './textSegments';

const VARIANT_CLASS_NAMES = {
  incoming: 'rounded-bl-md border-border bg-surface',
  outgoing: 'rounded-br-md border-primary bg-primary',
  assistant: 'rounded-br-md border-assistant-subtle bg-assistant-subtle',
  queued: 'rounded-br-md border-dashed border-accent bg-accent-subtle',
  failed: 'rounded-br-md border-danger-subtle bg-danger-subtle',
  dismissed: 'rounded-br-md border-border bg-surface-muted',
};

export type BubbleVariant = keyof typeof VARIANT_CLASS_NAMES;

export interface BubbleBodyProps {
  variant: BubbleVariant;
  text: string;
  mentionRanges?: readonly TextRange[];
  /** A QuotedMessage, rendered above `text`. */
  quote?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function BubbleBody({
  variant,
  text,
  mentionRanges,
  quote,
  onPress,
  onLongPress,
}: BubbleBodyProps): ReactElement | null {
  const { t } = useTranslation();
  if (!text && !quote) return null;
  const isOnPrimary = variant === 'outgoing';
  const longPressProps = onLongPress && {
    accessibilityActions: [{ name: 'longpress', label: t('actions.more') }],
    onAccessibilityAction: () => onLongPress(),
    onLongPress: () => {
      playHaptic('medium');
      onLongPress();
    },
  };
  return (
    <Pressable
      {...longPressProps}
      accessibilityRole="text"
      onPress={onPress}
      delayLongPress={DURATIONS_MS.longPress}
      className={`max-w-[292px] shrink gap-1.5 rounded-bubble border px-[13px] py-2 active:opacity-80 ${VARIANT_CLASS_NAMES[variant]}`}
    >
      {quote}
      {!!text && (
        <LinkedText
          text={text}
          mentionRanges={mentionRanges}
          color={isOnPrimary ? 'onPrimary' : 'textPrimary'}
          linkColor={isOnPrimary ? 'onPrimary' : 'accent'}
          onLinkLongPress={longPressProps?.onLongPress}
        />
      )}
    </Pressable>
  );
}
