import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { IsDarkContext } from '@/components/common/theme/useIsDark';
import { SHADOWS } from '@/constants/layout';
import { TONES } from '@/constants/tones';
import { hideToast, type ToastOptions } from './toast';

const ICONS = {
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

// Touches pass through everything but the action, so a toast never blocks the screen.
const styles = StyleSheet.create({
  card: { ...SHADOWS.raised, pointerEvents: 'box-none' },
  message: { pointerEvents: 'none' },
});

export function ToastCard({ message, tone = 'neutral', action }: ToastOptions): ReactElement {
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      testID="toast"
      className="mx-4 min-h-[52px] flex-row items-center gap-2 self-stretch rounded-bubble bg-surface-inverse px-3.5"
      style={styles.card}
    >
      {/* The card is dark in both appearances, so its content uses the dark palette. */}
      <IsDarkContext value>
        <View className="flex-1 flex-row items-center gap-2.5 py-3" style={styles.message}>
          <Icon name={ICONS[tone]} size={22} color={TONES[tone].foreground} />
          <AppText variant="subhead" weight="medium" className="flex-1">
            {message}
          </AppText>
        </View>
        {action && (
          <Button
            label={action.label}
            variant="text"
            size="medium"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </IsDarkContext>
    </View>
  );
}
