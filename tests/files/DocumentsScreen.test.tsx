import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { RootStack } from '../../src/navigation/RootStack';
import { DocumentList } from '../../src/screens/documents/DocumentList';
import { DocumentsScreen } from '../../src/screens/documents/DocumentsScreen';
import { mockBackButton } from '../support/backButton';
import { renderUi } from '../support/renderUi';

jest.mock('../../src/components/sync/OfflineBanner', () => ({ OfflineBanner: jest.fn() }));
jest.mock('../../src/components/sync/SyncPill', () => ({ SyncPill: jest.fn() }));
jest.mock('../../src/screens/documents/DocumentList', () => ({ DocumentList: jest.fn() }));
jest.mock('../../src/hooks/useUsers', () => ({
  useCurrentUser: jest.fn(),
  useHasRight: (right: string) => right === 'documents:read',
}));
jest.mock('../../src/hooks/useDocuments', () => ({
  useFolderPath: (id: string | null) => ({ data: id ? [{ id, parentId: null, name: id }] : [] }),
}));

let pressBackButton: ReturnType<typeof mockBackButton>;

function getListProps() {
  return jest.mocked(DocumentList).mock.lastCall![0];
}

beforeEach(async () => {
  pressBackButton = mockBackButton();
  await renderUi(
    <NavigationContainer>
      <RootStack.Navigator>
        <RootStack.Screen name="Tabs" component={DocumentsScreen} />
      </RootStack.Navigator>
    </NavigationContainer>,
  );
});

describe("Android's back button", () => {
  test('opens the parent folder', async () => {
    await act(() => getListProps().onOpenFolder('contracts'));

    await pressBackButton();

    expect(getListProps().folderId).toBeNull();
  });

  test.each(['contracts', null])('clears a search and stays in folder %s', async folderId => {
    await act(() => getListProps().onOpenFolder(folderId as string));
    await fireEvent.changeText(screen.getByLabelText('Search documents'), 'manual');

    await pressBackButton();

    expect(getListProps()).toMatchObject({ folderId, search: '' });
  });

  test('reaches the navigator at the top level', async () => {
    expect(await pressBackButton()).toBe(false);
  });
});
