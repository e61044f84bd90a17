import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { RecoveryButton } from '../../src/screens/syncStatus/RecoveryButton';
import type { ChangeState } from '../../src/types/changes';
import { renderUi } from '../support/renderUi';
import { buildChange } from './buildChange';

jest.mock('../../src/context/AccountContext', () => ({ useAccount: () => ({}) }));

function renderForRemovedDependency(state: ChangeState) {
  const change = buildChange({ state, error: { status: null, code: 'dependency_removed' } });
  return renderUi(
    <QueryClientProvider client={new QueryClient()}>
      <NavigationContainer>
        <RecoveryButton change={change} />
      </NavigationContainer>
    </QueryClientProvider>,
  );
}

test('an edit that refers to a discarded record can be fixed', async () => {
  await renderForRemovedDependency('invalid');

  expect(screen.getByRole('button', { name: 'Fix' })).toBeOnTheScreen();
});

test('an edit of a discarded record has no recovery', async () => {
  await renderForRemovedDependency('undone');

  expect(screen.queryByRole('button')).toBeNull();
});
