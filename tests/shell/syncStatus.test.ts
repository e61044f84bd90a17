import { explainStoppedChange } from '../../src/components/sync/explainStoppedChange';
import { getSyncBadge } from '../../src/components/sync/getSyncBadge';
import { createI18n } from '../../src/i18n/createI18n';
import { buildQueueItems } from '../../src/screens/syncStatus/buildQueueItems';
import { describeChange } from '../../src/screens/syncStatus/describeChange';
import { buildChange } from './buildChange';

const t = createI18n('en').getFixedT<['sync', 'common']>('en', ['sync', 'common']);

const SYNCED_STATUS = {
  isOnline: true,
  isSyncing: false,
  isPausedOnCellular: false,
  isServerUnreachable: false,
  lastSyncAt: 1,
  firstSync: null,
  waitingCount: 0,
  conflictCount: 0,
  failedCount: 0,
  unsyncedCount: 0,
};

test.each([
  [{}, 'Synced'],
  [{ lastSyncAt: null }, 'Syncing'],
  [{ isOnline: false, lastSyncAt: null }, 'Offline'],
  [{ waitingCount: 3, isOnline: false }, '3 to sync'],
  [{ conflictCount: 2, waitingCount: 3 }, '2 conflicts'],
  [{ failedCount: 1, conflictCount: 2 }, '1 failed'],
])('the badge for %j reads %s', (overrides, expectedLabel) => {
  expect(getSyncBadge({ ...SYNCED_STATUS, ...overrides }, t).label).toBe(expectedLabel);
});

test('stopped changes are listed before waiting ones', () => {
  const items = buildQueueItems(
    [buildChange({ id: 'waiting' }), buildChange({ id: 'failed', state: 'failed' })],
    [],
  );

  expect(items.map(({ key }) => key)).toEqual([
    'attentionHeader',
    'failed',
    'waitingHeader',
    'waiting',
  ]);
});

test('a change behind a failed edit of the same record is marked as blocked', () => {
  const items = buildQueueItems(
    [
      buildChange({ state: 'failed' }),
      buildChange({ id: 'sameRecord' }),
      buildChange({ id: 'otherRecord', entityId: 'boiler' }),
    ],
    [],
  );

  expect(items.filter(({ type }) => type === 'waiting')).toMatchObject([
    { key: 'sameRecord', isBlocked: true },
    { key: 'otherRecord', isBlocked: false },
  ]);
});

test('an error code of a newer server gets a general explanation', () => {
  const change = buildChange({ state: 'invalid', error: { status: 422, code: 'period_closed' } });

  expect(explainStoppedChange(change, t)).toBe(
    'The server did not accept this change. Your change is safe on this phone.',
  );
});

test('a transfer that keeps the location is described as a change of holder', () => {
  const payload = {
    fromLocation: 'Van 3',
    toLocation: 'Van 3',
    fromHolderId: null,
    toHolderId: 'emala',
    date: '2027-03-01',
    note: null,
    createdBy: 'mhorak',
  };

  const { summary } = describeChange({ ...buildChange({}), kind: 'transfer', payload }, t);

  expect(summary).toBe('Change of holder');
});
