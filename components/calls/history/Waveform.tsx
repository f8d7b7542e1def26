import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 28;
const ACCESSIBILITY_STEP = 0.2;

interface WaveformProps {
  /** From 0 to 100. Without levels, a plain track is drawn. */
  levels: number[];
  /** From 0 to 1. */
  progress: number;
  onSeek: (progress: number) => void;
}

export function Waveform({ levels, progress, onSeek }: WaveformProps): ReactElement {
  const { t } = useTranslation('calls');
  const [width, setWidth] = useState(1);
  const seekTo = (value: number): void => onSeek(Math.min(1, Math.max(0, value)));

  return (
    <View
      accessible
      role="slider"
      aria-label={t('voicemail.position')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        seekTo(progress + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP)
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }: GestureResponderEvent) =>
        seekTo(nativeEvent.locationX / width)
      }
      className="h-11 flex-1"
    >
      <View className="pointer-events-none flex-1 flex-row items-center justify-between gap-px">
        {levels.map((level, index) => (
          <View
            key={index}
            className={`max-w-[3px] flex-1 rounded-pill ${index < progress * levels.length ? 'bg-accent' : 'bg-border-strong'}`}
            style={{ height: Math.max(MIN_BAR_HEIGHT, (level / 100) * MAX_BAR_HEIGHT) }}
          />
        ))}
        {levels.length === 0 && (
          <View className="h-1 flex-1 rounded-pill bg-border-strong">
            <View className="h-1 rounded-pill bg-accent" style={{ width: `${progress * 100}%` }} />
          </View>
        )}
      </View>
    </View>
  );
}
