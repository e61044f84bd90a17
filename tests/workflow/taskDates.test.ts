import type { WorkflowTask } from '../../src/api/generated';
import { getOverdueDuration, getTaskGroup, sortTaskHistory } from '../../src/utils/taskDates';

// Timestamps without an offset are local, so the cases hold in any time zone.
const NOW = new Date('2027-01-09T09:41');

function buildTask(fields: Partial<WorkflowTask>) {
  return { state: 'open', dueAt: null, actedAt: null, ...fields } as WorkflowTask;
}

test.each([
  ['2027-01-09T09:40', 'overdue'],
  ['2027-01-09T23:59', 'today'],
  ['2027-01-10T00:00', 'tomorrow'],
  ['2027-01-11T00:00', 'later'],
  [null, 'noDueDate'],
])('an open task due at %s is in the group %s', (dueAt, expectedGroup) => {
  expect(getTaskGroup(buildTask({ dueAt }), NOW)).toBe(expectedGroup);
});

test.each([
  ['2027-01-10T08:00', 'today'],
  ['2027-01-09T00:00', 'today'],
  ['2027-01-08T23:59', 'yesterday'],
  ['2027-01-07T23:59', 'earlier'],
])('a task closed at %s is in the group %s', (actedAt, expectedGroup) => {
  expect(getTaskGroup(buildTask({ state: 'approved', actedAt }), NOW)).toBe(expectedGroup);
});

test.each([
  ['2027-01-09T09:40:50', 1, 'minutes'],
  ['2027-01-08T23:00', 10, 'hours'],
  ['2027-01-07T12:00', 2, 'days'],
])('a task due at %s is late by %i %s', (dueAt, count, unit) => {
  expect(getOverdueDuration(new Date(dueAt), NOW)).toEqual({ count, unit });
});

test('the history lists open tasks, then closed ones from the latest', () => {
  const tasks = [
    buildTask({ id: 'older', state: 'approved', actedAt: '2027-01-04T10:00' }),
    buildTask({ id: 'open' }),
    buildTask({ id: 'newer', state: 'forwarded', actedAt: '2027-01-05T10:00' }),
  ];

  expect(sortTaskHistory(tasks).map(task => task.id)).toEqual(['open', 'newer', 'older']);
});
