import { act, fireEvent, screen } from '@testing-library/react-native';
import { DecisionButtons } from '../../src/screens/taskDetail/DecisionButtons';
import type { AssignedTask } from '../../src/types/tasks';
import { renderUi } from '../support/renderUi';

// It reads the user directory, which needs an account.
jest.mock('../../src/screens/taskDetail/ForwardButton', () => ({ ForwardButton: () => null }));
jest.useFakeTimers();

async function pressApproveAfter(delayMs: number) {
  const submitDecision = jest.fn();
  const decision = {
    comment: '',
    commentError: undefined,
    changeComment: jest.fn(),
    submitDecision,
  };
  await renderUi(<DecisionButtons task={{} as AssignedTask} decision={decision} />);
  await act(() => jest.advanceTimersByTime(delayMs));
  await fireEvent.press(screen.getByRole('button', { name: 'Approve' }));
  return submitDecision;
}

test('the second tap of a double tap does not decide a task that has just opened', async () => {
  expect(await pressApproveAfter(300)).not.toHaveBeenCalled();
});

test('a later tap decides the task', async () => {
  expect(await pressApproveAfter(500)).toHaveBeenCalledWith('approved');
});
