import { randomUUID } from 'node:crypto';
import { type BusinessRecord, type EventPage, fetchAgendaRecords } from '../../src/api/generated';
import type { TestClient } from '../support/testClient';
import { listAgendaRights, type TestCompany } from '../support/testCompany';
import { INITIAL_VALUE } from './editModel';
import { ACTION_IDS, USER_COUNT } from './schedule';

const AGENDA_ID = 'assets';

/** Few, so that the users often work on the same one. */
const SEEDED_RECORD_COUNT = 2;

const AGENDA = {
  id: AGENDA_ID,
  isAsset: true,
  fieldDefs: [
    { key: 'note', label: 'Note', type: 'text' },
    { key: 'parent', label: 'Parent', type: 'reference', referenceAgendaId: AGENDA_ID },
    { key: 'location', label: 'Location', type: 'text' },
    { key: 'holderId', label: 'Holder', type: 'user' },
  ],
  actions: [
    { id: 'complete', label: 'Complete', fromStatuses: ['new'], toStatus: 'done' },
    // It leaves the version as it is, so only idempotency keeps a replay from running it again.
    { id: 'notify', label: 'Notify', fromStatuses: ['new', 'done'] },
  ],
};

const OPERATIONS = [
  'create',
  'update',
  'delete',
  'transfer',
  ...ACTION_IDS.map(id => `action:${id}`),
];

const ACCESS_LEVELS = {
  full: {
    agendaIds: [AGENDA_ID],
    rights: ['tasks:act', ...listAgendaRights(AGENDA_ID, OPERATIONS)],
  },
  readOnly: { agendaIds: [AGENDA_ID], rights: [] },
  none: { agendaIds: [], rights: [] },
};

type Access = keyof typeof ACCESS_LEVELS;

/** Administers the records and the rights, and reads back the server's state. */
export class SimulatedMainSystem {
  readonly userIds: string[] = [];
  private readonly company: TestCompany;
  private readonly changedAccess = new Map<string, Access>();
  /** A fourth user, who may read every record and never syncs. */
  private auditor!: TestClient;
  private eventCursor: string | undefined;

  constructor(company: TestCompany) {
    this.company = company;
  }

  async createAccounts() {
    await this.company.createAgenda(AGENDA);
    this.auditor = await this.company.signInNewUser(ACCESS_LEVELS.readOnly);
    while (this.userIds.length < USER_COUNT) {
      this.userIds.push(await this.company.createUser(ACCESS_LEVELS.full));
    }
  }

  /** Restores all rights and replaces the records with new ones. Returns their ids. */
  async resetRecords() {
    await this.company.upsert(
      'users',
      [...this.changedAccess.keys()].map(id => ({ id, ...ACCESS_LEVELS.full })),
    );
    this.changedAccess.clear();
    const recordIds: string[] = Array.from({ length: SEEDED_RECORD_COUNT }, () => randomUUID());
    await this.company.upsert('records', [
      ...(await this.fetchRecords()).map(({ id, version }) => ({
        id,
        baseVersion: version,
        deleted: true,
      })),
      ...recordIds.map(id => ({
        id,
        agendaId: AGENDA_ID,
        title: INITIAL_VALUE,
        values: { note: INITIAL_VALUE, location: INITIAL_VALUE },
      })),
    ]);
    await this.company.upsert(
      'tasks',
      this.userIds.map(assigneeId => ({
        id: randomUUID(),
        recordId: recordIds[0],
        assigneeId,
        step: 'Approval',
      })),
    );
    return recordIds;
  }

  async setAccess(userId: string, access: Access) {
    this.changedAccess.set(userId, access);
    await this.company.updateUser(userId, ACCESS_LEVELS[access]);
  }

  /** Hides an unrestricted record from `userId`, or lifts a record's restriction. */
  async toggleReader(recordId: string, userId: string) {
    const record = (await this.fetchRecords()).find(({ id }) => id === recordId);
    if (record) {
      const otherUserIds = [this.auditor.account.userId, ...this.userIds].filter(
        id => id !== userId,
      );
      await this.company.upsert('records', [
        {
          id: recordId,
          baseVersion: record.version,
          readerIds: record.readerIds ? null : otherUserIds,
        },
      ]);
    }
  }

  canReadRecord(userId: string, { readerIds, ownerId }: BusinessRecord) {
    return (
      this.changedAccess.get(userId) !== 'none' &&
      (!readerIds || [...readerIds, ownerId].includes(userId))
    );
  }

  /** Returns all records that are not deleted, sorted by id. */
  async fetchRecords() {
    const { data } = await fetchAgendaRecords({
      client: this.auditor.account.api.client,
      path: { id: AGENDA_ID },
      query: { limit: 200 },
    });
    return data.records.sort((first, second) => (first.id < second.id ? -1 : 1));
  }

  async fetchNewEvents() {
    const { data } = await this.company.server.integration.get<EventPage>('/events', {
      params: { since: this.eventCursor },
    });
    this.eventCursor = data.cursor;
    return data.events;
  }
}
