import NetInfo from '@react-native-community/netinfo';
import { ObservableValue } from '@/services/common/ObservableValue';
import type { Devices } from '@/services/devices';

export function watchNetwork(serverUrl: string): Pick<Devices, 'networkType' | 'hasNetworkLink'> {
  // Probing our own server detects captive portals, and contacts no third party.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    // The status that NetInfo expects by default differs between platforms.
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });
  const networkType = new ObservableValue<string | null>('unknown');
  let isLinkUp = true;
  NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
    isLinkUp = isConnected !== false;
    networkType.set(isLinkUp && isInternetReachable !== false ? type : null);
  });
  return { networkType, hasNetworkLink: () => isLinkUp };
}
