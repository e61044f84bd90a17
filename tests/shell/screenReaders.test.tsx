import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Banner, SegmentedControl, TextField } from '../../src/components/ui';
import { renderUi } from '../support/renderUi';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

beforeEach(() => announce.mockClear());

test('VoiceOver announces a field error', async () => {
  await renderUi(<TextField label="Title" error="Title is required." />);

  expect(announce.mock.calls).toEqual([['Title is required.', { queue: true }]]);
});

test.each([
  ['red', 1],
  ['blue', 0],
] as const)('VoiceOver announces a %s banner %d times', async (tone, expectedCount) => {
  await renderUi(<Banner tone={tone} message="Not sent" />);

  expect(announce).toHaveBeenCalledTimes(expectedCount);
});

test('VoiceOver presents a tab as a button', async () => {
  await renderUi(
    <SegmentedControl
      segments={[{ value: 'open', label: 'Open' }]}
      value="open"
      onChange={jest.fn()}
    />,
  );

  expect(screen.getByRole('button', { name: 'Open' })).toBeSelected();
});
