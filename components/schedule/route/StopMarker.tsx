import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import type { StopState } from '@/domain/visits/route';

/** The numbered circle of a stop, in the list and on the map. */
export function StopMarker({ label, state }: { label: string; state: StopState }): ReactElement {
  const isPast = state === 'past';
  return (
    <View
      className={`h-7 min-w-7 items-center justify-center rounded-pill px-1 ${isPast ? 'bg-text-secondary' : 'bg-primary'}`}
    >
      <AppText
        variant="footnote"
        weight="bold"
        color={isPast ? 'surface' : 'onPrimary'}
        maxFontSizeMultiplier={1}
      >
        {label}
      </AppText>
    </View>
  );
}
