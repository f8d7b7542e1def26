import RNCallKeep, { CONSTANTS, type AudioRoute as CallKeepRoute } from 'react-native-callkeep';
import type { AudioRoute, CallEndReason, PhoneCall } from '@/services/calls/callState';

const { END_CALL_REASONS } = CONSTANTS;

const END_REASON_CODES: Partial<Record<CallEndReason, number>> = {
  answered_elsewhere: END_CALL_REASONS.ANSWERED_ELSEWHERE,
  declined_elsewhere: END_CALL_REASONS.DECLINED_ELSEWHERE,
  missed: END_CALL_REASONS.MISSED,
  unanswered: END_CALL_REASONS.UNANSWERED,
  busy: END_CALL_REASONS.UNANSWERED,
  failed: END_CALL_REASONS.FAILED,
  connection_lost: END_CALL_REASONS.FAILED,
  microphone_denied: END_CALL_REASONS.FAILED,
};

const ROUTES_BY_PORT_TYPE: Record<string, AudioRoute> = {
  Phone: 'earpiece',
  Speaker: 'speaker',
  Headset: 'headset',
  Bluetooth: 'bluetooth',
  CarAudio: 'bluetooth',
};

export interface AudioPort {
  route: AudioRoute;
  /** What `RNCallKeep.setAudioRoute` takes. */
  name: string;
  isSelected: boolean;
}

/** Ends the native call without the `endCall` event that a member's own hang-up emits. */
export function reportCallEnd(callId: string, reason: CallEndReason): void {
  RNCallKeep.reportEndCallWithUUID(
    callId,
    END_REASON_CODES[reason] ?? END_CALL_REASONS.REMOTE_ENDED,
  );
}

/** The system screens have one line of text, so it names both the customer and the line. */
export function formatCallerName({ party, line }: PhoneCall): string {
  return line.label ? `${party.displayName} · ${line.label}` : party.displayName;
}

export function getCallHandle({ party }: PhoneCall): string {
  return party.number ?? party.displayName;
}

/** On iOS this activates the audio session, so it must not be called while a call rings. */
export async function listAudioPorts(): Promise<AudioPort[]> {
  // callkeep declares the result as void.
  const ports = (await RNCallKeep.getAudioRoutes()) as unknown as CallKeepRoute[];
  return ports.flatMap(({ type, name, selected }) => {
    const route = ROUTES_BY_PORT_TYPE[type];
    return route ? [{ route, name, isSelected: selected === true }] : [];
  });
}
