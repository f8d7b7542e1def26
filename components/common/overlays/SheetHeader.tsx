import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { SHEET_SPRING } from '@/constants/motion';
import { MAX_COMPACT_FONT_SCALE, MAX_CONTROL_FONT_SCALE } from '@/constants/typography';

const DRAG_ACTIVATION_DISTANCE = 8;
const CLOSE_DISTANCE = 90;
const CLOSE_VELOCITY = 800;

export interface SheetTitleProps {
  title: string;
  subtitle?: string;
  /** Rendered before the title, such as an IconTile. */
  leading?: ReactNode;
}

export interface SheetDragProps {
  dragOffset: SharedValue<number>;
  onRequestClose: () => void;
}

/** The handle, title and close button of a sheet. Dragging it down closes the sheet. */
export function SheetHeader({
  title,
  subtitle,
  leading,
  dragOffset,
  onRequestClose,
}: SheetTitleProps & SheetDragProps): ReactElement {
  const { t } = useTranslation();
  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      dragOffset.set(withSpring(0, SHEET_SPRING));
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onRequestClose);
    },
  });
  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} className={`gap-3 px-5 pt-2 ${subtitle ? 'pb-2.5' : 'pb-1'}`}>
        <View className="h-[5px] w-10 self-center rounded-pill bg-border-strong opacity-40" />
        <View className="flex-row items-center gap-3">
          {leading}
          <View className="flex-1">
            <AppText
              role="heading"
              variant="title"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {title}
            </AppText>
            {!!subtitle && (
              <AppText
                variant="footnote"
                color="textSecondary"
                numberOfLines={3}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {subtitle}
              </AppText>
            )}
          </View>
          <IconButton icon="close" label={t('actions.close')} onPress={onRequestClose} />
        </View>
      </View>
    </GestureDetector>
  );
}
