import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/common/overlays/toast';
import { useCommand } from '@/components/session/useCommand';
import { getOnboardingCardId } from '@/domain/board/onboarding';
import { startOnboarding } from '@/domain/commands/board/startOnboarding';

export function useStartOnboarding(): (salesCardId: string) => Promise<void> {
  const { t } = useTranslation('board');
  const navigation = useNavigation();
  const queueOnboarding = useCommand(startOnboarding);
  return useCallback(
    async (salesCardId) => {
      if (!(await queueOnboarding({ card_id: salesCardId }))) return;
      const openAction = StackActions.push('Card', { cardId: getOnboardingCardId(salesCardId) });
      showToast({
        tone: 'success',
        message: t('onboarding.started'),
        action: { label: t('onboarding.open'), onPress: () => navigation.dispatch(openAction) },
      });
    },
    [navigation, queueOnboarding, t],
  );
}
