import { getLineAssignmentId } from '@/domain/collections/lines';
import { createGroupChat, leaveChat } from '@/domain/commands/chat/membership';
import { deleteTeamMessage, sendTeamMessage } from '@/domain/commands/chat/messages';
import { markNotificationsRead } from '@/domain/commands/notifications/markNotificationsRead';
import type { User } from '@/domain/documents';
import { MINUTE_MS } from '@/domain/time';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import { notifyLineMembers, notifyUsers } from '@/functions/src/notifications/notifyUsers';
import { setUpTestServer } from '@/tests/support/testServer';

const backend = setUpTestServer();
const TEXT_CONTENT = {
  key: 'text:dana',
  kind: 'text',
  target_type: 'conversation',
  target_id: 'dana',
  title: 'Dana Whitfield',
  body: 'It is leaking.',
} as const;

beforeEach(async () => {
  const { seed, users } = backend.company;
  for (const [token, user] of Object.entries(users)) {
    seed.add('devices', { user_id: user.id, platform: 'android', token });
  }
  seed.add('team_chats', {
    id: 'crew',
    name: 'Service crew',
    member_ids: [users.luis.id, users.grace.id],
  });
  await backend.writeSeed();
});

function runTransaction(work: Parameters<typeof runSystemTransaction>[2]) {
  return runSystemTransaction(backend.server, backend.company.organisation.id, work);
}

function notifyMainLine(changes = {}) {
  return runTransaction((transaction) =>
    notifyLineMembers(transaction, backend.company.lines.main.id, { ...TEXT_CONTENT, ...changes }),
  );
}

function sendCrewMessage(body: string, clientId?: string) {
  return backend.execute(
    backend.company.users.luis,
    sendTeamMessage,
    { chat_id: 'crew', body },
    clientId,
  );
}

async function listNotifications(user: User) {
  return (await backend.list('notifications')).filter(({ user_id }) => user_id === user.id);
}

async function listPushedTokens() {
  await backend.runEffects();
  return backend.standIns.push.pushes.map(({ token }) => token).sort();
}

describe('a line notification', () => {
  test('is pushed to the members of that line only', async () => {
    await notifyMainLine();

    expect(await listPushedTokens()).toEqual(['grace', 'maya']);
  });

  test('is not stored for a member without the line, even if addressed to them', async () => {
    const { users, lines } = backend.company;

    await runTransaction((transaction) =>
      notifyUsers(transaction, [users.luis.id], { ...TEXT_CONTENT, line_id: lines.main.id }),
    );

    expect(await backend.list('notifications')).toEqual([]);
  });

  test('is removed, and not pushed, for a member who loses the line', async () => {
    const { users, lines } = backend.company;
    await notifyMainLine();

    await runTransaction((transaction) =>
      transaction.delete('line_assignments', getLineAssignmentId(lines.main.id, users.grace.id)),
    );

    expect(await listNotifications(users.grace)).toEqual([]);
    expect(await listPushedTokens()).toEqual(['maya']);
  });
});

test('a missed call is marked read for the whole line once it is returned', async () => {
  const { seed, lines } = backend.company;
  const call = seed.add('calls', {
    line_id: lines.main.id,
    direction: 'in',
    status: 'missed',
    started_at: Date.now(),
  });
  await backend.writeSeed();
  await notifyMainLine({ kind: 'missed_call', target_type: 'call', target_id: call.id });

  await runTransaction((transaction) =>
    transaction.update('calls', call.id, { returned_at: Date.now() }),
  );

  expect(await backend.list('notifications')).toMatchObject([{ read: true }, { read: true }]);
});

describe('an alert push', () => {
  test('has the unread count as its badge', async () => {
    await notifyMainLine();
    await notifyMainLine({ key: 'text:marcus' });

    await backend.runEffects();

    expect(backend.standIns.push.pushes[0].payload).toMatchObject({ badgeCount: 2 });
  });

  test('stays under 4 KB for the longest text', async () => {
    await notifyMainLine({ title: '🔧'.repeat(200), body: '🔧'.repeat(1600) });

    await backend.runEffects();

    const payloadJson = JSON.stringify(backend.standIns.push.pushes[0].payload);
    expect(Buffer.byteLength(payloadJson)).toBeLessThan(4096);
  });
});

test('fault: a failed alert is retried without alerting other devices twice', async () => {
  backend.standIns.push.faultsByToken.set('grace', 'unavailable');
  await notifyMainLine();
  expect(await listPushedTokens()).toEqual(['maya']);

  backend.standIns.push.faultsByToken.clear();
  backend.advanceClock(MINUTE_MS);

  expect(await listPushedTokens()).toEqual(['grace', 'maya']);
});

describe('a chat notification', () => {
  test('reaches neither the author nor an admin outside the chat', async () => {
    await sendCrewMessage('On my way');

    expect(await listPushedTokens()).toEqual(['grace']);
  });

  test('is one row per chat, unread again after each message', async () => {
    const { grace } = backend.company.users;
    await sendCrewMessage('On my way');
    await backend.execute(grace, markNotificationsRead, { seen_at: Date.now() });

    await sendCrewMessage('Here now');

    expect(await listNotifications(grace)).toMatchObject([
      { title: 'Service crew', body: 'Luis: Here now', read: false },
    ]);
  });

  test('tells a member that they were added to a group', async () => {
    const { maya, dev } = backend.company.users;

    await backend.execute(maya, createGroupChat, { name: 'Office', user_ids: [dev.id] });

    expect(await backend.list('notifications')).toMatchObject([
      { user_id: dev.id, title: 'Office', body: 'Maya added you to this group' },
    ]);
  });

  test('is removed for a member who leaves', async () => {
    const { grace } = backend.company.users;
    await sendCrewMessage('On my way');

    await backend.execute(grace, leaveChat, { chat_id: 'crew' });

    expect(await listNotifications(grace)).toEqual([]);
  });

  test('is removed with the message that it quotes', async () => {
    const { luis, grace } = backend.company.users;
    await sendCrewMessage('Wrong chat', 'mistake');

    await backend.execute(luis, deleteTeamMessage, { chat_id: 'crew', message_id: 'mistake' });

    expect(await listNotifications(grace)).toEqual([]);
  });
});
