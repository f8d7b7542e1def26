import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCallState } from '@/components/calls/useCallState';
import { useIsShortWindow } from '@/components/common/layout/useIsShortWindow';
import { useStartCall } from '@/components/calls/useStartCall';
import { IconButton } from '@/components/common/IconButton';
import { PlainHeader } from '@/components/common/layout/PlainHeader';
import { Screen } from '@/components/common/layout/Screen';
import { showToast } from '@/components/common/overlays/toast';
import { CustomerPickerSheet } from '@/components/customers/CustomerPickerSheet';
import type { ScreenProps } from '@/components/navigation/routes';
import { useWorkspace } from '@/components/session/contexts';
import { useLocalValue } from '@/components/session/useLocalValue';
import type { Customer } from '@/domain/documents';
import { translateErrorCode } from '@/i18n/lookups';
import { CallerIdPicker } from './CallerIdPicker';
import { DialedNumber } from './DialedNumber';
import { DialPadNotice } from './DialPadNotice';
import { Keypad } from './Keypad';
import { useDialInput } from './useDialInput';

export function DialPadScreen({ navigation, route }: ScreenProps<'DialPad'>): ReactElement {
  const { t } = useTranslation('calls');
  const { myLines } = useWorkspace();
  const { bottom } = useSafeAreaInsets();
  const isShort = useIsShortWindow();
  const startCall = useStartCall();
  const input = useDialInput(route.params?.number ?? '');
  const [lineId, saveLineId] = useLocalValue<string>('dial_pad_line_id');
  const [isPickingCustomer, setIsPickingCustomer] = useState(false);
  const line = myLines.find(({ id }) => id === lineId) ?? myLines[0];
  const keySize = isShort ? 60 : 74;

  // The call takes this screen's place, so the member ends up where they started.
  const { calls } = useCallState();
  const dialedNumberRef = useRef<string | undefined>(undefined);
  useEffect(() => {
    const hasStarted = calls.some(({ party }) => party.number === dialedNumberRef.current);
    if (hasStarted && navigation.isFocused()) navigation.replace('Call');
  }, [calls, navigation]);

  function placeCall(): void {
    const number = input.isEmergency ? input.keys : input.number;
    if (!number)
      return showToast({ tone: 'warning', message: translateErrorCode('invalid_phone') });
    dialedNumberRef.current = number;
    startCall({ number, lineId: line?.id ?? null, customerId: input.customerId });
  }

  function selectCustomer({ name, phone }: Customer): void {
    if (phone) input.enterNumber(phone);
    else showToast({ message: t('dialPad.customerHasNoNumber', { name }) });
  }

  return (
    <Screen background="surface">
      <PlainHeader title={t('dialPad.title')} />
      <DialPadNotice />
      <ScrollView
        className="flex-1"
        contentContainerClassName={`grow px-4 pb-2 ${isShort ? 'pt-1' : 'gap-1 pt-3'}`}
        alwaysBounceVertical={false}
      >
        {line && <CallerIdPicker line={line} onChange={(id) => void saveLineId(id)} />}
        <DialedNumber input={input} />
      </ScrollView>
      <View
        className={`items-center ${isShort ? 'gap-2' : 'gap-3'}`}
        style={{ paddingBottom: bottom + (isShort ? 12 : 24) }}
      >
        <Keypad onKeyPress={input.appendKey} onPlusPress={() => input.appendKey('+')} />
        <View className="flex-row gap-[34px]">
          <IconButton
            icon="people-outline"
            label={t('dialPad.chooseCustomer')}
            variant="text"
            size={keySize}
            iconSize={28}
            onPress={() => setIsPickingCustomer(true)}
          />
          <IconButton
            icon="call"
            label={t('actions.call')}
            variant="solid"
            tone="success"
            size={keySize}
            iconSize={30}
            onPress={placeCall}
          />
          {input.keys ? (
            <IconButton
              icon="backspace-outline"
              label={t('dialPad.deleteDigit')}
              variant="text"
              size={keySize}
              iconSize={28}
              onPress={input.deleteKey}
              onLongPress={input.clearKeys}
            />
          ) : (
            <View style={{ width: keySize }} />
          )}
        </View>
      </View>
      <CustomerPickerSheet
        isVisible={isPickingCustomer}
        onClose={() => setIsPickingCustomer(false)}
        onSelect={selectCustomer}
      />
    </Screen>
  );
}
