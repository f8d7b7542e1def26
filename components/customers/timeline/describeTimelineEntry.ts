import {
  describeCallKind,
  describeCallMember,
  describeCallResult,
} from '@/components/calls/callText';
import type { IconName } from '@/components/common/Icon';
import { OUTCOME_APPEARANCES } from '@/components/schedule/outcome/outcomeAppearances';
import type { Tone } from '@/constants/tones';
import { isMissedCall } from '@/domain/calls/missedCalls';
import type { Call, Message, Visit } from '@/domain/documents';
import { getFirstName } from '@/domain/names';
import type { Formatters } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import type { Workspace } from '@/services/auth/workspace.queries';
import type { TimelineEntry } from '@/services/customers/timelineEntries';

const t = i18n.getFixedT(null, 'customers');

interface EntryDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

interface DescriptionContext {
  customerName: string;
  workspace: Workspace;
  formatters: Formatters;
  getShortName(userId: string | null): string;
}

export function describeTimelineEntry(
  entry: TimelineEntry,
  context: DescriptionContext,
): EntryDescription {
  switch (entry.kind) {
    case 'message':
      return describeMessage(entry.message, context);
    case 'call':
      return describeCall(entry.call, context);
    case 'visit_booked':
      return {
        icon: 'calendar',
        tone: 'info',
        title: t('timeline.visitBooked'),
        detail: joinDetails(
          entry.visit.title,
          context.formatters.formatDayAndTime(entry.visit.start),
        ),
      };
    case 'visit_closed':
      return describeClosedVisit(entry.visit);
    case 'card':
      return {
        icon: entry.isOnboarding ? 'rocket' : 'person-add',
        tone: 'accent',
        title: t(entry.isOnboarding ? 'timeline.onboardingStarted' : 'timeline.leadCreated'),
        detail: entry.card.title,
      };
    case 'note':
      return {
        icon: 'document-text',
        tone: 'warning',
        title: t('timeline.note', { name: context.getShortName(entry.note.author_id) }),
        detail: entry.note.body,
      };
    case 'review':
      return {
        icon: 'star',
        tone: 'warning',
        title: t('timeline.review', { rating: entry.review.rating }),
        detail: entry.review.text,
      };
  }
}

function describeMessage(
  { author, user_id, status, body }: Message,
  { customerName, getShortName }: DescriptionContext,
): EntryDescription {
  const titlesByAuthor = {
    customer: customerName
      ? t('timeline.textFromCustomer', { name: getFirstName(customerName) })
      : t('timeline.textReceived'),
    user: t('timeline.textFromTeammate', { name: getShortName(user_id) }),
    ai: t('timeline.textFromAssistant'),
    system: t('timeline.automaticText'),
  };
  const title = titlesByAuthor[author];
  if (status === 'failed') {
    return {
      icon: 'alert-circle',
      tone: 'danger',
      title,
      detail: joinDetails(t('timeline.textFailed'), body),
    };
  }
  const detail = joinDetails(status === 'queued' && t('timeline.textQueued'), body);
  return author === 'ai'
    ? { icon: 'sparkles', tone: 'assistant', title, detail }
    : { icon: 'chatbubble', tone: 'accent', title, detail };
}

function describeCall(call: Call, { workspace }: DescriptionContext): EntryDescription {
  const isAnswered = call.status === 'answered';
  const unansweredTone = isMissedCall(call) ? 'danger' : 'neutral';
  return {
    icon: 'call',
    tone: isAnswered ? 'success' : unansweredTone,
    title: describeCallKind(call),
    detail: joinDetails(
      workspace.lines.find(({ id }) => id === call.line_id)?.label,
      isAnswered && describeCallResult(call),
      describeCallMember(call, workspace),
      call.note,
    ),
  };
}

function describeClosedVisit(visit: Visit): EntryDescription {
  const outcome = visit.status === 'completed' ? visit.outcome : null;
  return {
    ...(outcome ? OUTCOME_APPEARANCES[outcome] : { icon: 'close-circle', tone: 'neutral' }),
    title: t(`timeline.visit.${outcome ?? 'cancelled'}`),
    detail: joinDetails(visit.title, outcome ? visit.outcome_note : visit.cancel_reason),
  };
}
