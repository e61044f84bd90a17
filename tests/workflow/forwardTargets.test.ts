import type { BusinessRecord, DirectoryUser, WorkflowTask } from '../../src/api/generated';
import { canReceiveTask } from '../../src/utils/taskRules';

const TASK = { assigneeId: 'jana' } as WorkflowTask;
const PETR = { id: 'petr', displayName: 'Petr', active: true, taskAgendaIds: ['orders'] };
const RECORD = { agendaId: 'orders', ownerId: 'eva', readerIds: null } as BusinessRecord;

test.each<[string, boolean, Partial<DirectoryUser>, Partial<BusinessRecord>]>([
  ['an approver of the agenda', true, {}, {}],
  ['a reader of a restricted record', true, {}, { readerIds: ['petr'] }],
  ['the owner of a restricted record', true, {}, { readerIds: [], ownerId: 'petr' }],
  ['a user who may not see the record', false, {}, { readerIds: ['jana'] }],
  ['an approver of another agenda', false, { taskAgendaIds: ['assets'] }, {}],
  ['an inactive user', false, { active: false }, {}],
  ['the assignee', false, { id: 'jana' }, {}],
])('%s can receive the task: %s', (_name, expected, user, record) => {
  expect(canReceiveTask({ ...PETR, ...user }, TASK, { ...RECORD, ...record })).toBe(expected);
});
