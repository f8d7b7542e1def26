import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { OnMyWaySheet } from './OnMyWaySheet';

type OnMyWayButtonProps = Pick<
  ComponentProps<typeof OnMyWaySheet>,
  'customer' | 'contact' | 'driveMin'
> &
  Pick<ComponentProps<typeof Button>, 'size' | 'variant' | 'className'>;

export function OnMyWayButton({
  size,
  variant,
  className,
  ...sheetProps
}: OnMyWayButtonProps): ReactElement {
  const { t } = useTranslation('schedule');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        icon="chatbubble-ellipses"
        label={t('onMyWay.action')}
        size={size}
        variant={variant}
        className={className}
        isDisabled={sheetProps.contact.textDisabledReason !== null}
        onPress={() => setIsSheetVisible(true)}
      />
      <OnMyWaySheet
        {...sheetProps}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
