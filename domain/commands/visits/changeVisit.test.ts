import { DAY_MS } from '@/domain/time';
import { parseFutureTime } from '@/tests/support/visitFixtures';
import { createVisitPhone } from '@/tests/support/visitPhone';
import { cancelVisit } from './cancelVisit';
import { deleteVisit } from './deleteVisit';
import { editVisit } from './editVisit';
import { reassignVisit } from './reassignVisit';
import { rescheduleVisit } from './rescheduleVisit';

const NEW_START = parseFutureTime('11:45');

let company, customerText, phone, reconnect, updateOnServer, visit;
beforeEach(async () => {
  ({ company, customerText, phone, reconnect, updateOnServer, visit } = await createVisitPhone());
});

function enqueueChange(command, fields = {}) {
  return phone.outbox.enqueue(command, {
    visit_id: visit.id,
    expected_start: visit.start,
    expected_assignee_id: visit.assignee_id,
    ...fields,
  });
}

async function takeOwnership() {
  company.seed.add('visits', { ...visit, owner_id: company.users.luis.id, version: 2 });
  await phone.storeSeed();
}

test('rescheduling keeps the id', async () => {
  await enqueueChange(rescheduleVisit, { start: NEW_START });

  expect(await phone.list('visits')).toMatchObject([{ id: visit.id, start: NEW_START }]);
});

test('rescheduling logs the old time and the member', async () => {
  await enqueueChange(rescheduleVisit, { start: NEW_START });

  expect(await phone.list('history_events')).toMatchObject([
    {
      kind: 'visit_rescheduled',
      actor_id: company.users.luis.id,
      payload: { old_start: parseFutureTime('11:30'), start: NEW_START },
    },
  ]);
});

test('a queued reschedule does not overwrite a newer time', async () => {
  await enqueueChange(rescheduleVisit, { start: NEW_START });
  await updateOnServer({ start: parseFutureTime('16:00') });

  await reconnect();

  expect(await phone.listOutboxEntries()).toMatchObject([
    { status: 'failed', error_code: 'visit_rescheduled' },
  ]);
});

test('the customer is not told of a reschedule that is refused', async () => {
  await enqueueChange(rescheduleVisit, { start: NEW_START, customer_text: customerText });
  await updateOnServer({ status: 'cancelled' });

  await reconnect();

  expect(phone.backend.list('messages')).toEqual([]);
});

test('the customer is not told of a new time that has passed', async () => {
  await enqueueChange(rescheduleVisit, { start: Date.now() - DAY_MS, customer_text: customerText });

  await reconnect();

  expect(phone.backend.list('messages')).toEqual([]);
});

test('a queued reassignment merges with a newer time', async () => {
  await enqueueChange(reassignVisit, { assignee_id: company.users.dev.id });
  await updateOnServer({ start: NEW_START });

  await reconnect();

  expect(phone.backend.list('visits')).toMatchObject([
    { assignee_id: company.users.dev.id, start: NEW_START },
  ]);
});

test('a queued reassignment does not overwrite a newer assignee', async () => {
  await enqueueChange(reassignVisit, { assignee_id: company.users.dev.id });
  await updateOnServer({ assignee_id: company.users.maya.id });

  await reconnect();

  expect(await phone.listOutboxEntries()).toMatchObject([{ error_code: 'visit_changed' }]);
});

test('cancelling stores the reason', async () => {
  await enqueueChange(cancelVisit, { reason: 'Weather' });

  expect(await phone.list('visits')).toMatchObject([
    { status: 'cancelled', cancel_reason: 'Weather' },
  ]);
});

test('cancelling with a blank reason is refused', async () => {
  await expect(enqueueChange(cancelVisit, { reason: ' \n' })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('a queued cancellation does not undo a recorded outcome', async () => {
  await enqueueChange(cancelVisit, { reason: 'Weather' });
  await updateOnServer({ status: 'completed', outcome: 'won' });

  await reconnect();

  expect(await phone.listOutboxEntries()).toMatchObject([{ error_code: 'visit_completed' }]);
});

test.each([editVisit, deleteVisit])(
  '$name is refused to a member who is not the owner',
  async (command) => {
    await expect(enqueueChange(command, { title: 'Boiler' })).rejects.toMatchObject({
      code: 'not_owner',
    });
  },
);

test('the owner can delete a visit', async () => {
  await takeOwnership();

  await enqueueChange(deleteVisit);

  expect(await phone.list('visits')).toEqual([]);
});

describe('a queued deletion', () => {
  beforeEach(async () => {
    await takeOwnership();
    await enqueueChange(deleteVisit, {
      expected: visit,
      expected_details: { note: '', recorder_id: null },
      expected_photo_ids: ['seen-photo'],
    });
  });

  function addTeammatePhoto(id: string) {
    return phone.backend.runTransaction((transaction) =>
      transaction.create('files', id, {
        owner_id: company.users.dev.id,
        visit_id: visit.id,
        type: 'image',
        name: 'valve.jpg',
        mime: 'image/jpeg',
        size_bytes: 1,
        url: id,
      }),
    );
  }

  test.each([
    ['an outcome', { status: 'completed', outcome: 'won' }],
    ['a note', { outcome_note: 'Paid by check' }],
  ])('is refused once a teammate has recorded %s', async (_description, changes) => {
    await updateOnServer(changes);

    await reconnect();

    expect(await phone.listOutboxEntries()).toMatchObject([{ error_code: 'visit_completed' }]);
  });

  test('is refused once a teammate has added a photo', async () => {
    await addTeammatePhoto('new-photo');

    await reconnect();

    expect(await phone.listOutboxEntries()).toMatchObject([{ error_code: 'visit_changed' }]);
  });

  test('is accepted with a photo that the user saw', async () => {
    await addTeammatePhoto('seen-photo');

    await reconnect();

    expect(phone.backend.list('visits')).toEqual([]);
  });
});

test('typing another address clears the old coordinates', async () => {
  await takeOwnership();

  await enqueueChange(editVisit, { location: { address: '9 Ranch Rd' } });

  expect(await phone.list('visits')).toMatchObject([
    { address: '9 Ranch Rd', lat: null, lng: null },
  ]);
});
