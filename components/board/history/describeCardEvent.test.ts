import { buildTestCompany } from '@/dev/seed/company';
import { createFormatters } from '@/i18n/formatters';
import { describeCardEvent } from './describeCardEvent';

const context = {
  name: 'Grace',
  formatters: createFormatters(buildTestCompany().organisation, '2027-01-12'),
  getFullName: (userId) => `User ${userId}`,
};

test.each([
  [
    'card_created',
    { stage_name: 'New lead', source: 'call' },
    'Grace created this card',
    'In New lead · Phone call',
  ],
  [
    'stage_moved',
    { from_stage_id: 'a', from_stage_name: 'New lead', to_stage_id: 'b', to_stage_name: 'Won' },
    'Grace moved this to Won',
    'From New lead',
  ],
  [
    'card_edited',
    { field: 'value_cents', old_value: 0, new_value: 285_000 },
    'Grace changed the value',
    'From $0 to $2,850',
  ],
  [
    'card_edited',
    { field: 'value_cents', old_value: 5000, new_value: null },
    'Grace changed the value',
    'Removed $50',
  ],
  [
    'card_edited',
    { field: 'owner_id', old_value: 'a', new_value: 'b' },
    'Grace changed the owner',
    'From User a to User b',
  ],
  [
    'visit_cancelled',
    { reason: 'Fixed it himself' },
    'Visit cancelled',
    'Grace · Fixed it himself',
  ],
  ['unknown_kind', {}, 'Grace updated this card', ''],
])('describeCardEvent describes %s with payload %j', (kind, payload, title, detail) => {
  expect(describeCardEvent({ kind, payload, actor_id: 'grace' }, context)).toMatchObject({
    title,
    detail,
  });
});
