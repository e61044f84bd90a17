import { randomUUID } from 'node:crypto';
import { upsertItems } from '../../dev/stack/integrationClient';
import type { BusinessRecord } from '../../src/api/generated';
import type { Services } from '../../src/services';
import { TEST_PASSWORD, TestClient } from './testClient';
import { startTestServer, type TestServer } from './testServer';

type ItemFields = Record<string, unknown>;

interface UserOptions extends ItemFields {
  agendaIds?: string[];
  /** In addition to create, update and delete in each of `agendaIds`. */
  rights?: string[];
}

export function listAgendaRights(agendaId: string, operations = ['create', 'update', 'delete']) {
  return operations.map(operation => `agenda:${agendaId}:${operation}`);
}

/** The main system behind a test server. Tests stay independent by creating their own agendas and users. */
export class TestCompany {
  server!: TestServer;
  private clients: TestClient[] = [];

  upsert(collection: string, items: readonly object[]) {
    return upsertItems(this.server.integration, collection, items);
  }

  /** Returns the agenda's id. */
  async createAgenda(fields: ItemFields = {}) {
    const id = `agenda-${randomUUID()}`;
    await this.upsert('agendas', [
      {
        id,
        name: 'Service orders',
        keyPrefix: 'SO-',
        canEditStatus: true,
        statuses: [
          { value: 'new', label: 'New' },
          { value: 'done', label: 'Done' },
        ],
        fieldDefs: [
          { key: 'note', label: 'Note', type: 'text' },
          { key: 'hours', label: 'Hours', type: 'number' },
          { key: 'parent', label: 'Parent', type: 'reference', referenceAgendaId: id },
        ],
        ...fields,
      },
    ]);
    return id;
  }

  /** Returns the user's id, which is also the login. */
  async createUser({ agendaIds = [], rights = [], ...fields }: UserOptions = {}) {
    const id = `user-${randomUUID()}`;
    await this.upsert('users', [
      {
        id,
        systemLogin: id,
        displayName: 'Jana Nováková',
        email: `${id}@example.test`,
        password: TEST_PASSWORD,
        agendaIds,
        rights: [...agendaIds.flatMap(agendaId => listAgendaRights(agendaId)), ...rights],
        ...fields,
      },
    ]);
    return id;
  }

  /** Returns the record's id. */
  async createRecord(fields: ItemFields & { agendaId: string }) {
    const id: string = randomUUID();
    await this.upsert('records', [{ id, title: 'Pump 7', ...fields }]);
    return id;
  }

  async fetchRecord(recordId: string) {
    return (await this.server.integration.get<BusinessRecord>(`/records/${recordId}`)).data;
  }

  async updateRecord(id: string, fields: ItemFields) {
    const { version } = await this.fetchRecord(id);
    await this.upsert('records', [{ id, baseVersion: version, ...fields }]);
  }

  updateUser(id: string, fields: ItemFields) {
    return this.upsert('users', [{ id, ...fields }]);
  }

  createClient(services?: Partial<Services>) {
    const client = new TestClient(services);
    this.clients.push(client);
    return client;
  }

  /** Signs in on a new device. Its first sync is left to the test. */
  async signIn(userId: string, services?: Partial<Services>) {
    const client = this.createClient(services);
    await client.signIn(this.server.url, userId);
    return client;
  }

  async signInNewUser({ services, ...user }: UserOptions & { services?: Partial<Services> } = {}) {
    return this.signIn(await this.createUser(user), services);
  }

  killClients() {
    this.clients.forEach(client => client.device.killProcess());
    this.clients = [];
  }
}

/** Call it at the top of a test file. It runs one server for the file. */
export function setUpTestCompany(options?: Parameters<typeof startTestServer>[0]) {
  const company = new TestCompany();
  beforeAll(async () => {
    company.server = await startTestServer(options);
  });
  afterEach(() => company.killClients());
  afterAll(() => company.server.stop());
  return company;
}
