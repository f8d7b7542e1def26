import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants/tones';
import type { Board, Stage } from '@/domain/documents';

export interface Appearance {
  icon: IconName;
  tone: Tone;
}

const OPEN_STAGE_TONES: Tone[] = ['accent', 'info', 'warning', 'assistant'];

export const BOARD_APPEARANCES: Record<Board['kind'], Appearance> = {
  sales: { icon: 'board', tone: 'info' },
  onboarding: { icon: 'rocket', tone: 'success' },
};

export const CLOSED_STAGE_APPEARANCES: Record<'won' | 'lost', Appearance> = {
  won: { icon: 'trophy', tone: 'success' },
  lost: { icon: 'close-circle', tone: 'danger' },
};

export function getStageAppearance({ kind, position }: Stage): Appearance {
  if (kind !== 'open') return CLOSED_STAGE_APPEARANCES[kind];
  return { icon: 'board', tone: OPEN_STAGE_TONES[position % OPEN_STAGE_TONES.length] ?? 'accent' };
}
