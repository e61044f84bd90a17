import { randomUUID } from 'node:crypto';
import { fetchRecord } from '../../src/api/generated';
import { getChanges } from '../../src/repositories/pendingChanges';
import { getRecordPage } from '../../src/repositories/recordList';
import { getRecord } from '../../src/repositories/records';
import type { Services } from '../../src/services';
import { restoreSession } from '../../src/session/restoreSession';
import { getRuntime, type Runtime } from '../../src/session/runtime';
import type { RecordPatch } from '../../src/types/changes';
import type { RecordFilter, RecordSort } from '../../src/types/records';
import { createRecord } from '../../src/usecases/createRecord';
import { deleteRecord } from '../../src/usecases/deleteRecord';
import { signIn } from '../../src/usecases/signIn';
import { updateRecord } from '../../src/usecases/updateRecord';
import { TestDevice } from './testDevice';

export const TEST_PASSWORD = 'test-password';

/** The app's real data layer on a test device. It syncs only when told to. */
export class TestClient {
  readonly device = new TestDevice();
  runtime: Runtime;
  private readonly serviceOverrides: Partial<Services>;

  constructor(serviceOverrides: Partial<Services> = {}) {
    this.serviceOverrides = serviceOverrides;
    this.runtime = getRuntime(this.device.startProcess(serviceOverrides));
  }

  get session() {
    return this.runtime.session.getState();
  }

  get account() {
    if (this.session.status !== 'signedIn') {
      throw new Error(`The session is ${this.session.status}, not signedIn.`);
    }
    return this.session.account;
  }

  async signIn(serverUrl: string, systemLogin: string, password = TEST_PASSWORD) {
    await restoreSession(this.runtime);
    await signIn(this.runtime, { serverUrl, systemLogin, password });
  }

  /** Kills the app, whatever it is doing, and launches it again. */
  async restart() {
    this.runtime = getRuntime(this.device.startProcess(this.serviceOverrides));
    await restoreSession(this.runtime);
  }

  /** Restarts the app with an access token that the server refuses. */
  async expireAccessToken() {
    const { keychain } = this.device;
    keychain.secret = JSON.stringify({ ...JSON.parse(keychain.secret!), accessToken: 'expired' });
    await this.restart();
  }

  /** Runs a cycle as "Sync now" does, which ignores backoffs. */
  sync() {
    return this.account.sync.syncNow();
  }

  getRecord(recordId: string) {
    return getRecord(this.account.database, recordId);
  }

  async requireRecord(recordId: string) {
    const record = await this.getRecord(recordId);
    if (!record) {
      throw new Error(`Record ${recordId} is not displayed.`);
    }
    return record;
  }

  async fetchRecord(id: string) {
    return (await fetchRecord({ client: this.account.api.client, path: { id } })).data;
  }

  async listTitles(filter: RecordFilter = {}, sort: RecordSort = 'title') {
    const page = await getRecordPage(this.account.database, filter, sort);
    return page.items.map(record => record.title);
  }

  getChanges() {
    return getChanges(this.account.database);
  }

  /** Returns the new record's id. */
  async createRecord(agendaId: string, title: string, values: Record<string, unknown> = {}) {
    const id: string = randomUUID();
    await createRecord(this.account, { id, agendaId, title, values });
    return id;
  }

  async updateRecord(recordId: string, changes: RecordPatch) {
    await updateRecord(this.account, { baseRecord: await this.requireRecord(recordId), changes });
  }

  async deleteRecord(recordId: string) {
    await deleteRecord(this.account, await this.requireRecord(recordId));
  }
}
