import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useLocalValue } from '@/components/session/useLocalValue';

/** Opens Call readiness once per sign-in on this phone, because it is where permissions are asked for. */
export function useFirstSignInReadiness(canNavigate: boolean): void {
  const navigation = useNavigation();
  const [wasShown, setWasShown] = useLocalValue<boolean>('call_readiness_shown');

  useEffect(() => {
    if (canNavigate && wasShown === null)
      void setWasShown(true).then(() => navigation.navigate('CallReadiness'));
  }, [canNavigate, navigation, setWasShown, wasShown]);
}
