import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { readDevAddresses } from '@/dev/addresses';
import { COLLECTION_NAMES } from '@/domain/documents';

export const ORG_ID = 'juniper';
export const PRIVATE_COLLECTIONS = [
  'sign_in_codes',
  'call_tokens',
  'command_receipts',
  'effects',
  'rate_limits',
];
const SIGNED_IN_AT_S = 1000;

/** `hasAccess`: assigned to the line and a member of the chat. */
const USERS = {
  owner: { hasAccess: true },
  teammate: { hasAccess: true },
  adminWithoutLine: { role: 'admin' },
  deactivated: { hasAccess: true, is_active: false },
  revoked: { hasAccess: true, sessions_valid_after: (SIGNED_IN_AT_S + 1) * 1000 },
  otherOrganisation: { hasAccess: true, org_id: 'alder', role: 'admin' },
};

/** Stores one document, with the id `document`, in every collection, and returns a client per kind of user. */
export function setUpRulesEnvironment() {
  const clients = {};
  let environment;

  beforeAll(async () => {
    setLogLevel('silent');
    const { host, ports } = readDevAddresses();
    const firestore = {
      host,
      port: ports.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    };
    environment = await initializeTestEnvironment({ projectId: 'demo-porchline-rules', firestore });
    await environment.clearFirestore();
    await environment.withSecurityRulesDisabled((context) => storeDocuments(context.firestore()));
    for (const [userId, { org_id = ORG_ID, role = 'member' }] of Object.entries(USERS)) {
      clients[userId] = environment
        .authenticatedContext(userId, { org_id, role, auth_time: SIGNED_IN_AT_S })
        .firestore();
    }
    clients.signedOut = environment.unauthenticatedContext().firestore();
  });
  afterAll(() => environment.cleanup());

  return clients;
}

async function storeDocuments(firestore) {
  const memberIds = Object.keys(USERS).filter((userId) => USERS[userId].hasAccess);
  const data = {
    org_id: ORG_ID,
    owner_id: 'owner',
    user_id: 'owner',
    line_id: 'line',
    chat_id: 'document',
    member_ids: memberIds,
    updated_at: 1,
    deleted: false,
  };
  for (const name of [...COLLECTION_NAMES, ...PRIVATE_COLLECTIONS])
    await setDoc(doc(firestore, name, 'document'), data);
  for (const [userId, { hasAccess, ...fields }] of Object.entries(USERS)) {
    await setDoc(doc(firestore, 'users', userId), {
      org_id: ORG_ID,
      role: 'member',
      is_active: true,
      sessions_valid_after: 0,
      ...fields,
    });
    await setDoc(doc(firestore, 'line_assignments', `line_${userId}`), {
      org_id: ORG_ID,
      deleted: !hasAccess,
    });
  }
}

/** Runs `operation` as each client, and returns the names of those that the rules allow. */
export async function listAllowedClients(clients, operation) {
  const allowedNames = [];
  for (const [name, firestore] of Object.entries(clients)) {
    try {
      await operation(firestore, name);
      allowedNames.push(name);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
  }
  return allowedNames;
}
