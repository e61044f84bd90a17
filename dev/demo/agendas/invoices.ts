import { getRelativeDate } from '../dates';
import {
  buildLineItem,
  type DemoRecord,
  formatYearlyKey,
  getUpdatedAt,
  LINE_ITEM_COLUMNS,
  type LineItem,
  pickCyclic,
  sumLineItems,
} from '../demoRecord';

const INVOICE_COUNT = 84;
const RECENT_INVOICE_COUNT = 28;
const PAYMENT_TERM_DAYS = 14;

const PRICES = {
  CZK: { labour: 890, travel: 14, material: 9640 },
  EUR: { labour: 36.5, travel: 0.5, material: 385 },
};

export const INVOICE_AGENDA = {
  id: 'invoices',
  name: 'Invoices',
  icon: 'receipt-outline',
  keyPrefix: 'FV',
  canCreate: true,
  canUpdate: true,
  canDelete: true,
  canEditStatus: false,
  payable: true,
  isAsset: false,
  statuses: [
    { value: 'issued', label: 'Issued', color: 'gray' },
    { value: 'overdue', label: 'Overdue', color: 'red' },
  ],
  actions: [
    {
      id: 'remind',
      label: 'Send reminder',
      icon: 'notifications-outline',
      fromStatuses: ['overdue'],
    },
  ],
  fieldDefs: [
    {
      key: 'amount',
      label: 'Amount',
      type: 'number',
      section: 'Invoice',
      required: true,
      showInSummary: true,
    },
    {
      key: 'currency',
      label: 'Currency',
      type: 'choice',
      section: 'Invoice',
      required: true,
      options: Object.keys(PRICES),
    },
    { key: 'dueDate', label: 'Due date', type: 'date', section: 'Invoice', showInSummary: true },
    {
      key: 'serviceOrderId',
      label: 'Service order',
      type: 'reference',
      referenceAgendaId: 'service-orders',
      section: 'Invoice',
    },
    {
      key: 'customerId',
      label: 'Customer',
      type: 'reference',
      referenceAgendaId: 'customers',
      section: 'Contact',
    },
    { key: 'phone', label: 'Phone', type: 'phone', section: 'Contact' },
    { key: 'email', label: 'E-mail', type: 'email', section: 'Contact' },
    { key: 'website', label: 'Website', type: 'url', section: 'Contact' },
    { key: 'position', label: 'Position', type: 'location', section: 'Contact' },
    {
      key: 'lines',
      label: 'Invoice lines',
      type: 'table',
      readOnly: true,
      columns: LINE_ITEM_COLUMNS,
    },
  ],
};

function buildInvoiceLines(index: number, currency: keyof typeof PRICES): LineItem[] {
  const prices = PRICES[currency];
  const lines = [
    buildLineItem('Labour, per hour', 2 + (index % 5), prices.labour),
    buildLineItem('Travel, per km', 18 + ((index * 14) % 70), prices.travel),
  ];
  return index % 3 === 0 ? [...lines, buildLineItem('Spare parts', 1, prices.material)] : lines;
}

function buildInvoice(index: number, customer: DemoRecord): DemoRecord {
  const currency = index % 11 === 5 ? 'EUR' : 'CZK';
  const lines = buildInvoiceLines(index, currency);
  const dueDayOffset = index % 7 === 3 ? -index : PAYMENT_TERM_DAYS - (index % PAYMENT_TERM_DAYS);
  const isOverdue = dueDayOffset < 0;
  const { phone, email, website, position } = customer.values;
  return {
    id: `invoice-${index + 1}`,
    agendaId: INVOICE_AGENDA.id,
    key: formatYearlyKey('FV', INVOICE_COUNT - index),
    title: customer.title,
    status: isOverdue ? 'overdue' : 'issued',
    paid: !isOverdue && (index % 3 === 2 || index >= RECENT_INVOICE_COUNT),
    ownerId: pickCyclic(['jnovakova', 'emala', 'lcerna'], index),
    updatedAt: getUpdatedAt(index),
    values: {
      amount: sumLineItems(lines),
      currency,
      dueDate: getRelativeDate(dueDayOffset),
      serviceOrderId: `order-${index + 1}`,
      customerId: customer.id,
      phone,
      email,
      website,
      position,
      lines,
    },
  };
}

export function buildInvoices(customers: DemoRecord[]): DemoRecord[] {
  return Array.from({ length: INVOICE_COUNT }, (_, index) =>
    buildInvoice(index, pickCyclic(customers, index)),
  );
}
