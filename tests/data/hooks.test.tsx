import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { AccountProvider } from '../../src/context/AccountContext';
import { RuntimeProvider } from '../../src/context/RuntimeContext';
import { useDatabaseQuery } from '../../src/hooks/useDatabaseQuery';
import { useDraft } from '../../src/hooks/useDraft';
import { useRecordList } from '../../src/hooks/useRecords';
import { useSettings } from '../../src/hooks/useSettings';
import { deleteDraft, getDraft, saveDraft } from '../../src/repositories/drafts';
import { openAccount } from '../../src/session/accounts';
import { getRuntime } from '../../src/session/runtime';
import type { Account } from '../../src/sync/account';
import { TestDevice } from '../support/testDevice';
import { AGENDA_ID, cacheRecords } from './cachedRecords';

let device: TestDevice;
let account: Account;

beforeEach(async () => {
  AppState.currentState = 'active';
  device = new TestDevice();
  device.setConnection('offline');
  account = await openAccount(getRuntime(device.startProcess()), {
    serverUrl: 'https://erp.example.test',
    userId: 'jana',
    systemLogin: 'jana',
  });
});

function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  return act(() => subscriptions.forEach(([, listener]) => listener(state)));
}

function Providers({ children }: { children: ReactNode }) {
  return (
    <RuntimeProvider services={account.services}>
      <AccountProvider account={account}>{children}</AccountProvider>
    </RuntimeProvider>
  );
}

test('useDatabaseQuery reads again when a commit overtakes its first read', async () => {
  const read = jest.fn(async () => (await getDraft(account.database, 'form'))?.content);
  read.mockImplementationOnce(async () => {
    await account.database.transaction(transaction => saveDraft(transaction, 'form', 'Current'));
    return 'Outdated';
  });

  const { result } = await renderHook(
    () => useDatabaseQuery({ queryKey: ['test'], tables: ['drafts'], read }).data,
    { wrapper: Providers },
  );

  await waitFor(() => expect(result.current).toBe('Current'));
});

describe('AccountProvider', () => {
  async function renderAccount() {
    const requestCycle = jest.spyOn(account.sync, 'requestCycle').mockResolvedValue();
    const { result } = await renderHook(useSettings, { wrapper: Providers });
    await waitFor(() => expect(result.current).toBeTruthy());
    return { requestCycle, updateSettings: result.current.updateSettings };
  }

  test('syncs on reconnect', async () => {
    const { requestCycle } = await renderAccount();

    await act(() => device.setConnection('wifi'));

    expect(requestCycle).toHaveBeenCalledTimes(1);
  });

  test('syncs on launch and on each return to the foreground', async () => {
    device.setConnection('wifi');
    const { requestCycle } = await renderAccount();

    await setAppState('background');
    await setAppState('active');

    expect(requestCycle).toHaveBeenCalledTimes(2);
  });

  test('syncs on mobile data only once "Wi-Fi only" is off', async () => {
    const { requestCycle, updateSettings } = await renderAccount();
    await act(() => updateSettings({ isWifiOnly: true }));

    await act(() => device.setConnection('cellular'));
    expect(requestCycle).not.toHaveBeenCalled();

    await act(() => updateSettings({ isWifiOnly: false }));
    expect(requestCycle).toHaveBeenCalledTimes(1);
  });
});

describe('useRecordList', () => {
  async function renderList() {
    await cacheRecords(account.database, [{ title: 'Pump' }, { title: 'Boiler' }]);
    const view = await renderHook(
      (search: string) => useRecordList({ agendaId: AGENDA_ID, search }).data,
      { wrapper: Providers, initialProps: '' },
    );
    await waitFor(() => expect(view.result.current).toHaveLength(2));
    return view;
  }

  test('shows a commit, and keeps the identity of the rows that only moved', async () => {
    const { result } = await renderList();
    const [boiler] = result.current!;

    await act(() =>
      cacheRecords(account.database, [{ id: 'new', updatedAt: new Date().toISOString() }]),
    );

    await waitFor(() => expect(result.current).toHaveLength(3));
    expect(result.current![1]).toBe(boiler);
  });

  test('follows successive searches', async () => {
    const { result, rerender } = await renderList();

    for (const title of ['Pump', 'Boiler']) {
      await rerender(title);
      await waitFor(() => expect(result.current).toMatchObject([{ title }]));
    }
  });

  test('does not keep an empty result while the next search runs', async () => {
    const { result, rerender } = await renderList();
    await rerender('Ladder');
    await waitFor(() => expect(result.current).toEqual([]));
    jest.spyOn(account.database, 'query').mockReturnValue(new Promise(() => {}));

    await rerender('Pump');

    expect(result.current).toBeUndefined();
  });
});

describe('useDraft', () => {
  async function renderDraft() {
    const view = await renderHook(() => useDraft<string>('form'), { wrapper: Providers });
    await waitFor(() => expect(view.result.current?.restoredDraft).toBeDefined());
    return view;
  }

  test('restores the stored draft', async () => {
    await account.database.transaction(transaction => saveDraft(transaction, 'form', 'Pump'));

    const { result } = await renderDraft();

    expect(result.current.restoredDraft?.content).toBe('Pump');
  });

  test('stores the input after a pause', async () => {
    const { result } = await renderDraft();

    result.current.saveDraft('Pump');

    await waitFor(async () =>
      expect(await getDraft(account.database, 'form')).toMatchObject({ content: 'Pump' }),
    );
  });

  test('stores the input when the user leaves before the pause', async () => {
    const { result, unmount } = await renderDraft();

    result.current.saveDraft('Pump');
    await unmount();

    expect(await getDraft(account.database, 'form')).toMatchObject({ content: 'Pump' });
  });

  test('stores the input when the app leaves the foreground', async () => {
    const { result } = await renderDraft();

    result.current.saveDraft('Pump');
    await setAppState('background');

    expect(await getDraft(account.database, 'form')).toMatchObject({ content: 'Pump' });
  });

  test('does not bring back a draft that was submitted', async () => {
    const { result, unmount } = await renderDraft();
    result.current.saveDraft('Pump');

    await result.current.submitDraft(() =>
      account.database.transaction(transaction => deleteDraft(transaction, 'form')),
    );
    await unmount();

    expect(await getDraft(account.database, 'form')).toBeNull();
  });

  test('keeps the input when submitting fails', async () => {
    const { result } = await renderDraft();
    result.current.saveDraft('Pump');

    await act(() =>
      result.current.submitDraft(() => Promise.reject(new Error('Invalid'))).catch(() => undefined),
    );

    expect(await getDraft(account.database, 'form')).toMatchObject({ content: 'Pump' });
  });

  test('reports a failed write', async () => {
    const { result } = await renderDraft();
    device.sqlite.failNextStatement(/INTO drafts/);

    result.current.saveDraft('Pump');
    await act(result.current.flushDraft);

    expect(result.current.hasSaveFailed).toBe(true);
  });
});
