import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/constants/tones';
import type { Outcome } from '@/domain/collections/visits';

export const OUTCOME_APPEARANCES: Record<Outcome, { icon: IconName; tone: Tone }> = {
  won: { icon: 'trophy', tone: 'success' },
  follow_up: { icon: 'repeat', tone: 'info' },
  no_show: { icon: 'eye-off', tone: 'warning' },
  lost: { icon: 'close-circle', tone: 'danger' },
};
