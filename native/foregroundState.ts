import { AppState } from 'react-native';
import { ObservableValue, type Observable } from '@/services/common/ObservableValue';

/** `inactive`, as under a permission dialog on iOS, counts as the foreground. */
export function watchForegroundState(): Observable<boolean> {
  const isForeground = new ObservableValue(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => isForeground.set(state !== 'background'));
  return isForeground;
}
