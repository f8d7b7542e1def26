import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useConfirmDiscard } from '@/components/common/overlays/useConfirmDiscard';

interface DiscardConfirmation {
  /** Call after saving and before navigating, so that the screen closes without a confirmation. */
  allowLeaving: () => void;
}

/** While `isDirty`, asks before the screen is removed by a button, a swipe or Android back. */
export function useDiscardConfirmation(isDirty: boolean): DiscardConfirmation {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  const allowLeaving = useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);
  return { allowLeaving };
}
