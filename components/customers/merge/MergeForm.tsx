import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { FormScreen } from '@/components/common/layout/FormScreen';
import { CheckRow } from '@/components/common/lists/CheckRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { SectionHeader } from '@/components/common/lists/SectionHeader';
import { showToast } from '@/components/common/overlays/toast';
import { useConfirm } from '@/components/common/overlays/useConfirm';
import { useFormatters } from '@/components/session/useFormatters';
import { useRequest } from '@/components/session/useRequest';
import { useIsOnline } from '@/components/session/useSyncStatus';
import type { Customer } from '@/domain/documents';
import { mergeCustomers } from '@/domain/requests/customers';
import { joinDetails } from '@/i18n/joinDetails';
import { MergePreview } from './MergePreview';

export function MergeForm({ customers }: { customers: [Customer, Customer] }): ReactElement {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { formatCustomerName, formatPhone } = useFormatters();
  const { send, isPending } = useRequest(mergeCustomers);
  const [target, setTarget] = useState(customers[0]);
  const duplicate = target === customers[0] ? customers[1] : customers[0];

  async function confirmMerge(): Promise<void> {
    const name = formatCustomerName({ ...target, name: target.name || duplicate.name });
    const isConfirmed = await confirm({
      title: t('merge.confirmTitle', { name }),
      message: t('merge.confirmMessage'),
      confirmLabel: t('merge.confirm'),
      icon: 'git-merge',
    });
    if (!isConfirmed || !(await send({ target_id: target.id, duplicate_id: duplicate.id }))) return;
    showToast({ tone: 'success', message: t('merge.merged', { name }) });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <FormScreen
      title={t('merge.title')}
      background="background"
      footerHint={isOnline ? undefined : t('merge.offline')}
      footer={
        <Button
          label={t('merge.title')}
          isDisabled={!isOnline}
          isLoading={isPending}
          onPress={() => void confirmMerge()}
        />
      }
    >
      <SectionHeader title={t('merge.choose')} />
      <RowGroup>
        {customers.map((customer, index) => (
          <CheckRow
            key={index}
            role="radio"
            title={formatCustomerName(customer)}
            subtitle={joinDetails(customer.phone && formatPhone(customer.phone), customer.address)}
            leading={<Avatar name={formatCustomerName(customer)} />}
            isChecked={customer === target}
            onChange={() => setTarget(customer)}
          />
        ))}
      </RowGroup>
      <SectionHeader title={t('merge.result')} />
      <MergePreview target={target} duplicate={duplicate} />
      <AppText variant="footnote" color="textSecondary" className="px-1">
        {t('merge.explanation')}
      </AppText>
    </FormScreen>
  );
}
