import { z } from 'zod';
import {
  businessDescriptionField,
  businessHoursSchema,
  callerMessageField,
  idListSchema,
  invitationSchema,
  labelField,
  nameField,
} from '@/domain/admin/settingFields';
import { boards, stages } from '@/domain/collections/board';
import { roleSchema } from '@/domain/collections/organisation';
import { allowNull, idSchema, phoneNumberSchema } from '@/domain/fields';
import { MINUTE_MS } from '@/domain/time';
import { defineRequest, type ApiRequest } from './defineRequest';

/** -1 moves an item one position earlier, and 1 one position later. */
const offsetSchema = z.literal([-1, 1]);

export type PositionOffset = z.output<typeof offsetSchema>;

/** The changed documents reach the phone through sync, so the response is empty. */
function defineAdminChange<Input extends z.ZodType>(
  name: string,
  input: Input,
  timeoutMs?: number,
): ApiRequest<Input, z.ZodNull> {
  return defineRequest({ name, access: 'admin', input, output: z.null(), timeoutMs });
}

export const updateCompany = defineAdminChange(
  'updateCompany',
  z
    .object({
      name: nameField,
      timezone: z.string().max(64),
      reminder_texts_enabled: z.boolean(),
      review_requests_enabled: z.boolean(),
      is_setup_pending: z.boolean(),
    })
    .partial(),
);

/** Hermes cannot enumerate timezones, so the server lists them. */
export const listTimezones = defineRequest({
  name: 'listTimezones',
  access: 'admin',
  input: z.null(),
  output: z.array(z.object({ id: z.string(), name: z.string() })),
});

export type TimezoneOption = z.output<typeof listTimezones.output>[number];

export const updateLine = defineAdminChange(
  'updateLine',
  z
    .object({
      label: labelField,
      business_description: businessDescriptionField,
      business_hours: businessHoursSchema.nullable(),
      on_call_user_ids: idListSchema,
      fallback_number: phoneNumberSchema.nullable(),
      voicemail_greeting: callerMessageField.nullable(),
      missed_call_text: callerMessageField.nullable(),
    })
    .partial()
    .extend({ line_id: idSchema }),
);

/** Names the difference, so that two admins' concurrent changes merge. */
export const changeLineMembers = defineAdminChange(
  'changeLineMembers',
  z.object({
    line_id: idSchema,
    added_user_ids: idListSchema.default([]),
    removed_user_ids: idListSchema.default([]),
  }),
);

export const setLineAssistant = defineAdminChange(
  'setLineAssistant',
  z.object({
    line_id: idSchema,
    is_enabled: z.boolean(),
    /** The admin permits sending customers' texts to the assistant's endpoint. */
    has_consent: z.boolean().default(false),
  }),
);

export const inviteMember = defineAdminChange('inviteMember', invitationSchema);

export const changeRole = defineAdminChange(
  'changeRole',
  z.object({ user_id: idSchema, role: roleSchema }),
);

export const deactivateMember = defineAdminChange(
  'deactivateMember',
  z.object({ user_id: idSchema, successor_id: idSchema }),
);

export const reactivateMember = defineAdminChange(
  'reactivateMember',
  z.object({ user_id: idSchema }),
);

export const revokeSessions = defineAdminChange('revokeSessions', z.object({ user_id: idSchema }));

export const createBoard = defineAdminChange(
  'createBoard',
  z.object({ board_id: z.guid(), name: labelField, kind: boards.fields.shape.kind }),
);

export const renameBoard = defineAdminChange(
  'renameBoard',
  z.object({ board_id: idSchema, name: labelField }),
);

export const moveBoard = defineAdminChange(
  'moveBoard',
  z.object({ board_id: idSchema, offset: offsetSchema }),
);

export const deleteBoard = defineAdminChange(
  'deleteBoard',
  z.object({ board_id: idSchema, destination_stage_id: allowNull(idSchema) }),
  MINUTE_MS,
);

export const createStage = defineAdminChange(
  'createStage',
  z.object({
    stage_id: z.guid(),
    board_id: idSchema,
    name: labelField,
    kind: stages.fields.shape.kind,
  }),
);

export const renameStage = defineAdminChange(
  'renameStage',
  z.object({ stage_id: idSchema, name: labelField }),
);

export const moveStage = defineAdminChange(
  'moveStage',
  z.object({ stage_id: idSchema, offset: offsetSchema }),
);

export const deleteStage = defineAdminChange(
  'deleteStage',
  z.object({ stage_id: idSchema, destination_stage_id: allowNull(idSchema) }),
  MINUTE_MS,
);
