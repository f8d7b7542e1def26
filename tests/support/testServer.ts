import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { readDevAddresses } from '@/dev/addresses';
import { createDevDependencies } from '@/dev/functions/devDependencies';
import { buildTestCompany, type Company } from '@/dev/seed/company';
import { startStandIns, type StandIns } from '@/dev/standIns/startStandIns';
import type { Command } from '@/domain/commands/defineCommand';
import type { CollectionName, User } from '@/domain/documents';
import type { ApiRequest } from '@/domain/requests/defineRequest';
import { executeCommand } from '@/domain/requests/sync';
import { dispatchRequest } from '@/functions/src/core/apiFunction';
import { getDocument, queryDocuments } from '@/functions/src/core/documentReads';
import { createHttpApp } from '@/functions/src/core/httpApp';
import { drainDueEffects, runScheduledJobs } from '@/functions/src/core/scheduledJobs';
import type { Server } from '@/functions/src/core/server';
import { createServer } from '@/functions/src/createServer';

/**
 * One for each Jest worker of `test:functions`. The Functions emulator has no triggers for these
 * projects, so effects run when a test says so.
 */
export const WORKER_PROJECT_IDS = [1, 2, 3].map(
  (workerId) => `demo-porchline-functions-${workerId}`,
);
export const FUNCTIONS_TEST_PROJECT_ID =
  WORKER_PROJECT_IDS[Number(process.env.JEST_WORKER_ID ?? 1) - 1];

/** The real server in this process, on the Firestore emulator, with its own stand-ins and clock. */
export class TestServer {
  server!: Server;
  standIns!: StandIns;
  /** Already written. Add to `company.seed`, then call `writeSeed`. */
  company!: Company;
  private httpServer;
  private clockOffsetMs = 0;
  private signedInAtMs = 0;

  async start() {
    if (!FUNCTIONS_TEST_PROJECT_ID)
      throw new Error(`--maxWorkers must be at most ${WORKER_PROJECT_IDS.length}`);
    const addresses = readDevAddresses();
    // Cloud Functions parses bodies in the same way before the `http` Function runs.
    const parserOptions = {
      limit: '32mb',
      verify: (request, _response, body) => (request.rawBody = body),
    };
    const app = express().use(
      express.urlencoded({ ...parserOptions, extended: true }),
      express.json(parserOptions),
    );
    this.httpServer = app.listen(0, addresses.host);
    await once(this.httpServer, 'listening');
    const serverUrl = `http://${addresses.host}:${this.httpServer.address().port}`;
    this.standIns = await startStandIns({
      ...addresses,
      serverUrl,
      ports: { ...addresses.ports, standIns: 0, smtp: 0 },
    });

    this.clockOffsetMs = 0;
    this.signedInAtMs = Date.now();
    const dependencies = createDevDependencies(this.standIns.addresses, FUNCTIONS_TEST_PROJECT_ID);
    this.server = createServer({
      ...dependencies,
      getNowMs: () => Date.now() + this.clockOffsetMs,
    });
    app.use(createHttpApp(this.server));

    const emulatorUrl = `http://${addresses.host}:${addresses.ports.firestore}/emulator/v1`;
    await fetch(
      `${emulatorUrl}/projects/${FUNCTIONS_TEST_PROJECT_ID}/databases/(default)/documents`,
      { method: 'DELETE' },
    );
    this.company = buildTestCompany();
    await this.writeSeed();
  }

  async stop() {
    await this.standIns.close();
    this.httpServer.close().closeAllConnections();
  }

  writeSeed(company = this.company) {
    return company.seed.write(this.server.firestore);
  }

  advanceClock(durationMs: number) {
    this.clockOffsetMs += durationMs;
  }

  setClock(nowMs: number) {
    this.clockOffsetMs = nowMs - Date.now();
  }

  /** Sends a request as `user`, who signed in when the test began. Rejects with the `DomainError`. */
  async request(user: User | null, { name, output }: ApiRequest, input: unknown) {
    const credentials = user && {
      userId: user.id,
      orgId: user.org_id,
      signedInAtMs: this.signedInAtMs,
    };
    return output.parse(
      await dispatchRequest(this.server, credentials, JSON.parse(JSON.stringify({ name, input }))),
    );
  }

  execute(user: User, { name }: Command, input: unknown, clientId: string = randomUUID()) {
    return this.request(user, executeCommand, { client_id: clientId, name, input });
  }

  runEffects() {
    return drainDueEffects(this.server);
  }

  runScheduledJobs() {
    return runScheduledJobs(this.server);
  }

  get<Name extends CollectionName>(collection: Name, id: string) {
    return getDocument(this.server, collection, id);
  }

  /** Returns the company's documents, oldest first. */
  async list<Name extends CollectionName>(collection: Name) {
    const documents = await queryDocuments(this.server, collection, (query) =>
      query.where('org_id', '==', this.company.organisation.id),
    );
    return documents.sort((left, right) => left.created_at - right.created_at);
  }

  /** Changes a stored document directly, without write hooks. */
  async patch(collection: CollectionName, id: string, fields: object) {
    await this.server.firestore.collection(collection).doc(id).update(fields);
  }
}

/** Gives each test of the file an empty database with one company, and fresh stand-ins. */
export function setUpTestServer() {
  const testServer = new TestServer();
  beforeEach(() => testServer.start());
  afterEach(() => testServer.stop());
  return testServer;
}
