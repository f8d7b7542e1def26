import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCustomerAndValue } from '@/components/board/cardText';
import { BOARD_APPEARANCES } from '@/components/board/stageAppearance';
import { ActionSheet, type SheetAction } from '@/components/common/overlays/ActionSheet';
import { showToast } from '@/components/common/overlays/toast';
import { useConfirmDelete } from '@/components/common/overlays/useConfirmDelete';
import { useWorkspace } from '@/components/session/contexts';
import { useCommand } from '@/components/session/useCommand';
import { useFormatters } from '@/components/session/useFormatters';
import { useMemberNames } from '@/components/session/useMemberNames';
import { deleteCard } from '@/domain/commands/board/deleteCard';
import type { CardDetails } from '@/services/board/card.queries';

interface CardActionSheetProps {
  card: CardDetails;
  isVisible: boolean;
  onClose: () => void;
}

export function CardActionSheet({ card, ...sheetProps }: CardActionSheetProps): ReactElement {
  const { t } = useTranslation('board');
  const navigation = useNavigation();
  const formatters = useFormatters();
  const confirmDelete = useConfirmDelete();
  const queueDelete = useCommand(deleteCard);
  const { getFullName } = useMemberNames();
  const { user } = useWorkspace();
  const { customer, onboardingCard } = card;

  async function deleteWithConfirmation(): Promise<void> {
    const isConfirmed = await confirmDelete({
      title: t('card.confirmDelete.title'),
      message: t('card.confirmDelete.message', { title: card.title }),
    });
    if (!isConfirmed || !(await queueDelete({ card_id: card.id }))) return;
    navigation.goBack();
    showToast({ message: t('card.deleted') });
  }

  const actions: SheetAction[] = [];
  if (customer) {
    actions.push({
      label: t('card.openCustomer'),
      icon: 'person',
      onPress: () => navigation.navigate('Customer', { customerId: customer.id }),
    });
  }
  if (onboardingCard) {
    actions.push({
      ...BOARD_APPEARANCES.onboarding,
      label: t('onboarding.openCard'),
      subtitle: onboardingCard.stage.name,
      onPress: () => navigation.dispatch(StackActions.push('Card', { cardId: onboardingCard.id })),
    });
  }
  const restriction = card.owner_id !== user.id && {
    isDisabled: true,
    subtitle: t('card.ownerOnly', { name: getFullName(card.owner_id) }),
  };
  actions.push(
    {
      ...restriction,
      label: t('card.edit'),
      icon: 'create',
      onPress: () => navigation.navigate('EditCard', { cardId: card.id }),
    },
    {
      ...restriction,
      label: t('card.delete'),
      icon: 'trash',
      isDestructive: true,
      onPress: () => void deleteWithConfirmation(),
    },
  );

  return (
    <ActionSheet
      {...sheetProps}
      title={card.title}
      subtitle={formatCustomerAndValue(card, formatters)}
      actions={actions}
    />
  );
}
