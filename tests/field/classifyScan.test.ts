import { classifyScan } from '../../src/screens/transfer/classifyScan';
import type { TransferItem } from '../../src/screens/transfer/transferItems';

function buildItem(id: string, problem: TransferItem['problem'] = null) {
  return { record: { id }, problem } as TransferItem;
}

const pump = buildItem('pump');
const order = buildItem('order', 'notAnAsset');

test('an asset is preferred to another record with the same code', () => {
  expect(classifyScan([order, pump], [])).toEqual({ status: 'added', item: pump });
});

test('a listed asset is a repeat', () => {
  expect(classifyScan([pump], ['pump']).status).toBe('repeated');
});

test('a code of two assets is ambiguous', () => {
  expect(classifyScan([pump, buildItem('drill')], [])).toEqual({ status: 'ambiguous' });
});

test('a code of only another kind of record is not an asset', () => {
  expect(classifyScan([order], []).status).toBe('notAnAsset');
});
