import type { Agenda, Payment } from '../../src/api/generated';
import { buildFormDefinition, type FormSubject } from '../../src/screens/recordForm/formDefinition';
import type { DisplayedRecord } from '../../src/types/records';
import { buildBlankRecord } from '../../src/usecases/recordWrites';
import { getRecordFields } from '../../src/utils/recordFields';
import { buildAgenda, buildField } from './fixtures';

const ASSET_AGENDA = buildAgenda([buildField('location', 'text'), buildField('holderId', 'user')], {
  isAsset: true,
});

function buildDefinition(agenda: Agenda, subject: Partial<FormSubject> = {}) {
  return buildFormDefinition(
    { recordId: 'record-1', agenda, baseRecord: null, ...subject },
    getRecordFields(agenda, { title: 'Title', status: 'Status' }),
    'en',
  );
}

function getFieldKeys(agenda: Agenda, record?: Partial<DisplayedRecord>) {
  const baseRecord = record
    ? { ...buildBlankRecord(agenda, 'record-1', 'jana'), syncState: 'synced' as const, ...record }
    : null;
  return buildDefinition(agenda, { baseRecord }).fields.map(field => field.key);
}

test('read-only fields, tables and unknown types have no input', () => {
  const agenda = buildAgenda([
    buildField('total', 'number', { readOnly: true }),
    buildField('lines', 'table'),
    buildField('signature', 'drawing'),
  ]);

  expect(getFieldKeys(agenda)).toEqual(['title']);
});

test('the status has an input where it is editable', () => {
  expect(getFieldKeys(buildAgenda([], { canEditStatus: true }))).toEqual(['title', 'status']);
});

test("an asset's location and holder are editable only at creation", () => {
  expect(getFieldKeys(ASSET_AGENDA)).toEqual(['title', 'location', 'holderId']);
  expect(getFieldKeys(ASSET_AGENDA, {})).toEqual(['title']);
});

test('a started payment locks the amount and the currency', () => {
  const agenda = buildAgenda([buildField('amount', 'number'), buildField('currency', 'text')], {
    payable: true,
  });

  expect(getFieldKeys(agenda, { payments: [{ state: 'started' } as Payment] })).toEqual(['title']);
});

test('a scanned code fills the first writable barcode field', () => {
  const agenda = buildAgenda([
    buildField('batch', 'barcode', { readOnly: true }),
    buildField('serial', 'barcode'),
    buildField('lot', 'barcode'),
  ]);

  expect(buildDefinition(agenda, { barcode: 'ABC123' }).initialInputs).toEqual([
    null,
    'ABC123',
    null,
  ]);
});
