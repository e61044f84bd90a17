import { NavigationContainer } from '@react-navigation/native';
import { screen, userEvent } from '@testing-library/react-native';
import { Text } from '../../src/components/ui';
import { RootStack } from '../../src/navigation/RootStack';
import { renderStackScreen } from '../../src/navigation/RouteErrorBoundary';
import { renderUi } from '../support/renderUi';

jest.mock('../../src/context/RuntimeContext', () => ({
  useRuntime: () => ({ logger: { error: jest.fn() } }),
}));

const getProfileText = jest.fn();

function TabsScreen() {
  return <Text>Agendas</Text>;
}

function ProfileScreen() {
  return <Text>{getProfileText()}</Text>;
}

beforeEach(async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  getProfileText.mockImplementation(() => {
    throw new Error('getProfileText failed');
  });
  await renderUi(
    <NavigationContainer initialState={{ routes: [{ name: 'Tabs' }, { name: 'Profile' }] }}>
      <RootStack.Navigator screenLayout={renderStackScreen}>
        <RootStack.Screen name="Tabs" component={TabsScreen} />
        <RootStack.Screen name="Profile" component={ProfileScreen} />
      </RootStack.Navigator>
    </NavigationContainer>,
  );
});

test('Back leaves a screen that failed to render', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.queryByText('This could not be shown')).toBeNull();
  expect(screen.getByText('Agendas')).toBeOnTheScreen();
});

test('Retry renders the screen again', async () => {
  getProfileText.mockReturnValue('Jana Nováková');

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Jana Nováková')).toBeOnTheScreen();
});
