/**
 * Walks the screens with React Native's own components, once for iOS and once for Android. The
 * browser tests cannot see an error that only those components raise, such as text outside `Text`.
 */
import { rm } from 'node:fs/promises';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { formatYearlyKey } from '../../dev/demo/demoRecord';
import { seedDemoData } from '../../dev/demo/seed';
import type { Services } from '../../src/services';
import { setUpTestCompany } from '../support/testCompany';
import { TestDevice } from '../support/testDevice';
import { TestMedia } from '../support/testMedia';
import { expectText, fillField, pressButton, pressText, renderSignedInApp } from './renderApp';

// The build that React Native resolves has no Node HTTP adapter.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

const company = setUpTestCompany();
const consoleError = jest.spyOn(console, 'error');
let device: TestDevice;
let media: TestMedia;
let services: Services;

beforeAll(() => seedDemoData(company.server.integration));

beforeAll(() => {
  for (const missingInHermes of ['ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter']) {
    Reflect.deleteProperty(Intl, missingInHermes);
  }
  // Sync and database reads update the screens at any time, outside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  AppState.currentState = 'active';
  // Each sheet warns that the test renderer's scroll view has no native handle.
  jest.spyOn(console, 'warn').mockImplementation();
});

beforeEach(async () => {
  consoleError.mockClear();
  device = new TestDevice();
  media = new TestMedia(() => device.transport);
  services = await renderSignedInApp(company.server.url, device, media);
});

afterEach(async () => {
  device.killProcess();
  await rm(media.rootDirectory, { recursive: true, maxRetries: 3 });
  // React also reports here an error that an error boundary caught.
  expect(consoleError).not.toHaveBeenCalled();
});

async function openRecord(key: string) {
  await fillField('Search all records', key);
  await pressButton(new RegExp(key));
}

test('the record list renders with its filters', async () => {
  await pressText('Service orders');
  await expectText('142 records');

  await pressText('Owner');
  await pressText('You');
  await pressText('Date');
  await pressButton('Last 7 days');

  await expectText('Owner: Me');
});

test('the map renders its markers', async () => {
  await pressText('Customers');
  await pressButton('Show on map');

  const measuredViews = screen.container.queryAll(view => 'onLayout' in view.props);
  await fireEvent(measuredViews.at(-1)!, 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } },
  });

  expect(await screen.findAllByRole('button', { name: /records here$/ })).not.toHaveLength(0);
});

test('the record detail renders each tab', async () => {
  await openRecord(formatYearlyKey('SO', 142));
  await expectText(/^Yearly inspection/);

  await pressText(/^Attachments/);
  await expectText('Rating plate');
  await pressText('History');
  await expectText('Last change');
});

test('the record form renders its pickers and saves', async () => {
  await openRecord('A-0043');
  await pressButton('Edit');

  await fillField('Title', 'Leak detector LD-5');
  await pressButton('Save');

  await expectText('Leak detector LD-5');
});

test('the conflict resolver renders both versions', async () => {
  await openRecord('A-0044');
  await act(() => device.setConnection('offline'));
  await pressButton('Edit');
  await fillField('Title', 'My title');
  await pressButton('Save');
  await company.updateRecord('asset-3', { title: 'Their title' });

  await act(() => device.setConnection('wifi'));

  await expectText('Their title');
});

test('a new photo renders in the review and in the viewer', async () => {
  await openRecord('A-0045');
  await pressText('Attachments');
  await pressText('Add photo');
  await pressButton('Take photo');
  await fillField('Caption', 'Cracked lens');
  await pressButton('Save photo');

  await pressText('Cracked lens');

  expect(await screen.findByLabelText('Cracked lens')).toBeOnTheScreen();
});

test('the payment screen renders the amount', async () => {
  await openRecord(formatYearlyKey('FV', 84));

  await pressButton('Take payment');

  await expectText('Amount to pay');
});

test('a task renders with its forward sheets', async () => {
  await pressText('Tasks');
  await pressText('Approve purchase');

  await pressButton('Forward');
  await pressText('Eva Malá');

  await expectText('Takes over this task');
});

test('a document renders with its versions', async () => {
  await pressText('Documents');
  await pressText('Contracts');

  await pressText('Rámcová smlouva.pdf');

  await expectText('Signed by both parties');
});

test('the scanner renders the result for a typed code', async () => {
  await pressText('Scan');
  await pressButton('Type a code');

  await fillField('Barcode or record number', 'UNKNOWN-1');
  await pressButton('Find record');

  await expectText('No record has this code');
});

test('the transfer form renders with its scanner sheet', async () => {
  await openRecord('A-0042');
  await pressButton('Transfer');

  await pressButton('Scan');

  await expectText('Ready for the first label');
});

test('the refresh control is refreshing by the time the pull returns', async () => {
  const [list] = screen.container.queryAll(view => Boolean(view.props.refreshControl));
  device.transport.interceptNext('GET /changes', () => new Promise(jest.fn()));

  await act(() => list.props.refreshControl.props.onRefresh());

  expect(list.props.refreshControl.props.refreshing).toBe(true);
});

test('the Appearance setting also themes the system dialogs', async () => {
  await pressText('More');
  await pressText('Appearance');

  await pressText('Dark');

  expect(services.setSystemColorScheme).toHaveBeenLastCalledWith('dark');
});

test.each([
  ['Jana Nováková', 'Your rights'],
  ['Sync status', 'Sync now'],
  ['Storage', /^Nothing to free/],
  ['Diagnostics', 'Records on this phone'],
])('the screen behind the row "%s" of More renders', async (rowTitle, expectedText) => {
  await pressText('More');

  await pressText(rowTitle);

  await expectText(expectedText);
});
