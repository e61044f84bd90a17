import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { RecoveryButton } from '../../src/screens/syncStatus/RecoveryButton';
import type { ChangeState } from '../../src/types/changes';
import { renderUi } from '../support/renderUi';
import { buildChange } from './buildChange';

jest.mock('../../src/context/AccountContext', () => ({ useAccount: () => ({}) }));

function renderStoppedChange(state: ChangeState, code: string) {
  const change = buildChange({ state, error: { status: null, code } });
  return renderUi(
    <QueryClientProvider client={new QueryClient()}>
      <NavigationContainer>
        <RecoveryButton change={change} />
      </NavigationContainer>
    </QueryClientProvider>,
  );
}

test('an edit that refers to a discarded record can be fixed', async () => {
  await renderStoppedChange('invalid', 'dependency_removed');

  expect(screen.getByRole('button', { name: 'Fix' })).toBeOnTheScreen();
});

test('an edit of a discarded record has no recovery', async () => {
  await renderStoppedChange('undone', 'dependency_removed');

  expect(screen.queryByRole('button')).toBeNull();
});

test('a change whose file is missing has no recovery', async () => {
  await renderStoppedChange('invalid', 'file_missing');

  expect(screen.queryByRole('button')).toBeNull();
});
