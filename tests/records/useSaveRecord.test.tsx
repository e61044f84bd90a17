import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AccountProvider } from '../../src/context/AccountContext';
import { RuntimeProvider } from '../../src/context/RuntimeContext';
import { useDraft } from '../../src/hooks/useDraft';
import type { RecordDraft } from '../../src/hooks/useRecordDrafts';
import { useRecord } from '../../src/hooks/useRecords';
import { getAgenda } from '../../src/repositories/agendas';
import { getRecord } from '../../src/repositories/records';
import { useSaveRecord } from '../../src/screens/recordForm/useSaveRecord';
import { openAccount } from '../../src/session/accounts';
import { getRuntime } from '../../src/session/runtime';
import type { Account } from '../../src/sync/account';
import { AGENDA_ID, cacheRecords } from '../data/cachedRecords';
import { UiProviders } from '../support/renderUi';
import { TestDevice } from '../support/testDevice';

const RECORD_ID = 'pump';

let account: Account;

beforeEach(async () => {
  const device = new TestDevice();
  device.setConnection('offline');
  account = await openAccount(getRuntime(device.startProcess()), {
    serverUrl: 'https://erp.example.test',
    userId: 'jana',
    systemLogin: 'jana',
  });
  await cacheRecords(account.database, [{ id: RECORD_ID, title: 'Old title' }]);
});

function Providers({ children }: { children: ReactNode }) {
  return (
    <RuntimeProvider services={account.services}>
      <AccountProvider account={account}>
        <UiProviders>{children}</UiProviders>
      </AccountProvider>
    </RuntimeProvider>
  );
}

/** Makes each read answer in a later task, as the phone's driver does. */
function delayReads() {
  const runQuery = account.database.query.bind(account.database);
  jest.spyOn(account.database, 'query').mockImplementation(async (sql, parameters) => {
    await new Promise(resolve => setTimeout(resolve));
    return runQuery(sql, parameters);
  });
}

test('a save succeeds only once the screen behind the form has the new values', async () => {
  const subject = {
    recordId: RECORD_ID,
    agenda: (await getAgenda(account.database, AGENDA_ID))!,
    baseRecord: await getRecord(account.database, RECORD_ID),
  };
  const titlesAfterSuccess = new Set();
  const { result } = await renderHook(
    () => {
      const title = useRecord(RECORD_ID).data?.title;
      const { mutate, isSuccess } = useSaveRecord(subject, useDraft<RecordDraft>('form'));
      if (isSuccess) {
        titlesAfterSuccess.add(title);
      }
      return { title, mutate, isSuccess };
    },
    { wrapper: Providers },
  );
  await waitFor(() => expect(result.current?.title).toBe('Old title'));
  delayReads();

  await act(() => result.current.mutate({ title: 'New title' }));

  await waitFor(() => expect(result.current.isSuccess).toBe(true));
  expect([...titlesAfterSuccess]).toEqual(['New title']);
});
