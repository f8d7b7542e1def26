// Writes the fixtures of the current format version. See docs/stored-data.md.
import { getConversationId } from '@/domain/collections/texting';
import { COMMANDS } from '@/domain/commands/registry';
import { sendMessage } from '@/domain/commands/texting/sendMessage';
import { COLLECTION_NAMES } from '@/domain/documents';
import { waitForValue } from '@/services/common/waitForValue';
import { updateEntry } from '@/services/outbox/outboxEntries';
import { MIGRATIONS } from '@/services/store/migrations';
import { TestPhone } from '@/tests/support/TestPhone';
import { PDF_BYTES } from '@/tests/support/media/mediaFixtures';
import { uploadFile } from '@/tests/support/media/uploads';
import { TestServer } from '@/tests/support/testServer';
import { enqueueEveryCommand } from './enqueueEveryCommand';
import { writeFixtures } from './formatFixtures';
import { CUSTOMER_NUMBER, populateServer } from './populateServer';

async function generateFixtures() {
  const backend = new TestServer();
  await backend.start();
  await populateServer(backend);
  const { maya } = backend.company.users;
  const phone = new TestPhone(backend.company, maya.id);
  await phone.launch();
  await syncPhone(phone, backend);

  phone.backend.isReachable = false;
  await enqueueFailedText(phone);
  await enqueueEveryCommand(phone, await uploadFile(backend, maya, PDF_BYTES, 'application/pdf'));
  await assertEveryCommandQueued(phone);
  await phone.store.write((writer) =>
    writer.setLocalValue(`draft:text:${CUSTOMER_NUMBER}`, 'Draft text'),
  );

  await writeFixtures(MIGRATIONS.length, phone.exportDatabase(), backend.server.firestore);
  await phone.dispose();
  await backend.stop();
}

async function syncPhone(phone: TestPhone, backend: TestServer) {
  for (const collection of COLLECTION_NAMES) {
    const documents = await backend.list(collection);
    phone.backend.commit(documents.map((document) => ({ collection, document })));
  }
  await phone.sync.start();
  await waitForValue(phone.sync.status, ({ state }) => state === 'live');
  const lineId = phone.company.lines.main.id;
  await phone.sync.loadOlderPage({
    collection: 'messages',
    scopeId: lineId,
    filters: { conversation_id: getConversationId(lineId, CUSTOMER_NUMBER) },
  });
}

async function enqueueFailedText({ outbox, store, company }: TestPhone) {
  const clientId = await outbox.enqueue(sendMessage, {
    line_id: company.lines.main.id,
    number: CUSTOMER_NUMBER,
    body: 'Failed text',
  });
  await store.write((writer) =>
    updateEntry(writer, clientId, {
      status: 'failed',
      attempt_count: 3,
      error_code: 'server_error',
    }),
  );
}

async function assertEveryCommandQueued(phone: TestPhone) {
  const queuedNames = (await phone.listOutboxEntries()).map(({ name }) => name);
  const missingCommand = COMMANDS.find(({ name }) => !queuedNames.includes(name));
  if (missingCommand) throw new Error(`enqueueEveryCommand does not queue ${missingCommand.name}`);
}

void generateFixtures();
