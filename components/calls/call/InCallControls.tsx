import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallNoteSheet } from '@/components/calls/note/CallNoteSheet';
import { useServices } from '@/components/session/contexts';
import type { PhoneCall } from '@/services/calls/callState';
import { AudioRouteControl } from './AudioRouteControl';
import { CallControl } from './CallControl';
import { TransferSheet } from './TransferSheet';

const ROW_CLASS_NAME = 'w-full max-w-[312px] flex-row justify-between';

interface InCallControlsProps {
  call: PhoneCall;
  onOpenKeypad: () => void;
}

export function InCallControls({ call, onOpenKeypad }: InCallControlsProps): ReactElement {
  const { t } = useTranslation('calls');
  const { controller } = useServices().calls;
  const [openSheet, setOpenSheet] = useState<'transfer' | 'note' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isHeld = call.holdReason !== null;
  const isWaiting = call.phase !== 'active';

  return (
    <>
      <View className={ROW_CLASS_NAME}>
        <CallControl
          label={t('controls.mute')}
          icon="mic-off"
          isOn={call.isMuted}
          onPress={() => controller.setMuted(call.id, !call.isMuted)}
        />
        <CallControl
          label={t('controls.keypad')}
          icon="keypad"
          isDisabled={isWaiting}
          onPress={onOpenKeypad}
        />
        <AudioRouteControl callId={call.id} />
      </View>
      <View className={ROW_CLASS_NAME}>
        <CallControl
          label={t('controls.hold')}
          icon="pause"
          isOn={isHeld}
          isDisabled={isWaiting && !isHeld}
          onPress={() => controller.setHeld(call.id, !isHeld)}
        />
        <CallControl
          label={t('controls.transfer')}
          icon="arrow-redo"
          isDisabled={isWaiting}
          onPress={() => setOpenSheet('transfer')}
        />
        <CallControl
          label={t('controls.note')}
          icon="document-text"
          isDisabled={call.connectedAtMs === null}
          onPress={() => setOpenSheet('note')}
        />
      </View>
      <TransferSheet call={call} isVisible={openSheet === 'transfer'} onClose={closeSheet} />
      <CallNoteSheet
        callId={call.documentId}
        customerId={call.party.customerId}
        name={call.party.displayName}
        subtitle={t('note.inCallHint')}
        isVisible={openSheet === 'note'}
        onClose={closeSheet}
      />
    </>
  );
}
