import { formatLeadSource } from '@/components/board/cardText';
import {
  BOARD_APPEARANCES,
  CLOSED_STAGE_APPEARANCES,
  type Appearance,
} from '@/components/board/stageAppearance';
import { describeVisitEvent } from '@/components/schedule/describeVisitEvent';
import { EDITABLE_CARD_FIELDS } from '@/domain/commands/board/updateCard';
import type { HistoryEvent } from '@/domain/documents';
import type { Formatters } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';

const t = i18n.getFixedT(null, 'board');

const MOVE_APPEARANCE: Appearance = { icon: 'arrow-forward', tone: 'info' };
const EDIT_APPEARANCE: Appearance = { icon: 'create', tone: 'neutral' };

type Payload = HistoryEvent['payload'];

export interface EventDescription extends Appearance {
  title: string;
  detail: string;
}

interface EventContext {
  /** The first name of the event's actor, or "You". */
  name: string;
  formatters: Formatters;
  getFullName(userId: string): string;
}

/** Describes who did what. A kind that this release does not know gets a generic description. */
export function describeCardEvent(
  event: Pick<HistoryEvent, 'kind' | 'payload' | 'actor_id'>,
  context: EventContext,
): EventDescription {
  const { kind, payload } = event;
  const { name } = context;
  const visitEvent = describeVisitEvent(event, context.formatters);
  if (visitEvent) return { ...visitEvent, detail: joinDetails(name, visitEvent.detail) };

  switch (kind) {
    case 'card_created':
      return {
        icon: 'person-add',
        tone: 'accent',
        title: event.actor_id ? t('history.created', { name }) : t('history.generated'),
        detail: joinDetails(
          !!payload.stage_name && t('history.inStage', { stage: payload.stage_name }),
          !!payload.source && formatLeadSource(String(payload.source)),
        ),
      };
    case 'stage_moved':
      return describeMove(payload, name);
    case 'stage_move_undone':
      return {
        icon: 'arrow-undo',
        tone: 'neutral',
        title: t('history.movedBack', { name, stage: payload.to_stage_name }),
        detail: t('history.fromStage', { stage: payload.from_stage_name }),
      };
    case 'onboarding_started':
      return {
        ...BOARD_APPEARANCES.onboarding,
        title: t('history.onboardingStarted', { name }),
        detail: '',
      };
    default:
      return describeEdit(payload, context);
  }
}

function describeMove(payload: Payload, name: string): EventDescription {
  const kind = payload.to_stage_kind;
  return {
    ...(kind === 'won' || kind === 'lost' ? CLOSED_STAGE_APPEARANCES[kind] : MOVE_APPEARANCE),
    title: t('history.moved', { name, stage: payload.to_stage_name }),
    detail:
      payload.from_stage_id === payload.to_stage_id
        ? t('history.alreadyInStage')
        : t('history.fromStage', { stage: payload.from_stage_name }),
  };
}

function describeEdit(
  payload: Payload,
  { name, formatters, getFullName }: EventContext,
): EventDescription {
  const field = EDITABLE_CARD_FIELDS.find((fieldName) => fieldName === payload.field);
  if (!field) return { ...EDIT_APPEARANCE, title: t('history.updated', { name }), detail: '' };

  function formatValue(value: Payload[string] = null): string {
    if (value === null || value === '' || field === 'customer_id') return '';
    if (field === 'value_cents') return formatters.formatMoney(Number(value));
    if (field === 'source') return formatLeadSource(String(value));
    if (field === 'owner_id') return getFullName(String(value));
    return t('history.quoted', { text: value });
  }

  return {
    ...EDIT_APPEARANCE,
    title: t(`history.edited.${field}`, { name }),
    detail: formatChange(formatValue(payload.old_value), formatValue(payload.new_value)),
  };
}

function formatChange(from: string, to: string): string {
  if (!from) return to;
  return to ? t('history.change', { from, to }) : t('history.removed', { from });
}
