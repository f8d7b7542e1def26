import { ASSISTANT_FEATURE } from '@/domain/assistant/assistantPolicy';
import { DomainError } from '@/domain/errors';
import { isAssignedToLine } from '@/domain/permissions';
import { changeLineMembers, setLineAssistant, updateLine } from '@/domain/requests/admin';
import { getDestinationRestriction } from '@/functions/src/calls/destinations';
import { handleAdminChange, type AdminContext } from './adminTransaction';
import { assignLine, unassignLine } from './lineAssignments';

export const lineHandlers = [
  handleAdminChange(updateLine, async (context, { line_id, ...changes }) => {
    const { transaction } = context;
    if (changes.fallback_number)
      await assertFallbackAllowed(context, line_id, changes.fallback_number);
    for (const userId of changes.on_call_user_ids ?? []) {
      if (!(await isAssignedToLine(transaction, line_id, userId))) {
        throw new DomainError(
          'on_call_not_assigned',
          `On-call user ${userId} is not assigned to line ${line_id}`,
        );
      }
    }
    await transaction.update('phone_lines', line_id, changes);
  }),

  handleAdminChange(changeLineMembers, async ({ transaction }, input) => {
    for (const userId of input.added_user_ids) await assignLine(transaction, input.line_id, userId);
    for (const userId of input.removed_user_ids)
      await unassignLine(transaction, input.line_id, userId);
  }),

  handleAdminChange(setLineAssistant, async (context, { line_id, is_enabled, has_consent }) => {
    const { transaction, actor } = context;
    if (is_enabled) await assertAssistantAllowed(context, has_consent);
    await transaction.update('phone_lines', line_id, {
      ai_enabled: is_enabled,
      ai_consent: is_enabled ? { user_id: actor.id, at: transaction.nowMs } : undefined,
    });
  }),
];

async function assertFallbackAllowed(
  { server, transaction }: AdminContext,
  lineId: string,
  number: string,
): Promise<void> {
  const line = await transaction.require('phone_lines', lineId);
  if (number === line.number) {
    throw new DomainError('fallback_own_line', `fallback_number is the number of line ${lineId}`);
  }
  const { country } = await transaction.require('organisations', transaction.orgId);
  const restriction = getDestinationRestriction(number, country, server.settings);
  if (restriction)
    throw new DomainError(restriction, `fallback_number cannot be called from country ${country}`);
}

async function assertAssistantAllowed(
  { server, transaction }: AdminContext,
  hasConsent: boolean,
): Promise<void> {
  const { paid_features } = await transaction.require('organisations', transaction.orgId);
  if (!paid_features.includes(ASSISTANT_FEATURE)) {
    throw new DomainError('assistant_not_in_plan', `paid_features lacks ${ASSISTANT_FEATURE}`);
  }
  if (!server.settings.assistant) {
    throw new DomainError('assistant_not_configured', 'settings.assistant is not set');
  }
  if (!hasConsent) {
    throw new DomainError(
      'assistant_consent_required',
      'has_consent must be true when is_enabled is true',
    );
  }
}
