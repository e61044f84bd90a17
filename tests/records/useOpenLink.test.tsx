import { screen, userEvent } from '@testing-library/react-native';

import { useOpenLink } from '../../src/components/records/useOpenLink';
import { Button } from '../../src/components/ui';
import { renderUi } from '../support/renderUi';

jest.mock('../../src/context/RuntimeContext', () => ({
  useServices: () => ({ links: { openUrl: () => Promise.reject(new Error('No activity found')) } }),
}));

function LinkButton({ url }: { url: string }) {
  const openLink = useOpenLink();
  return <Button label="Open" onPress={() => openLink(url)} />;
}

test.each([
  ['tel:+420000111222', 'No app on this phone can make calls.'],
  ['mailto:info@example.test', 'No mail app is set up on this phone.'],
  ['https://example.test', 'No app on this phone can open the link.'],
])('a rejected %s shows a message', async (url, expectedMessage) => {
  await renderUi(<LinkButton url={url} />);

  await userEvent.press(screen.getByRole('button', { name: 'Open' }));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
