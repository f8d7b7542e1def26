import { randomUUID } from 'node:crypto';
import { buildTestCompany } from '@/dev/seed/company';
import { sendMessage } from '@/domain/commands/texting/sendMessage';
import { DomainError } from '@/domain/errors';
import { HOUR_MS } from '@/domain/time';
import { UnreachableError } from '@/services/api/apiClient';
import { createAppServices } from '@/services/appServices';
import { ObservableValue } from '@/services/common/ObservableValue';
import { waitForValue } from '@/services/common/waitForValue';
import { InMemoryBackend } from '@/tests/support/InMemoryBackend';
import { InMemoryMediaDevices } from '@/tests/support/media/InMemoryMediaDevices';
import { TestDatabaseFiles } from '@/tests/support/testDatabase';

let company, backend, connection, devices, auth, clock;
/** The code with which the backend refuses the sign-in, if any. */
let sessionErrorCode;

// Each test starts signed in and offline, with one queued text.
beforeEach(async () => {
  company = buildTestCompany();
  sessionErrorCode = null;
  backend = createBackend();
  devices = createDevices();
  await launchApp();
  const session = await signIn();
  backend.isReachable = false;
  await session.outbox.enqueue(sendMessage, {
    line_id: company.lines.main.id,
    number: '+13035550142',
    body: 'Hello',
  });
  await session.outbox.flush();
});

afterEach(async () => {
  await closeApp();
  jest.restoreAllMocks();
});

function createBackend() {
  const { id: user_id, org_id } = company.users.maya;
  const inMemoryBackend = new InMemoryBackend(org_id);
  inMemoryBackend.commit(company.seed.takeDocuments());
  inMemoryBackend.interceptRequest = async (name, _input, handle) => {
    if (name === 'verifySignInCode') return { token: 'token', user_id, org_id };
    if (sessionErrorCode) throw new DomainError(sessionErrorCode, 'The sign-in is refused');
    return handle();
  };
  return inMemoryBackend;
}

function createDevices() {
  const secureItems = new Map();
  return {
    databases: new TestDatabaseFiles(),
    secureStorage: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
      removeItem: async (key) => void secureItems.delete(key),
    },
    networkType: new ObservableValue('wifi'),
    hasNetworkLink: () => true,
    isForeground: new ObservableValue(false),
    localNotifier: { schedule: async () => {}, cancel: async () => {} },
    media: new InMemoryMediaDevices(),
    registerBackgroundTask: jest.fn(),
    createId: randomUUID,
  };
}

async function launchApp() {
  connection = backend.connect(company.users.maya.id);
  ({ auth, clock } = createAppServices({}, connection, devices));
  await auth.restoreSession();
}

async function closeApp() {
  const session = auth.session.get();
  await session?.media.startupCleanup;
  await session?.close();
}

async function signIn() {
  sessionErrorCode = null;
  await auth.signIn(company.users.maya.email, '123456');
  const session = auth.session.get();
  await waitForValue(session.sync.status, ({ state }) => state === 'live');
  return session;
}

async function refuseSession(errorCode: string) {
  sessionErrorCode = errorCode;
  backend.isReachable = true;
  await auth.session.get().outbox.flush();
  // Transitions run in order, so this resolves after the session has ended.
  await auth.restoreSession();
}

describe('fault: after a sign-in times out once the server has consumed the code', () => {
  beforeEach(async () => {
    await auth.signOut();
    backend.isReachable = true;
    jest.spyOn(connection, 'signIn').mockRejectedValueOnce(new UnreachableError('timeout'));
    await expect(signIn()).rejects.toThrow('timeout');
    backend.interceptRequest = async (name, _input, handle) => {
      if (name === 'verifySignInCode') throw new DomainError('code_expired', 'No code is stored');
      return handle();
    };
  });

  test('a retry signs in', async () => {
    await signIn();

    expect(auth.state.get().status).toBe('signed_in');
  });

  test('another code is refused', async () => {
    await expect(auth.signIn(company.users.maya.email, '654321')).rejects.toThrow('No code');
  });

  test('the same code is refused for another address', async () => {
    await expect(auth.signIn(company.users.luis.email, '123456')).rejects.toThrow('No code');
  });

  test('a retry is refused once the token has expired', async () => {
    jest.spyOn(clock, 'getNowMs').mockReturnValue(Date.now() + 2 * HOUR_MS);

    await expect(signIn()).rejects.toThrow('No code');
  });

  test('the code does not sign in a second time', async () => {
    await signIn();
    await auth.signOut();

    await expect(signIn()).rejects.toThrow('No code');
  });
});

describe('an expired sign-in', () => {
  beforeEach(() => refuseSession('session_expired'));

  test('signs the user out with the cause', () => {
    expect(auth.state.get()).toEqual({ status: 'signed_out', errorCode: 'session_expired' });
  });

  test('keeps the outbox, which is sent after the next sign-in', async () => {
    const session = await signIn();
    await session.outbox.flush();

    expect(backend.list('messages')).toMatchObject([{ body: 'Hello' }]);
  });
});

test('a revoked sign-in erases the database', async () => {
  await refuseSession('access_revoked');

  expect(devices.databases.databasesByName.size).toBe(0);
});

describe('signing out', () => {
  test('erases the database', async () => {
    await auth.signOut();

    expect(devices.databases.databasesByName.size).toBe(0);
  });

  test('erases the database even if the sign-in expires meanwhile', async () => {
    auth.addSignOutTask(() => refuseSession('session_expired'));

    await auth.signOut();

    expect(devices.databases.databasesByName.size).toBe(0);
  });

  test('persists across a restart', async () => {
    await auth.signOut();

    await launchApp();

    expect(auth.state.get().status).toBe('signed_out');
  });
});

describe('fault: after a failed credential read on a locked phone', () => {
  beforeEach(async () => {
    await closeApp();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest
      .spyOn(devices.secureStorage, 'getItem')
      .mockRejectedValue(new Error('User interaction is not allowed'));
    await launchApp();
  });

  test('the session is unavailable, not signed out', () => {
    expect(auth.state.get().status).toBe('unavailable');
  });

  test('the session opens when the app enters the foreground', async () => {
    devices.secureStorage.getItem.mockRestore();
    devices.isForeground.set(true);

    const { status } = await waitForValue(auth.state, (state) => state.status !== 'unavailable');

    expect(status).toBe('signed_in');
  });
});

test('the background task sends the outbox before it completes', async () => {
  const [runBackgroundTask] = devices.registerBackgroundTask.mock.lastCall;
  backend.isReachable = true;

  await runBackgroundTask();

  expect(backend.list('messages')).toMatchObject([{ body: 'Hello' }]);
});
