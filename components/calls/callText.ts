import { findMember, type Team } from '@/components/session/memberNames';
import { isMissedCall } from '@/domain/calls/missedCalls';
import type { Call } from '@/domain/documents';
import { getFirstName } from '@/domain/names';
import { i18n } from '@/i18n/i18n';
import type { Workspace } from '@/services/auth/workspace.queries';

/** "45 sec" or "3 min". */
export function formatCallDuration(seconds: number): string {
  return seconds < 60
    ? i18n.t('calls:duration.seconds', { seconds })
    : i18n.t('calls:duration.minutes', { minutes: Math.round(seconds / 60) });
}

function getDisplayStatus(call: Call): Call['status'] {
  return call.status === 'ringing' && call.has_failed_answer ? 'failed' : call.status;
}

/** A word or two for a list row: "Missed", "No answer" or "3 min". */
export function describeCallResult(call: Call): string {
  const status = getDisplayStatus(call);
  if (status === 'answered' && call.phase === 'ended') return formatCallDuration(call.duration_s);
  return i18n.t(`calls:result.${status}`);
}

/** A title for a timeline: "Missed call", "Voicemail" or "Outgoing call". */
export function describeCallKind(call: Call): string {
  const status = getDisplayStatus(call);
  const isNamedByDirection = status === 'answered' || status === 'ringing';
  return i18n.t(`calls:kind.${isNamedByDirection ? call.direction : status}`);
}

/** "you", or the teammate's first name. */
export function getNameInSentence(userId: string, team: Team): string {
  if (userId === team.user.id) return i18n.t('calls:member.you');
  const member = findMember(userId, team);
  return member ? getFirstName(member.name) : i18n.t('calls:member.teammate');
}

/** Who answered, placed or returned `call`; null if nobody has. */
export function describeCallMember(call: Call, workspace: Workspace): string | null {
  const getName = (userId: string): string => getNameInSentence(userId, workspace);

  if (call.returned_by && isMissedCall(call))
    return i18n.t('calls:member.returned', { name: getName(call.returned_by) });
  if (call.user_id && call.ring?.transferred_by) {
    return i18n.t('calls:member.transferred', {
      from: getName(call.ring.transferred_by),
      name: getName(call.user_id),
    });
  }
  if (call.user_id && call.direction === 'out')
    return i18n.t('calls:member.placed', { name: getName(call.user_id) });
  if (call.status !== 'answered')
    return call.has_failed_answer ? i18n.t('calls:member.failedAnswer') : null;
  return call.user_id
    ? i18n.t('calls:member.answered', { name: getName(call.user_id) })
    : i18n.t('calls:member.forwarded');
}
