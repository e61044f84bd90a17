import { getRelativeDate } from '../dates';
import {
  buildLineItem,
  type DemoRecord,
  formatYearlyKey,
  getUpdatedAt,
  LINE_ITEM_COLUMNS,
  pickCyclic,
} from '../demoRecord';

const ORDER_COUNT = 142;
const OPEN_ORDER_COUNT = 34;

const JOBS = [
  {
    title: 'Heat pump inspection',
    request: 'Yearly inspection under the service contract. The key is at reception.',
    workDone: 'Filters cleaned, pressures within range.',
    material: buildLineItem('Air filter F7', 2, 640),
  },
  {
    title: 'Cold room door seal',
    request: 'Ice builds up around the door and it no longer closes tightly.',
    workDone: 'Seal replaced, hinge adjusted.',
    material: buildLineItem('Door seal, per metre', 6, 310),
  },
  {
    title: 'Boiler pressure drop',
    request: 'The pressure falls below 1 bar overnight.',
    workDone: 'Leaking expansion vessel replaced.',
    material: buildLineItem('Expansion vessel 35 l', 1, 2190),
  },
  {
    title: 'Thermostat replacement',
    request: 'The display is blank and the heating runs all the time.',
    workDone: 'New thermostat fitted, weekly programme set.',
    material: buildLineItem('Room thermostat', 1, 1850),
  },
  {
    title: 'Compressor noise',
    request: 'Rattling at start-up, louder since last week.',
    workDone: 'Rubber mounts replaced, pipework secured.',
    material: buildLineItem('Rubber mount', 4, 145),
  },
  {
    title: 'Air conditioning service',
    request: 'Clean and disinfect all indoor units before the season.',
    workDone: 'Five units cleaned, drain pump tested.',
    material: buildLineItem('Coil cleaner 1 l', 2, 420),
  },
  {
    title: 'Refrigerant leak check',
    request: 'Statutory leak check. The logbook is in the plant room.',
    workDone: 'No leak found, logbook updated.',
    material: buildLineItem('Inspection label', 1, 35),
  },
  {
    title: 'Display fridge not cooling',
    request: 'The counter shows 11 °C. Goods were moved to the cold room.',
    workDone: 'Condenser fan replaced, 3 °C reached.',
    material: buildLineItem('Condenser fan 230 V', 1, 1320),
  },
  {
    title: 'Ventilation filter change',
    request: 'Quarterly filter change on the roof unit.',
    workDone: 'Filters and drive belt replaced.',
    material: buildLineItem('Pocket filter M5', 4, 480),
  },
  {
    title: 'Ice maker descaling',
    request: 'The cubes are cloudy and output has halved.',
    workDone: 'Descaled, water filter replaced.',
    material: buildLineItem('Water filter cartridge', 1, 990),
  },
  {
    title: 'Circulation pump failure',
    request: 'Radiators on the second floor stay cold.',
    workDone: 'Pump replaced, system bled.',
    material: buildLineItem('Circulation pump 25-60', 1, 4350),
  },
];

export const SERVICE_ORDER_AGENDA = {
  id: 'service-orders',
  name: 'Service orders',
  icon: 'construct-outline',
  keyPrefix: 'SO',
  canCreate: true,
  canUpdate: true,
  canDelete: true,
  canEditStatus: false,
  payable: false,
  isAsset: false,
  statuses: [
    { value: 'new', label: 'New', color: 'cyan' },
    { value: 'in_progress', label: 'In progress', color: 'blue' },
    { value: 'waiting', label: 'Waiting', color: 'amber' },
    { value: 'done', label: 'Done', color: 'green' },
    { value: 'cancelled', label: 'Cancelled', color: 'gray' },
  ],
  actions: [
    {
      id: 'start',
      label: 'Start work',
      icon: 'play-outline',
      fromStatuses: ['new', 'waiting'],
      toStatus: 'in_progress',
    },
    {
      id: 'hold',
      label: 'Put on hold',
      icon: 'pause-outline',
      fromStatuses: ['in_progress'],
      toStatus: 'waiting',
    },
    {
      id: 'complete',
      label: 'Complete',
      icon: 'checkmark-done-outline',
      fromStatuses: ['in_progress'],
      toStatus: 'done',
    },
  ],
  fieldDefs: [
    {
      key: 'customerId',
      label: 'Customer',
      type: 'reference',
      referenceAgendaId: 'customers',
      section: 'Order',
      required: true,
      showInSummary: true,
    },
    { key: 'visitDate', label: 'Visit date', type: 'date', section: 'Order', showInSummary: true },
    {
      key: 'priority',
      label: 'Priority',
      type: 'choice',
      section: 'Order',
      options: ['Low', 'Normal', 'Urgent'],
    },
    { key: 'technicianId', label: 'Technician', type: 'user', section: 'Order' },
    {
      key: 'request',
      label: 'Request',
      type: 'text',
      section: 'Order',
      multiline: true,
      maxLength: 2000,
    },
    { key: 'phone', label: 'Phone', type: 'phone', section: 'On site' },
    { key: 'serialNumber', label: 'Serial number', type: 'barcode', section: 'On site' },
    { key: 'site', label: 'Site', type: 'location', section: 'On site' },
    { key: 'workDone', label: 'Work done', type: 'text', section: 'Work', multiline: true },
    { key: 'hours', label: 'Hours', type: 'number', section: 'Work' },
    { key: 'isUnderWarranty', label: 'Under warranty', type: 'boolean', section: 'Work' },
    {
      key: 'materials',
      label: 'Materials',
      type: 'table',
      readOnly: true,
      columns: LINE_ITEM_COLUMNS,
    },
  ],
};

function getOrderStatus(index: number): string {
  if (index < OPEN_ORDER_COUNT) {
    return pickCyclic(['in_progress', 'waiting', 'new', 'done', 'new'], index);
  }
  return index % 19 === 0 ? 'cancelled' : 'done';
}

function buildServiceOrder(index: number, customer: DemoRecord): DemoRecord {
  const job = pickCyclic(JOBS, index);
  const status = getOrderStatus(index);
  const technicianId = pickCyclic(
    ['jnovakova', 'tkral', 'jnovakova', 'tkral', 'pdvorak', 'tkral'],
    index,
  );
  const isClosed = status === 'done' || status === 'cancelled';
  const result = { workDone: job.workDone, hours: 1 + (index % 7) / 2, materials: [job.material] };
  return {
    id: `order-${index + 1}`,
    agendaId: SERVICE_ORDER_AGENDA.id,
    key: formatYearlyKey('SO', ORDER_COUNT - index),
    title: job.title,
    status,
    ownerId: technicianId,
    updatedAt: getUpdatedAt(index),
    values: {
      customerId: customer.id,
      visitDate: getRelativeDate(isClosed ? -Math.ceil(index / 3) : index % 9),
      priority: pickCyclic(['Normal', 'Normal', 'Urgent', 'Low'], index),
      technicianId,
      request: job.request,
      phone: customer.values.phone,
      serialNumber: `SN${48_200_117 + index * 731}`,
      site: customer.values.position,
      isUnderWarranty: index % 6 === 4,
      ...(status === 'done' && result),
    },
  };
}

export function buildServiceOrders(customers: DemoRecord[]): DemoRecord[] {
  return Array.from({ length: ORDER_COUNT }, (_, index) =>
    buildServiceOrder(index, pickCyclic(customers, index)),
  );
}
