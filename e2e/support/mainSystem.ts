import { expect } from '@playwright/test';
import { randomInt } from 'node:crypto';
import type { AxiosInstance } from 'axios';
import { DEMO_AGENDAS } from '../../dev/demo/agendas';
import { buildDemoRecords } from '../../dev/demo/records';
import { toUserItem } from '../../dev/demo/seed';
import { type DemoUser, FULL_ACCESS_USER } from '../../dev/demo/users';
import { upsertItems } from '../../dev/stack/integrationClient';

type RecordOverrides = Record<string, unknown> & { values?: Record<string, unknown> };

function createSerial() {
  return randomInt(10_000_000, 100_000_000);
}

/** Arranges data through /integration. Tests share one server, so each changes only its own copies. */
export class MainSystem {
  constructor(readonly integration: AxiosInstance) {}

  async upsert(collection: string, ...items: object[]) {
    await upsertItems(this.integration, collection, items);
  }

  /** Creates a copy of the demo user who may do everything, with its own login and terminal. */
  async createUser(overrides: Partial<DemoUser> = {}) {
    const serial = createSerial();
    const user = {
      ...FULL_ACCESS_USER,
      systemLogin: `user${serial}`,
      email: `user${serial}@example.com`,
      terminalId: `P400Plus-${serial}`,
      ...overrides,
    };
    await this.upsert('users', toUserItem(user));
    return { ...user, id: user.systemLogin };
  }

  /** Creates an empty copy of a demo agenda, and returns it with every right to it. */
  async createAgenda(demoAgendaId: string, overrides: object = {}) {
    const id = `${demoAgendaId}-${createSerial()}`;
    const agenda = { ...DEMO_AGENDAS.find(demo => demo.id === demoAgendaId)!, id, ...overrides };
    await this.upsert('agendas', agenda);
    const rights = FULL_ACCESS_USER.rights
      .filter(right => right.startsWith(`agenda:${demoAgendaId}:`))
      .map(right => right.replace(demoAgendaId, id));
    return { ...agenda, rights };
  }

  /** Creates a copy of a demo record with its own id and key. */
  async createRecord(demoRecordId: string, overrides: RecordOverrides = {}) {
    const demoRecord = buildDemoRecords().find(({ id }) => id === demoRecordId)!;
    const serial = createSerial();
    const record = {
      ...demoRecord,
      id: `record-${serial}`,
      key: `${demoRecord.key.split('-')[0]}-${serial}`,
      ...overrides,
      values: {
        ...demoRecord.values,
        ...('barcode' in demoRecord.values && { barcode: `T${serial}` }),
        ...overrides.values,
      },
    };
    await this.upsert('records', record);
    return record;
  }

  async fetchRecord(id: string) {
    const { data } = await this.integration.get(`/records/${id}`);
    return data;
  }

  /** Waits until the server's record matches `expected`. */
  async expectRecord(id: string, expected: Record<string, unknown>) {
    await expect.poll(() => this.fetchRecord(id)).toMatchObject(expected);
  }

  async updateRecord(id: string, changes: RecordOverrides) {
    const { version } = await this.fetchRecord(id);
    await this.upsert('records', { id, baseVersion: version, ...changes });
  }
}
