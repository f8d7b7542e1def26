import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useLocalValue } from '@/components/session/useLocalValue';

/** Opens Call readiness once per sign-in on this phone, because it is where permissions are asked for. */
export function useFirstSignInReadiness(canNavigate: boolean): void {
  const navigation = useNavigation();
  const [wasShown, setWasShown] = useLocalValue<boolean>('call_readiness_shown');
  // `wasShown` lags while the first sync keeps the database busy.
  const isOpeningRef = useRef(false);

  useEffect(() => {
    if (!canNavigate || wasShown !== null || isOpeningRef.current) return;
    isOpeningRef.current = true;
    void setWasShown(true).then(() => navigation.navigate('CallReadiness'));
  }, [canNavigate, navigation, setWasShown, wasShown]);
}
