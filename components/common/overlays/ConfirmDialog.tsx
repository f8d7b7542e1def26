import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { DURATIONS_MS } from '@/constants/motion';
import { ModalWindow } from './ModalWindow';
import { Scrim } from './Scrim';
import type { ConfirmRequest } from './useConfirm';

const CONTAINER_STYLE = {
  flex: 1,
  alignItems: 'center',
  justifyContent: 'center',
  padding: 24,
  animationName: { from: { opacity: 0 } },
  animationDuration: DURATIONS_MS.fade,
} as const;

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  icon = isDestructive ? 'alert-circle' : 'help-circle',
  onAnswer,
}: ConfirmRequest): ReactElement {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<boolean | null>(null);
  const tone = isDestructive ? 'danger' : 'accent';
  const cancelRequest = (): void => setAnswer(false);
  return (
    <ModalWindow
      isVisible={answer === null}
      label={title}
      onRequestClose={cancelRequest}
      onDismissed={() => onAnswer(answer === true)}
    >
      <Animated.View style={CONTAINER_STYLE}>
        <Scrim onPress={cancelRequest} />
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={cancelRequest}
          className="max-h-[85%] w-full max-w-[340px] overflow-hidden rounded-sheet border border-border bg-surface"
        >
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 p-5">
            <View className="items-center gap-2 pb-3 pt-1">
              <IconTile icon={icon} tone={tone} size={56} />
              <AppText role="heading" variant="title" className="mt-1 text-center">
                {title}
              </AppText>
              {!!message && (
                <AppText color="textSecondary" className="text-center">
                  {message}
                </AppText>
              )}
            </View>
            <Button
              label={confirmLabel}
              tone={tone}
              size="medium"
              onPress={() => setAnswer(true)}
            />
            <Button
              label={cancelLabel ?? t('actions.cancel')}
              variant="outlined"
              size="medium"
              onPress={cancelRequest}
            />
          </ScrollView>
        </View>
      </Animated.View>
    </ModalWindow>
  );
}
