import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsShortWindow } from '@/components/common/layout/useIsShortWindow';
import { AppText } from '@/components/common/AppText';
import { PressableScale } from '@/components/common/PressableScale';
import { playHaptic } from '@/components/common/theme/haptics';

const KEY_ROWS = ['123', '456', '789', '*0#'];
const LETTERS_BY_KEY: Record<string, string> = {
  1: ' ',
  2: 'ABC',
  3: 'DEF',
  4: 'GHI',
  5: 'JKL',
  6: 'MNO',
  7: 'PQRS',
  8: 'TUV',
  9: 'WXYZ',
  0: '+',
};

interface KeypadProps {
  isOnGradient?: boolean;
  onKeyPress: (key: string) => void;
  /** Called for a long press on 0. */
  onPlusPress?: () => void;
}

export function Keypad({
  isOnGradient = false,
  onKeyPress,
  onPlusPress,
}: KeypadProps): ReactElement {
  const isShort = useIsShortWindow();
  const size = isShort ? 60 : 74;

  return (
    <View className={isShort ? 'gap-2' : 'gap-3'}>
      {KEY_ROWS.map((row) => (
        <View key={row} className="flex-row gap-[34px]">
          {[...row].map((key) => (
            <PressableScale
              key={key}
              aria-label={key}
              onPress={() => {
                playHaptic('selection');
                onKeyPress(key);
              }}
              onLongPress={key === '0' ? onPlusPress : undefined}
              className={`items-center justify-center rounded-pill ${isOnGradient ? 'bg-on-primary-subtle' : 'bg-surface-muted'}`}
              style={{ width: size, height: size }}
            >
              <AppText
                variant={isShort ? 'titleLarge' : 'display'}
                weight="medium"
                color={isOnGradient ? 'onPrimary' : 'textPrimary'}
                allowFontScaling={false}
                className={key === '*' ? 'mt-3' : ''}
              >
                {key}
              </AppText>
              {key in LETTERS_BY_KEY && (
                <AppText
                  variant="caption"
                  weight="medium"
                  color={isOnGradient ? 'onPrimarySecondary' : 'textSecondary'}
                  allowFontScaling={false}
                  className="-mt-1"
                >
                  {LETTERS_BY_KEY[key]}
                </AppText>
              )}
            </PressableScale>
          ))}
        </View>
      ))}
    </View>
  );
}
