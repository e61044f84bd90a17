import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import { RecordPages } from '../../src/components/records/RecordPages';
import { formatRecordSummary } from '../../src/components/records/formatRecordSummary';
import { AccountProvider } from '../../src/context/AccountContext';
import { RuntimeProvider } from '../../src/context/RuntimeContext';
import { RootStack } from '../../src/navigation/RootStack';
import { openAccount } from '../../src/session/accounts';
import { getRuntime } from '../../src/session/runtime';
import { AGENDA_ID, cacheRecords } from '../data/cachedRecords';
import { renderUi } from '../support/renderUi';
import { TestDevice } from '../support/testDevice';

jest.mock('../../src/components/sync/useSyncRefreshControl');
// Every render of a row calls it with the row's record.
jest.mock('../../src/components/records/formatRecordSummary', () => ({
  formatRecordSummary: jest.fn(() => []),
}));

const navigation = createNavigationContainerRef();

async function renderList(titles: string[]) {
  const device = new TestDevice();
  device.setConnection('offline');
  const account = await openAccount(getRuntime(device.startProcess()), {
    serverUrl: 'https://erp.example.test',
    userId: 'jana',
    systemLogin: 'jana',
  });
  await cacheRecords(
    account.database,
    titles.map(title => ({ id: title, title })),
  );
  await renderUi(
    <RuntimeProvider services={account.services}>
      <AccountProvider account={account}>
        <NavigationContainer ref={navigation}>
          <RootStack.Navigator>
            <RootStack.Screen name="Tabs">
              {() => <RecordPages filter={{ agendaId: AGENDA_ID }} emptyState={<></>} />}
            </RootStack.Screen>
            <RootStack.Screen name="Profile">{() => null}</RootStack.Screen>
          </RootStack.Navigator>
        </NavigationContainer>
      </AccountProvider>
    </RuntimeProvider>,
  );
  await screen.findByText(titles[0]);
  return account;
}

test('a sync re-renders only the row that changed', async () => {
  const { database } = await renderList(['Pump', 'Boiler', 'Valve']);
  jest.clearAllMocks();

  await act(() => cacheRecords(database, [{ id: 'Pump', title: 'Pump 7' }]));
  await screen.findByText('Pump 7');

  const renderedIds = jest.mocked(formatRecordSummary).mock.calls.map(([, record]) => record.id);
  expect(new Set(renderedIds)).toEqual(new Set(['Pump']));
});

describe('during the first sync, a list behind another screen', () => {
  async function storeBehindScreen() {
    const { database } = await renderList(['Pump']);
    await act(() => navigation.navigate('Profile'));
    const query = jest.spyOn(database, 'query');
    await act(() => cacheRecords(database, [{ title: 'Boiler' }]));
    return query;
  }

  test('is not read again', async () => {
    const query = await storeBehindScreen();

    expect(query).not.toHaveBeenCalledWith(
      expect.stringContaining('listed_part'),
      expect.anything(),
    );
  });

  test('shows the new records on return', async () => {
    await storeBehindScreen();

    await act(() => navigation.goBack());

    expect(await screen.findByText('Boiler')).toBeOnTheScreen();
  });
});
