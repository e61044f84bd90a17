import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import type { Payment } from '../../src/api/generated';
import { FormPhotos } from '../../src/components/attachments/FormPhotos';
import { useDraftFiles } from '../../src/hooks/useDraftFiles';
import { RootStack } from '../../src/navigation/RootStack';
import { FieldInput } from '../../src/screens/recordForm/FieldInput';
import type { FormSubject } from '../../src/screens/recordForm/formDefinition';
import { RecordForm } from '../../src/screens/recordForm/RecordForm';
import type { PendingChange } from '../../src/types/changes';
import { buildBlankRecord } from '../../src/usecases/recordWrites';
import { renderUi } from '../support/renderUi';
import { buildAgenda, buildField } from './fixtures';

jest.mock('../../src/context/AccountContext', () => ({ useAccount: () => ({}) }));
jest.mock('../../src/hooks/useNetwork', () => ({ useIsOnline: () => true }));
jest.mock('../../src/hooks/useAgendas', () => ({ useAgenda: () => ({ data: null }) }));
jest.mock('../../src/hooks/useDraftFiles', () => ({ useDraftFiles: jest.fn() }));
jest.mock('../../src/components/attachments/FormPhotos', () => ({ FormPhotos: jest.fn() }));
jest.mock('../../src/screens/recordForm/FieldInput', () => ({
  FieldInput: jest.fn(jest.requireActual('../../src/screens/recordForm/FieldInput').FieldInput),
}));

const SUBJECT: FormSubject = {
  recordId: 'record-1',
  agenda: buildAgenda([
    buildField('town', 'text'),
    buildField('note', 'text', { multiline: true }),
    buildField('hours', 'number'),
  ]),
  baseRecord: null,
};

/** Renders the form of a new record on a phone whose storage is full. */
async function renderForm({
  subject = SUBJECT,
  hasSaveFailed = false,
  arePhotosLoaded = true,
} = {}) {
  jest
    .mocked(useDraftFiles)
    .mockReturnValue({ data: arePhotosLoaded ? [] : undefined } as ReturnType<
      typeof useDraftFiles
    >);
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
      <NavigationContainer initialState={{ routes: [{ name: 'Tabs' }, { name: 'RecordForm' }] }}>
        <RootStack.Navigator>
          <RootStack.Screen name="Tabs">{() => null}</RootStack.Screen>
          <RootStack.Screen name="RecordForm">
            {() => <RecordForm subject={subject} draft={draft} />}
          </RootStack.Screen>
        </RootStack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
  return draft;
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

test.each([
  ['started', /^This record is paid or being paid/],
  ['declined', /^The server did not accept this change/],
])('a refused amount is explained while its payment is %s', async (state, expectedNotice) => {
  const agenda = buildAgenda([buildField('amount', 'number')], { payable: true });
  const baseRecord = {
    ...buildBlankRecord(agenda, SUBJECT.recordId, 'jana'),
    syncState: 'failed' as const,
    payments: [{ state } as Payment],
  };
  const refusedEdit = {
    kind: 'updateRecord',
    error: { code: 'payment_in_progress' },
  } as PendingChange;

  await renderForm({ subject: { ...SUBJECT, agenda, baseRecord, refusedEdit } });

  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
});

describe("while the draft's photos are still being read", () => {
  test('typed input is saved as a draft', async () => {
    const draft = await renderForm({ arePhotosLoaded: false });

    await fireEvent.changeText(screen.getByLabelText('Title'), 'Pump 7');

    expect(draft.saveDraft).toHaveBeenLastCalledWith(
      expect.objectContaining({ changedInputs: { title: 'Pump 7' } }),
    );
  });

  test('closing a changed form asks first', async () => {
    // The sheet warns that the test renderer's scroll view has no native handle.
    jest.spyOn(console, 'warn').mockImplementation();
    await renderForm({ arePhotosLoaded: false });
    await fireEvent.changeText(screen.getByLabelText('Title'), 'Pump 7');

    await fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.getByRole('button', { name: 'Keep as draft' })).toBeOnTheScreen();
  });

  test('an untouched form saves no draft', async () => {
    const draft = await renderForm({ arePhotosLoaded: false });

    expect(draft.saveDraft).not.toHaveBeenCalled();
  });

  test('reverting the input does not discard the draft, which may have photos', async () => {
    const draft = await renderForm({ arePhotosLoaded: false });
    await fireEvent.changeText(screen.getByLabelText('Title'), 'Pump 7');

    await fireEvent.changeText(screen.getByLabelText('Title'), '');

    expect(draft.discardDraft).not.toHaveBeenCalled();
  });
});
