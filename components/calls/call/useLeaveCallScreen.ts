import { useNavigation } from '@react-navigation/native';
import type { ScreenProps } from '@/components/navigation/routes';

type CallNavigation = ScreenProps<'Call'>['navigation'];

/** Opens another screen in place of the call screen, so that going back never lands on a finished call. */
export function useLeaveCallScreen(): CallNavigation['replace'] {
  return useNavigation<CallNavigation>().replace;
}
