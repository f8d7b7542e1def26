import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Field } from '@/components/common/forms/Field';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { TintedCard } from '@/components/common/TintedCard';
import type { Tone } from '@/constants/tones';
import type { EndedCall } from '@/services/calls/callState';
import { useLeaveCallScreen } from './useLeaveCallScreen';

interface NextStepsProps {
  call: EndedCall;
  /** Becomes the description of a new lead. */
  noteText: string;
  onSelect: (openScreen: () => void) => void;
}

export function NextSteps({ call, noteText, onSelect }: NextStepsProps): ReactElement {
  const { t } = useTranslation('calls');
  const leaveCallScreen = useLeaveCallScreen();
  const customerId = call.party.customerId ?? undefined;
  const number = call.party.number ?? undefined;

  return (
    <Field label={t('ended.next')}>
      <View className="flex-row gap-2">
        <StepTile
          label={t('actions.bookVisit')}
          icon="calendar"
          tone="info"
          onPress={() => onSelect(() => leaveCallScreen('NewVisit', { customerId, number }))}
        />
        <StepTile
          label={t('actions.newLead')}
          icon="person-add"
          onPress={() =>
            onSelect(() =>
              leaveCallScreen('NewLead', {
                customerId,
                number,
                source: 'call',
                description: noteText,
              }),
            )
          }
        />
        {number !== undefined && (
          <StepTile
            label={t('actions.text')}
            icon="chatbubble"
            onPress={() =>
              onSelect(() => leaveCallScreen('Conversation', { lineId: call.line.id, number }))
            }
          />
        )}
      </View>
    </Field>
  );
}

interface StepTileProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

function StepTile({ label, icon, tone = 'accent', onPress }: StepTileProps): ReactElement {
  return (
    <TintedCard
      tone={tone}
      aria-label={label}
      onPress={onPress}
      className="flex-1 items-center gap-2 px-1 py-3.5"
    >
      <IconTile icon={icon} tone={tone} />
      <AppText variant="subhead" weight="semibold" className="text-center">
        {label}
      </AppText>
    </TintedCard>
  );
}
