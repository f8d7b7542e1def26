import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { showToast } from '@/components/common/overlays/toast';
import { getCoordinates, type SiteLocation } from '@/domain/visits/locations';
import { i18n } from '@/i18n/i18n';

/** Opens driving directions to `site` in Apple Maps, or in the Android user's choice of maps app. */
export async function openNavigation(site: SiteLocation): Promise<void> {
  const coordinates = getCoordinates(site);
  // Coordinates need no address search, so they also work in a maps app that has no signal.
  const destination = coordinates
    ? `${coordinates.lat},${coordinates.lng}`
    : encodeURIComponent(site.address);
  const url =
    Platform.OS === 'android'
      ? `geo:0,0?q=${destination}`
      : `https://maps.apple.com/?daddr=${destination}&dirflg=d`;
  try {
    await openURL(url);
  } catch {
    showToast({ tone: 'danger', message: i18n.t('schedule:address.noMapsApp') });
  }
}
