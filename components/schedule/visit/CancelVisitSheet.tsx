import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/controls/ChipGroup';
import { FormTextField } from '@/components/common/forms/FormTextField';
import { BottomSheet } from '@/components/common/overlays/BottomSheet';
import { showToast } from '@/components/common/overlays/toast';
import type { VisitProps } from '@/components/schedule/VisitLoader';
import { useCustomerText } from '@/components/schedule/customerText/useCustomerText';
import { useVisitFormatters } from '@/components/schedule/useVisitFormatters';
import { useCommand } from '@/components/session/useCommand';
import { cancelVisit } from '@/domain/commands/visits/cancelVisit';
import { cancelFormSchema } from '@/domain/visits/visitForms';
import { joinDetails } from '@/i18n/joinDetails';
import { translateErrorCode } from '@/i18n/lookups';

const PRESET_KEYS = ['customer', 'weather', 'mistake'] as const;

interface CancelVisitSheetProps extends VisitProps {
  isVisible: boolean;
  onClose: () => void;
}

export function CancelVisitSheet({
  visit,
  isVisible,
  onClose,
}: CancelVisitSheetProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatVisitCustomer, formatVisitDayAndTime } = useVisitFormatters();
  const queueCancellation = useCommand(cancelVisit);
  const notice = useCustomerText('cancelled', visit.customer, visit.start);
  const { control, formState, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(cancelFormSchema),
    defaultValues: { reason: '' },
  });
  const currentReason = useWatch({ control, name: 'reason' });
  const presets: string[] = PRESET_KEYS.map((key) => t(`cancel.presets.${key}`));
  const hasTypedReason = currentReason.trim() !== '' && !presets.includes(currentReason);

  function closeSheet(): void {
    onClose();
    reset();
  }

  async function saveCancellation({ reason }: { reason: string }): Promise<void> {
    const clientId = await queueCancellation({
      visit_id: visit.id,
      expected_start: visit.start,
      reason,
      customer_text: notice.text,
    });
    if (!clientId) return;
    closeSheet();
    showToast({ message: t('cancel.saved') });
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('cancel.title')}
      subtitle={joinDetails(formatVisitCustomer(visit), formatVisitDayAndTime(visit))}
      isDirty={hasTypedReason}
      onClose={closeSheet}
      footer={
        <Button
          tone="danger"
          label={t('cancel.confirm')}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(saveCancellation)}
        />
      }
    >
      <FormTextField
        multiline
        control={control}
        name="reason"
        label={t('cancel.reason')}
        placeholder={t('cancel.reasonPlaceholder')}
        formatError={translateErrorCode}
      />
      {!hasTypedReason && (
        <ChipGroup
          options={presets.map((preset) => ({ value: preset, label: preset }))}
          value={currentReason}
          onChange={(reason) => setValue('reason', reason, { shouldValidate: true })}
        />
      )}
      {notice.control}
    </BottomSheet>
  );
}
