import type { ReactElement } from 'react';
import { Avatar } from '@/components/common/Avatar';
import { IconTile } from '@/components/common/IconTile';
import type { Tone } from '@/constants/tones';

interface CallerAvatarProps {
  name: string;
  isWithheld: boolean;
  size?: number;
  tone?: Tone;
}

export function CallerAvatar({ name, isWithheld, size, tone }: CallerAvatarProps): ReactElement {
  return isWithheld ? (
    <IconTile icon="eye-off" tone={tone ?? 'neutral'} size={size} isRound />
  ) : (
    <Avatar name={name} size={size} tone={tone} />
  );
}
