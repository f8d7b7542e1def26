import { setStringAsync } from 'expo-clipboard';
import { showToast } from '@/components/common/overlays/toast';
import { i18n } from '@/i18n/i18n';

/** Copies `text` to the clipboard and confirms it with a toast. */
export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast({ message: i18n.t('copied') });
}
