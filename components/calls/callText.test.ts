import { buildTestCompany } from '@/dev/seed/company';
import { describeCallMember } from './callText';

const { users } = buildTestCompany();
const workspace = { user: users.grace, users: Object.values(users) };
const textedBackCall = { direction: 'in', returned_by: users.luis.id };

test('a missed call names the member who returned it', () => {
  const call = { ...textedBackCall, status: 'missed', user_id: null };

  expect(describeCallMember(call, workspace)).toBe('Returned by Luis');
});

test('a call that was answered after a text back names the member who answered', () => {
  const call = { ...textedBackCall, status: 'answered', user_id: users.maya.id };

  expect(describeCallMember(call, workspace)).toBe('Answered by Maya');
});
