import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { AccountProvider } from '../../src/context/AccountContext';
import { RuntimeProvider } from '../../src/context/RuntimeContext';
import { RootStack } from '../../src/navigation/RootStack';
import { saveCurrentUser } from '../../src/repositories/users';
import { ScanScreen } from '../../src/screens/scan/ScanScreen';
import type { BarcodeCameraProps } from '../../src/services/fieldServices';
import { openAccount } from '../../src/session/accounts';
import { getRuntime } from '../../src/session/runtime';
import { cacheRecords } from '../data/cachedRecords';
import { renderUi } from '../support/renderUi';
import { TestDevice } from '../support/testDevice';

const PUMP_CODE = '8590000000017';
const FRAME_INTERVAL_MS = 100;

const BarcodeCamera = jest.fn((_props: BarcodeCameraProps) => <Text>Camera</Text>);
const playPattern = jest.fn();

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  const device = new TestDevice();
  device.setConnection('offline');
  const services = device.startProcess({ BarcodeCamera, vibration: { playPattern } });
  const account = await openAccount(getRuntime(services), {
    serverUrl: 'https://erp.example.test',
    userId: 'jana',
    systemLogin: 'jana',
  });
  await account.database.transaction(transaction =>
    saveCurrentUser(transaction, {
      id: 'jana',
      systemLogin: 'jana',
      displayName: 'Jana',
      email: '',
      active: true,
      terminalId: null,
      rights: [],
      agendaIds: [],
    }),
  );
  await cacheRecords(account.database, [{ key: PUMP_CODE, title: 'Pump' }]);
  await renderUi(
    <RuntimeProvider services={services}>
      <AccountProvider account={account}>
        <NavigationContainer>
          <RootStack.Navigator>
            <RootStack.Screen name="Tabs" component={ScanScreen} />
            <RootStack.Screen name="RecordDetail">{() => <Text>Detail</Text>}</RootStack.Screen>
          </RootStack.Navigator>
        </NavigationContainer>
      </AccountProvider>
    </RuntimeProvider>,
  );
  await screen.findByText('Camera');
});

afterEach(() => jest.useRealTimers());

/** Reports one frame that shows all of `rawCodes`, and advances to the time of the next frame. */
async function reportFrame(...rawCodes: string[]) {
  const [{ onScan }] = BarcodeCamera.mock.lastCall!;
  await act(async () => {
    rawCodes.forEach(rawCode => onScan({ rawCode }));
    await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);
  });
}

async function pressRescan() {
  await fireEvent.press(await screen.findByRole('button', { name: 'Rescan' }));
}

test('a label in several frames vibrates once', async () => {
  await reportFrame(PUMP_CODE);
  await reportFrame(PUMP_CODE);
  await reportFrame(PUMP_CODE);

  expect(playPattern.mock.calls).toEqual([['success']]);
});

test('Rescan reads a label that came into view while the result was open', async () => {
  await reportFrame('UNKNOWN');
  await reportFrame(PUMP_CODE);

  await pressRescan();
  await reportFrame(PUMP_CODE);

  expect(await screen.findByText('Detail')).toBeOnTheScreen();
});

test('Rescan reads the second label of a frame', async () => {
  await reportFrame('UNKNOWN', PUMP_CODE);

  await pressRescan();
  await reportFrame('UNKNOWN', PUMP_CODE);

  expect(await screen.findByText('Detail')).toBeOnTheScreen();
});

test('Rescan ignores the previous label while it stays in view', async () => {
  for (let frameIndex = 0; frameIndex < 20; frameIndex++) {
    await reportFrame('UNKNOWN');
  }

  await pressRescan();
  await reportFrame('UNKNOWN');

  expect(playPattern.mock.calls).toEqual([['warning']]);
});
