import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCallDuration } from '@/components/calls/callText';
import { CallNoteFields } from '@/components/calls/note/CallNoteFields';
import { useCallNote } from '@/components/calls/note/useCallNote';
import { useStartCall } from '@/components/calls/useStartCall';
import { AppText } from '@/components/common/AppText';
import { Button, type ButtonAction } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { BottomSheet } from '@/components/common/overlays/BottomSheet';
import { useServices } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { useIsOnline } from '@/components/session/useSyncStatus';
import { formatTimer } from '@/i18n/formatTimer';
import { joinDetails } from '@/i18n/joinDetails';
import type { CallEndReason, EndedCall } from '@/services/calls/callState';
import { CallFrame } from './CallFrame';
import { CallerIdentity } from './CallerIdentity';
import { NextSteps } from './NextSteps';
import { getEndTitle, getFailureText } from './endedCallText';

const REDIAL_REASONS: CallEndReason[] = [
  'failed',
  'connection_lost',
  'missed',
  'unanswered',
  'busy',
];

export function EndedCallView({ call }: { call: EndedCall }): ReactElement {
  const { t } = useTranslation(['calls', 'common']);
  const { controller, permissions } = useServices().calls;
  const isOnline = useIsOnline();
  const startCall = useStartCall();
  const { number, customerId, displayName } = call.party;
  const note = useCallNote(call.documentId, customerId);
  const [closing, setClosing] = useState<{ nextAction?: () => void } | null>(null);
  const failureText = getFailureText(call, isOnline);
  const message = call.isTest ? t('readiness.test.answered') : failureText;
  const wasConnected = call.connectedAtMs !== null;

  async function saveAndClose(nextAction?: () => void): Promise<void> {
    if (await note.saveNote()) setClosing({ nextAction });
  }

  function discardAndClose(): void {
    note.setText('');
    setClosing({});
  }

  function handleDismissed(): void {
    // The sheet is also dismissed, and later returns, when another screen opens over this one.
    if (!closing) return;
    closing.nextAction?.();
    controller.dismissEndedCall(call.id);
  }

  function getMainAction(): ButtonAction {
    if (note.hasText)
      return {
        label: t('note.save'),
        isLoading: note.isSaving,
        onPress: () => void saveAndClose(),
      };
    if (call.endReason === 'microphone_denied') {
      const openSettings = (): void => void permissions.requestMicrophone().catch(showErrorToast);
      return {
        label: t('common:actions.openSettings'),
        onPress: () => void saveAndClose(openSettings),
      };
    }
    if (number && REDIAL_REASONS.includes(call.endReason)) {
      const redialNumber = (): void => startCall({ number, customerId, lineId: call.line.id });
      const label = t(call.direction === 'in' ? 'actions.callBack' : 'actions.callAgain');
      return { label, icon: 'call', onPress: () => void saveAndClose(redialNumber) };
    }
    return { label: t('common:actions.done'), onPress: () => void saveAndClose() };
  }

  return (
    <>
      <CallFrame call={call}>
        <CallerIdentity call={call}>
          {wasConnected && (
            <AppText variant="title" weight="medium" color="onPrimarySecondary">
              {formatTimer(call.durationSeconds)}
            </AppText>
          )}
        </CallerIdentity>
      </CallFrame>
      <BottomSheet
        isVisible={closing === null}
        isDirty={note.hasText}
        onClose={discardAndClose}
        onDismissed={handleDismissed}
        title={getEndTitle(call)}
        subtitle={joinDetails(
          displayName,
          call.line.label,
          wasConnected && formatCallDuration(call.durationSeconds),
        )}
        leading={
          <IconTile
            icon={failureText ? 'alert-circle' : 'call'}
            tone={failureText ? 'danger' : 'success'}
            size={48}
          />
        }
        footer={<Button {...getMainAction()} />}
      >
        {message !== null && <AppText color="textSecondary">{message}</AppText>}
        {wasConnected && <CallNoteFields note={note} />}
        {!call.isTest && (
          <NextSteps
            call={call}
            noteText={note.text}
            onSelect={(openScreen) => void saveAndClose(openScreen)}
          />
        )}
      </BottomSheet>
    </>
  );
}
