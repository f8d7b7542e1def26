import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import type { Call } from '@/domain/documents';
import { VoicemailPlayer } from './VoicemailPlayer';

/** A call's voicemail and note, where it has them. */
export function CallAttachments({ call }: { call: Call }): ReactElement {
  return (
    <>
      {call.voicemail && <VoicemailPlayer call={call} voicemail={call.voicemail} />}
      {!!call.note && (
        <View className="flex-row gap-2 rounded-input bg-surface-muted px-3 py-2.5">
          <Icon name="document-text" size={16} />
          <AppText variant="subhead" selectable className="flex-1">
            {call.note}
          </AppText>
        </View>
      )}
    </>
  );
}
