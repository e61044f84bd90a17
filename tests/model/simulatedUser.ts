import type { BusinessRecord } from '../../src/api/generated';
import { getAgendas } from '../../src/repositories/agendas';
import { saveDraft } from '../../src/repositories/drafts';
import { getEntityChanges } from '../../src/repositories/pendingChanges';
import { getRecords } from '../../src/repositories/records';
import { getConflict } from '../../src/sync/conflicts';
import { selectEditsFrom } from '../../src/sync/recordEdits';
import type { PendingChange } from '../../src/types/changes';
import type { ConflictSide } from '../../src/types/conflicts';
import { decideTask } from '../../src/usecases/decideTask';
import { deleteRecord } from '../../src/usecases/deleteRecord';
import { discardChange } from '../../src/usecases/discardChange';
import { resolveConflict, resolveDeletionConflict } from '../../src/usecases/resolveConflict';
import { runAgendaAction } from '../../src/usecases/runAgendaAction';
import { transferAssets } from '../../src/usecases/transferAssets';
import { updateRecord } from '../../src/usecases/updateRecord';
import type { TestClient } from '../support/testClient';
import {
  type EditModel,
  getActionMarker,
  INITIAL_VALUE,
  listChangeMarkers,
  listTextMarkers,
} from './editModel';
import { selectTarget } from './schedule';

const DRAFT_ID = 'form';

/** One user during one schedule. Calls the use cases as the screens do, and reports to the model. */
export class SimulatedUser {
  private readonly seenValues = new Set<unknown>([INITIAL_VALUE]);
  private form: { baseRecord: BusinessRecord; seenValues: Set<unknown> } | undefined;
  private readonly client: TestClient;
  private readonly model: EditModel;

  constructor(client: TestClient, model: EditModel) {
    this.client = client;
    this.model = model;
  }

  /** The form stays open, across syncs and restarts, until the user's next edit saves it. */
  async openForm(targetIndex: number) {
    const baseRecord = await this.openRecord(targetIndex);
    this.form = baseRecord && { baseRecord, seenValues: new Set(this.seenValues) };
    await this.client.account.database.transaction(transaction =>
      saveDraft(transaction, DRAFT_ID, { baseRecord }),
    );
    return this.form;
  }

  async editRecord(targetIndex: number, key: 'title' | 'note') {
    const form = this.form ?? (await this.openForm(targetIndex));
    this.form = undefined;
    if (!form) {
      return;
    }
    const { baseRecord, seenValues } = form;
    const marker = this.model.createMarker(key);
    const changes = key === 'title' ? { title: marker } : { values: { note: marker } };
    const fixedEdits = await this.getEditsFrom(baseRecord.id, 'invalid');
    await updateRecord(this.client.account, { baseRecord, changes, draftId: DRAFT_ID });
    this.reportDiscarded(
      fixedEdits,
      listTextMarkers(...fixedEdits.map(edit => edit.payload), changes),
    );
    this.reportSaved(baseRecord.id, [marker], seenValues);
  }

  async createRecord(parentIndex: number | null) {
    const [agenda] = await getAgendas(this.client.account.database);
    if (agenda?.canCreate) {
      const parent = parentIndex === null ? undefined : await this.openRecord(parentIndex);
      const title = this.model.createMarker('title');
      const recordId = await this.client.createRecord(agenda.id, title, {
        location: INITIAL_VALUE,
        parent: parent?.id,
      });
      this.reportSaved(recordId, [title]);
    }
  }

  async deleteRecord(targetIndex: number) {
    const record = await this.openRecord(targetIndex);
    const marker = getActionMarker(this.client.account.userId);
    if (record && !this.model.findEdit(record.id, marker)) {
      this.reportSaved(record.id, [marker]);
      const refusedEdits = await this.getEditsFrom(record.id, 'invalid');
      await deleteRecord(this.client.account, record);
      this.reportDiscarded(refusedEdits);
      if (refusedEdits.at(0)?.kind === 'createRecord') {
        this.model.discardEdits(record.id, [marker]);
      }
    }
  }

  async transferAsset(targetIndex: number) {
    const record = await this.openRecord(targetIndex);
    const location = this.model.createMarker('location');
    const details = { target: { location }, date: '2027-03-01', note: '' };
    if (
      record &&
      (await transferAssets(this.client.account, { ...details, recordIds: [record.id] }))
    ) {
      this.reportSaved(record.id, [location]);
    }
  }

