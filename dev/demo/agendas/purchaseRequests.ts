import { getRelativeDate } from '../dates';
import {
  buildLineItem,
  type DemoRecord,
  formatYearlyKey,
  getUpdatedAt,
  LINE_ITEM_COLUMNS,
  pickCyclic,
  sumLineItems,
} from '../demoRecord';

const REQUEST_COUNT = 57;
const SUBMITTED_REQUEST_COUNT = 24;

const PRODUCTS = [
  {
    name: 'Refrigerant R32',
    unit: 'pcs',
    quantity: 6,
    unitPrice: 4750,
    supplier: 'Chlazení Morava s.r.o.',
    reason: 'Stock lasts until the end of the month.',
  },
  {
    name: 'Copper pipe',
    unit: 'm',
    quantity: 200,
    unitPrice: 98,
    supplier: 'Měď a mosaz Vyškov a.s.',
    reason: 'For the installation at Hotel Černý Orel.',
  },
  {
    name: 'Pocket filter M5',
    unit: 'pcs',
    quantity: 40,
    unitPrice: 355,
    supplier: 'Filtry Třebíč s.r.o.',
    reason: 'Quarterly filter changes under service contracts.',
  },
  {
    name: 'Work jacket',
    unit: 'pcs',
    quantity: 8,
    unitPrice: 1690,
    supplier: 'Oděvy Prostějov s.r.o.',
    reason: 'Winter clothing for the field team.',
  },
  {
    name: 'Circulation pump 25-60',
    unit: 'pcs',
    quantity: 3,
    unitPrice: 3480,
    supplier: 'Čerpadla Hranice a.s.',
    reason: 'Each van should carry one.',
  },
  {
    name: 'Pipe insulation',
    unit: 'm',
    quantity: 120,
    unitPrice: 46,
    supplier: 'Izolace Břeclav s.r.o.',
    reason: 'Below the minimum stock level.',
  },
  {
    name: 'Room thermostat',
    unit: 'pcs',
    quantity: 10,
    unitPrice: 1240,
    supplier: 'Regulace Žďár s.r.o.',
    reason: 'The supplier raises its prices next month.',
  },
];

export const PURCHASE_REQUEST_AGENDA = {
  id: 'purchase-requests',
  name: 'Purchase requests',
  icon: 'cart-outline',
  keyPrefix: 'PR',
  canCreate: true,
  canUpdate: true,
  canDelete: true,
  canEditStatus: false,
  payable: false,
  isAsset: false,
  statuses: [
    { value: 'draft', label: 'Draft', color: 'gray' },
    { value: 'submitted', label: 'In approval', color: 'amber' },
    { value: 'approved', label: 'Approved', color: 'green' },
    { value: 'ordered', label: 'Ordered', color: 'violet' },
    { value: 'rejected', label: 'Rejected', color: 'red' },
  ],
  actions: [
    {
      id: 'submit',
      label: 'Submit',
      icon: 'send-outline',
      fromStatuses: ['draft'],
      toStatus: 'submitted',
    },
  ],
  fieldDefs: [
    {
      key: 'amount',
      label: 'Amount',
      type: 'number',
      section: 'Request',
      required: true,
      showInSummary: true,
    },
    {
      key: 'currency',
      label: 'Currency',
      type: 'choice',
      section: 'Request',
      required: true,
      options: ['CZK', 'EUR'],
    },
    {
      key: 'supplier',
      label: 'Supplier',
      type: 'text',
      section: 'Request',
      maxLength: 120,
      showInSummary: true,
    },
    { key: 'neededBy', label: 'Needed by', type: 'date', section: 'Request' },
    { key: 'reason', label: 'Reason', type: 'text', section: 'Request', multiline: true },
    { key: 'lines', label: 'Items', type: 'table', readOnly: true, columns: LINE_ITEM_COLUMNS },
  ],
};

function buildPurchaseRequest(index: number): DemoRecord {
  const product = pickCyclic(PRODUCTS, index);
  const quantity = product.quantity + Math.floor(index / PRODUCTS.length) * 2;
  const lines = [
    buildLineItem(product.name, quantity, product.unitPrice),
    buildLineItem('Delivery', 1, 240),
  ];
  return {
    id: `purchase-${index + 1}`,
    agendaId: PURCHASE_REQUEST_AGENDA.id,
    key: formatYearlyKey('PR', REQUEST_COUNT - index),
    title: `${product.name}, ${quantity} ${product.unit}`,
    status:
      index < SUBMITTED_REQUEST_COUNT
        ? 'submitted'
        : pickCyclic(['draft', 'ordered', 'approved', 'ordered', 'rejected', 'approved'], index),
    ownerId: pickCyclic(['tkral', 'mhorak', 'jnovakova'], index),
    updatedAt: getUpdatedAt(index),
    values: {
      amount: sumLineItems(lines),
      currency: 'CZK',
      supplier: product.supplier,
      neededBy: getRelativeDate(21 - index),
      reason: product.reason,
      lines,
    },
  };
}

export function buildPurchaseRequests(): DemoRecord[] {
  return Array.from({ length: REQUEST_COUNT }, (_, index) => buildPurchaseRequest(index));
}
