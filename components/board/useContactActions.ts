import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/common/Icon';
import { useCustomerContact } from '@/components/customers/useCustomerContact';
import type { Tone } from '@/constants/tones';
import type { CardRow } from '@/services/board/cardRows';

interface ContactAction {
  label: string;
  icon: IconName;
  tone: Tone;
  isDisabled?: boolean;
  onPress: () => void;
}

interface ContactActions {
  actions: ContactAction[];
  /** Why Call and Text are disabled, in the user's words. */
  disabledReason: string | null;
}

/** Call, text and book a visit. */
export function useContactActions(card: CardRow): ContactActions {
  const { t } = useTranslation('board');
  const navigation = useNavigation();
  const contact = useCustomerContact(card.customer);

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
  if (!card.customer) return { actions: [bookVisit], disabledReason: null };

  // The conversation of a customer who opted out still opens, and explains that itself.
  const isDisabled = contact.callDisabledReason !== null;
  return {
    disabledReason: contact.callDisabledReason,
    actions: [
      {
        label: t('card.call'),
        icon: 'call',
        tone: 'success',
        isDisabled,
        onPress: () => contact.call(),
      },
      {
        label: t('card.text'),
        icon: 'chatbubble',
        tone: 'accent',
        isDisabled,
        onPress: () => contact.openConversation(),
      },
      bookVisit,
    ],
  };
}
