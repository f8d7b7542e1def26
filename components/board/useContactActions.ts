import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/common/Icon';
import { showToast } from '@/components/common/overlays/toast';
import { useCustomerContact } from '@/components/customers/useCustomerContact';
import type { Tone } from '@/constants/tones';
import type { CardRow } from '@/services/board/cardRows';

interface ContactAction {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

/** Call, text and book a visit. An action that is not possible shows the cause when pressed. */
export function useContactActions(card: CardRow): ContactAction[] {
  const { t } = useTranslation('board');
  const navigation = useNavigation();
  const contact = useCustomerContact(card.customer);

  // The conversation of a customer who opted out still opens, and explains that itself.
  function runIfReachable(action: () => void): void {
    if (contact.callDisabledReason)
      showToast({ tone: 'warning', message: contact.callDisabledReason });
    else action();
  }

  const bookVisit: ContactAction = {
    label: t('card.bookVisit'),
    icon: 'calendar',
    tone: 'info',
    onPress: () =>
      navigation.navigate('NewVisit', {
        customerId: card.customer?.id,
        cardId: card.id,
        // A lead without a description has its customer's name as its title, which is not a job.
        title: card.title === card.customer?.name ? undefined : card.title,
      }),
  };
  if (!card.customer) return [bookVisit];
  return [
    {
      label: t('card.call'),
      icon: 'call',
      tone: 'success',
      onPress: () => runIfReachable(contact.call),
    },
    {
      label: t('card.text'),
      icon: 'chatbubble',
      tone: 'accent',
      onPress: () => runIfReachable(contact.openConversation),
    },
    bookVisit,
  ];
}
