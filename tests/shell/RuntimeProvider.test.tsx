import { renderHook, waitFor } from '@testing-library/react-native';
import { RuntimeProvider } from '../../src/context/RuntimeContext';
import { useSession } from '../../src/hooks/useSession';
import { useSettings } from '../../src/hooks/useSettings';
import { TestDevice } from '../support/testDevice';

test('the app renders with its stored settings while the session is still being read', async () => {
  const services = new TestDevice().startProcess();
  jest
    .spyOn(services.keyValueStorage, 'getItem')
    .mockImplementation(key =>
      key === 'settings' ? Promise.resolve('{"appearance":"dark"}') : new Promise(jest.fn()),
    );

  const { result } = await renderHook(() => [useSession(), useSettings().settings], {
    wrapper: ({ children }) => <RuntimeProvider services={services}>{children}</RuntimeProvider>,
  });

  await waitFor(() =>
    expect(result.current).toMatchObject([{ status: 'starting' }, { appearance: 'dark' }]),
  );
});