  async approveTask(targetIndex: number) {
    const { account } = this.client;
    const baseRecord = await this.openRecord(targetIndex);
    const task = baseRecord?.tasks.find(
      ({ state, assigneeId }) => state === 'open' && assigneeId === account.userId,
    );
    if (baseRecord && task) {
      const comment = this.model.createMarker('comment');
      const changes = await getEntityChanges(account.database, [baseRecord.id]);
      await decideTask(account, {
        baseRecord,
        taskId: task.id,
        state: 'approved',
        comment,
        targetUserId: null,
      });
      // A new decision replaces the user's refused one.
      this.reportDiscarded(changes.filter(change => change.kind === 'taskAction'));
      this.reportSaved(baseRecord.id, [comment]);
    }
  }

  async runAction(targetIndex: number, actionId: string) {
    const { account } = this.client;
    const baseRecord = await this.openRecord(targetIndex);
    const action = (await getAgendas(account.database))
      .at(0)
      ?.actions.find(({ id }) => id === actionId);
    const marker = getActionMarker(account.userId, actionId);
    if (
      baseRecord &&
      action?.fromStatuses.includes(baseRecord.status) &&
      !this.model.findEdit(baseRecord.id, marker)
    ) {
      await runAgendaAction(account, { action, baseRecord });
      this.reportSaved(baseRecord.id, [marker]);
    }
  }

  /** Takes `side` for each field that the user edited, in each record with a conflict. */
  async resolveConflicts(side: ConflictSide) {
    const changes = await this.client.getChanges();
    for (const { entityId } of changes.filter(change => change.state === 'conflict')) {
      await this.resolveRecordConflict(entityId, side);
    }
  }

  async discardStoppedChange(targetIndex: number) {
    const changes = await this.client.getChanges();
    const change = selectTarget(
      changes.filter(({ state }) => state !== 'waiting'),
      targetIndex,
    );
    if (change) {
      await discardChange(this.client.account, change.id);
      this.reportDiscarded([change]);
    }
  }

  private async resolveRecordConflict(recordId: string, side: ConflictSide) {
    const { account } = this.client;
    const conflict = (await getConflict(account.database, recordId))!;
    const edits = await this.getEditsFrom(recordId, 'conflict');
    this.viewRecord(conflict.record);
    this.viewRecord(conflict.theirs);
    this.reportDiscarded(edits);

    if (conflict.type === 'fields') {
      const markers = listTextMarkers(...edits.map(edit => edit.payload));
      const editedFields = conflict.fields.filter(field => markers.includes(field.mine as string));
      await resolveConflict(
        account,
        conflict,
        Object.fromEntries(editedFields.map(field => [field.key, side])),
      );
      this.reportSaved(recordId, side === 'mine' ? markers : []);
      return;
    }
    const newRecordId = await resolveDeletionConflict(account, conflict, side);
    if (side === 'mine') {
      this.reportSaved(
        newRecordId ?? recordId,
        newRecordId ? listTextMarkers(conflict.record) : [getActionMarker(account.userId)],
      );
    }
  }

  private async openRecord(targetIndex: number) {
    const recordIds = [...this.model.recordIds];
    const records = await getRecords(this.client.account.database, recordIds);
    const record = selectTarget(
      recordIds.flatMap(id => records.filter(candidate => candidate.id === id)),
      targetIndex,
    );
    if (record) {
      this.viewRecord(record);
    }
    return record;
  }

  private viewRecord(record: BusinessRecord) {
    [record.title, ...Object.values(record.values)].forEach(value => this.seenValues.add(value));
  }

  private async getEditsFrom(recordId: string, state: 'invalid' | 'conflict') {
    return selectEditsFrom(await getEntityChanges(this.client.account.database, [recordId]), state);
  }

  private reportSaved(recordId: string, markers: string[], seenValues = new Set(this.seenValues)) {
    const { userId } = this.client.account;
    markers.forEach(marker => this.model.saveEdit({ userId, recordId, marker, seenValues }));
  }

  private reportDiscarded(changes: PendingChange[], keptMarkers: string[] = []) {
    for (const change of changes) {
      const markers = listChangeMarkers(this.client.account.userId, change);
      this.model.discardEdits(
        change.entityId,
        markers.filter(marker => !keptMarkers.includes(marker)),
      );
    }
  }
}
