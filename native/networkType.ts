import NetInfo from '@react-native-community/netinfo';
import { ObservableValue, type Observable } from '@/services/common/ObservableValue';

export function watchNetworkType(serverUrl: string): Observable<string | null> {
  // Probing our own server detects captive portals, and contacts no third party.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    // The status that NetInfo expects by default differs between platforms.
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });
  const networkType = new ObservableValue<string | null>('unknown');
  NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
    networkType.set(isConnected === false || isInternetReachable === false ? null : type);
  });
  return networkType;
}
