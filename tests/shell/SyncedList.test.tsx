import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SyncedList } from '../../src/components/sync/SyncedList';

jest.mock('../../src/components/sync/useSyncRefreshControl');

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 100, height: 100 } } };

function buildList(titles: string[]) {
  return <SyncedList data={titles} renderItem={({ item }) => <Text>{item}</Text>} />;
}

// Fails without the FlashList patch in patches/.
test('the late layout event of a removed row is ignored', async () => {
  await render(buildList(['Pump', 'Boiler']));
  const { onLayout } = screen.getByText('Boiler').parent!.props;

  await screen.rerender(buildList(['Pump']));

  expect(onLayout).toBeInstanceOf(Function);
  expect(() => onLayout(LAYOUT_EVENT)).not.toThrow();
});
