import { getYear, subHours } from 'date-fns';

export interface DemoRecord {
  id: string;
  agendaId: string;
  key: string;
  title: string;
  status: string;
  ownerId: string;
  paid?: boolean;
  updatedAt: string;
  values: Record<string, unknown>;
}

export interface LineItem {
  item: string;
  quantity: number;
  unitPrice: number;
  amount: number;
}

export const LINE_ITEM_COLUMNS = [
  { key: 'item', label: 'Item', type: 'text' },
  { key: 'quantity', label: 'Quantity', type: 'number' },
  { key: 'unitPrice', label: 'Unit price', type: 'number' },
  { key: 'amount', label: 'Total', type: 'number' },
];

export function buildLineItem(item: string, quantity: number, unitPrice: number): LineItem {
  return { item, quantity, unitPrice, amount: quantity * unitPrice };
}

export function sumLineItems(lineItems: LineItem[]): number {
  return lineItems.reduce((sum, { amount }) => sum + amount, 0);
}

/** Returns the element at `index`, wrapping around, so that the data is varied and repeatable. */
export function pickCyclic<Element>(elements: readonly Element[], index: number): Element {
  return elements[index % elements.length];
}

export function formatSerial(serial: number, digitCount: number = 4): string {
  return String(serial).padStart(digitCount, '0');
}

export function formatYearlyKey(prefix: string, serial: number): string {
  return `${prefix}-${getYear(new Date())}-${formatSerial(serial)}`;
}

/** The record at index 0 is the most recently changed one. */
export function getUpdatedAt(index: number): string {
  return subHours(new Date(), 2 + index * 7).toISOString();
}
