import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '@/constants/tones';
import { AppText } from './AppText';
import { getAvatarTone, getInitials } from './avatarIdentity';
import { IconTile } from './IconTile';
import { useColors } from './theme/useColors';

const MIN_SIZE_FOR_TWO_INITIALS = 28;
const MIN_FONT_SIZE = 12;
const FONT_SIZE_RATIO = 0.35;

interface AvatarProps {
  name: string;
  size?: number;
  /** Overrides the tone that is hashed from `name`. */
  tone?: Tone;
}

export function Avatar({ name, size = 40, tone }: AvatarProps): ReactElement {
  const colors = useColors();
  const initials = getInitials(name);
  if (!initials) return <IconTile icon="person" tone={tone ?? 'neutral'} size={size} isRound />;

  const { foreground, background } = TONES[tone ?? getAvatarTone(name)];
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(size * FONT_SIZE_RATIO));
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-pill"
      style={{ width: size, height: size, backgroundColor: colors[background] }}
    >
      <AppText
        weight="bold"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
      >
        {size < MIN_SIZE_FOR_TWO_INITIALS ? [...initials][0] : initials}
      </AppText>
    </View>
  );
}
