import { Linking } from 'react-native';
import { showToast } from '@/components/common/overlays/toast';
import { i18n } from '@/i18n/i18n';

/** Opens `url` in the app that handles it, or shows an error toast if there is none. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast({ message: i18n.t('linkFailed'), tone: 'danger' }));
}
