import { countActiveDrafts, getCommentDraftId, saveDraft } from '../../src/repositories/drafts';
import { setUpTestCompany } from '../support/testCompany';
import { setUpApprover, submitDecision } from './approver';

const company = setUpTestCompany();
let approver: Awaited<ReturnType<typeof setUpApprover>>;

function createDraft(draftId: string) {
  const { database } = approver.client.account;
  return database.transaction(transaction => saveDraft(transaction, draftId, 'Too expensive'));
}

async function syncAndCountDrafts() {
  await approver.client.sync();
  return countActiveDrafts(approver.client.account.database);
}

beforeEach(async () => {
  approver = await setUpApprover(company);
  await createDraft(getCommentDraftId(approver.taskId));
});

test('the comment of an open task counts like any other draft', async () => {
  await createDraft(`record:${approver.recordId}`);

  expect(await syncAndCountDrafts()).toBe(2);
});

test('the comment of a task that was decided on another phone does not count', async () => {
  const secondClient = await company.signIn(approver.userId);
  await secondClient.sync();
  await submitDecision(secondClient, approver.taskId);
  await secondClient.sync();

  expect(await syncAndCountDrafts()).toBe(0);
});

test('the comment of a withdrawn task does not count', async () => {
  await company.upsert('tasks', [{ id: approver.taskId, state: 'withdrawn' }]);

  expect(await syncAndCountDrafts()).toBe(0);
});
