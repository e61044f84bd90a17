import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';

import { useOpenRecord } from '../../src/components/records/useOpenRecord';
import { Button, Text } from '../../src/components/ui';
import { RootStack } from '../../src/navigation/RootStack';
import { renderUi } from '../support/renderUi';

function ListScreen() {
  const openRecord = useOpenRecord();
  return <Button label="Pump 7" onPress={() => openRecord('pump')} />;
}

test('a double tap opens a record once', async () => {
  await renderUi(
    <NavigationContainer>
      <RootStack.Navigator>
        <RootStack.Screen name="Tabs" component={ListScreen} />
        <RootStack.Screen name="RecordDetail">{() => <Text>Detail</Text>}</RootStack.Screen>
      </RootStack.Navigator>
    </NavigationContainer>,
  );
  const row = screen.getByRole('button', { name: 'Pump 7' });

  await fireEvent.press(row);
  await fireEvent.press(row);

  expect(screen.getAllByText('Detail', { includeHiddenElements: true })).toHaveLength(1);
});
