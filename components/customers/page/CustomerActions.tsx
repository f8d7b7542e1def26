import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { QuickAction } from '@/components/common/QuickAction';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { ActionSheet } from '@/components/common/overlays/ActionSheet';
import type { CustomerContact } from '@/components/customers/useCustomerContact';
import { openNavigation } from '@/components/schedule/openNavigation';
import { listCustomerSites } from '@/domain/customers/customerDetails';
import type { Customer } from '@/domain/documents';

export interface CustomerActionsProps {
  customer: Customer;
  contact: CustomerContact;
}

export function CustomerActions({ customer, contact }: CustomerActionsProps): ReactElement {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const [isSiteSheetVisible, setIsSiteSheetVisible] = useState(false);
  const sites = listCustomerSites(customer);
  // An opt-out leaves Text enabled, because the conversation can still be read.
  const isUnreachable = contact.callDisabledReason !== null;

  function navigateToSite(): void {
    const [site] = sites;
    if (site && sites.length === 1) void openNavigation(site);
    else setIsSiteSheetVisible(true);
  }

  return (
    <SurfaceCard isRaised className="gap-2 px-2 py-3">
      <View className="flex-row">
        <QuickAction
          label={t('page.call')}
          icon="call"
          tone="success"
          isDisabled={isUnreachable}
          onPress={contact.call}
        />
        <QuickAction
          label={t('page.text')}
          icon="chatbubble"
          isDisabled={isUnreachable}
          onPress={contact.openConversation}
        />
        <QuickAction
          label={t('page.book')}
          icon="calendar"
          tone="info"
          onPress={() => navigation.navigate('NewVisit', { customerId: customer.id })}
        />
        <QuickAction
          label={t('page.navigate')}
          icon="navigate"
          isDisabled={sites.length === 0}
          onPress={navigateToSite}
        />
      </View>
      {isUnreachable && (
        <AppText variant="footnote" color="textSecondary" className="px-2 text-center">
          {contact.callDisabledReason}
        </AppText>
      )}
      <ActionSheet
        isVisible={isSiteSheetVisible}
        title={t('page.navigateTitle')}
        onClose={() => setIsSiteSheetVisible(false)}
        actions={sites.map((site) => ({
          label: site.address,
          subtitle: site.site_notes,
          icon: 'navigate',
          onPress: () => void openNavigation(site),
        }))}
      />
    </SurfaceCard>
  );
}
