import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { FormPhotos } from '../../src/components/attachments/FormPhotos';
import { RootStack } from '../../src/navigation/RootStack';
import { FieldInput } from '../../src/screens/recordForm/FieldInput';
import { RecordForm } from '../../src/screens/recordForm/RecordForm';
import { renderUi } from '../support/renderUi';
import { buildAgenda, buildField } from './fixtures';

jest.mock('../../src/context/AccountContext', () => ({ useAccount: () => ({}) }));
jest.mock('../../src/hooks/useNetwork', () => ({ useIsOnline: () => true }));
jest.mock('../../src/hooks/useAgendas', () => ({ useAgenda: () => ({ data: null }) }));
jest.mock('../../src/hooks/useDraftFiles', () => ({ useDraftFiles: () => ({ data: [] }) }));
jest.mock('../../src/components/attachments/FormPhotos', () => ({ FormPhotos: jest.fn() }));
jest.mock('../../src/screens/recordForm/FieldInput', () => ({
  FieldInput: jest.fn(jest.requireActual('../../src/screens/recordForm/FieldInput').FieldInput),
}));

const SUBJECT = {
  recordId: 'record-1',
  agenda: buildAgenda([
    buildField('town', 'text'),
    buildField('note', 'text', { multiline: true }),
    buildField('hours', 'number'),
  ]),
  baseRecord: null,
};

/** Renders the form of a new record on a phone whose storage is full. */
async function renderForm({ hasSaveFailed = false } = {}) {
  const draft = {
    restoredDraft: null,
    hasSaveFailed,
    saveDraft: jest.fn(),
    flushDraft: jest.fn(),
    discardDraft: jest.fn(),
    submitDraft: () => Promise.reject(new Error('database or disk is full')),
  };
  await renderUi(
    <QueryClientProvider
      client={new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } })}
    >
      <NavigationContainer>
        <RootStack.Navigator>
          <RootStack.Screen name="RecordForm">
            {() => <RecordForm subject={SUBJECT} draft={draft} />}
          </RootStack.Screen>
        </RootStack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
}

test('a keystroke re-renders only its own field', async () => {
  await renderForm();
  await fireEvent.changeText(screen.getByLabelText('town'), 'B');
  jest.clearAllMocks();

  await fireEvent.changeText(screen.getByLabelText('town'), 'Br');

  expect(jest.mocked(FieldInput).mock.calls.map(([{ field }]) => field.key)).toEqual(['town']);
  expect(FormPhotos).not.toHaveBeenCalled();
});

test('the return key focuses the next text input', async () => {
  await renderForm();

  await fireEvent(screen.getByLabelText('Title'), 'submitEditing');

  expect(jest.mocked(TextInput.prototype).focus.mock.contexts).toMatchObject([
    { props: { 'aria-label': 'town' } },
  ]);
});

test.each([
  ['town', 'next'],
  ['note', undefined],
  ['hours', 'done'],
])('the return key hint of %s is %s', async (label, expectedHint) => {
  await renderForm();

  expect(screen.getByLabelText(label).props.enterKeyHint).toBe(expectedHint);
});

test('a failed save is reported and keeps the input', async () => {
  await renderForm();
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Pump 7');

  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/^This could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pump 7');
});

test('a draft that could not be stored is not called saved', async () => {
  await renderForm({ hasSaveFailed: true });

  await fireEvent.changeText(screen.getByLabelText('Title'), 'Pump 7');

  expect(screen.getByText(/^The draft could not be saved/)).toBeOnTheScreen();
  expect(screen.queryByText('Draft saved')).toBeNull();
});
