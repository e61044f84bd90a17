import './nativeModules';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { PdfView } from '../../../src/services/native/PdfView';

const handlers = { onPageChange: jest.fn(), onError: jest.fn() };

async function renderNativeView() {
  await render(<PdfView uri="file:///App%20Data/1.pdf" {...handlers} />);
  return screen.container.queryAll(element => 'trustAllCerts' in element.props)[0];
}

async function emitNativeMessage(message: string) {
  await fireEvent(await renderNativeView(), 'change', { nativeEvent: { message } });
}

test('the native view gets the decoded local path', async () => {
  expect((await renderNativeView()).props.path).toBe('/App Data/1.pdf');
});

test('the native view does not trust all certificates', async () => {
  expect((await renderNativeView()).props.trustAllCerts).toBe(false);
});

test.each([
  ['loadComplete|12|595|842', 1],
  ['pageChanged|3|12', 3],
])('the native message %s reports page %i', async (message, expectedPageNumber) => {
  await emitNativeMessage(message);

  expect(handlers.onPageChange).toHaveBeenCalledWith(expectedPageNumber, 12);
});

test('a password-protected file reports an error', async () => {
  await emitNativeMessage('error|Password required or incorrect password.');

  expect(handlers.onError).toHaveBeenCalled();
});
