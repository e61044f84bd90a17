import { getRelativeDate } from '../dates';
import { type DemoRecord, formatSerial, getUpdatedAt, pickCyclic } from '../demoRecord';

const ASSET_COUNT = 120;
const FIRST_ASSET_SERIAL = 42;

const LOCATIONS = [
  'Warehouse A',
  'Van 3',
  'Workshop',
  'Van 1',
  'Warehouse B',
  'Van 2',
  'Office, 2nd floor',
];
const MODELS = [
  { title: 'Vacuum pump VP-120', category: 'Tools', price: 8900 },
  { title: 'Leak detector LD-4', category: 'Instruments', price: 12_400 },
  { title: 'Recovery unit RG-54', category: 'Tools', price: 24_500 },
  { title: 'Thermal camera TC-8', category: 'Instruments', price: 38_900 },
  { title: 'Cordless drill 18 V', category: 'Tools', price: 5200 },
  { title: 'Digital manifold DM-557', category: 'Instruments', price: 15_700 },
  { title: 'Laser printer', category: 'Office equipment', price: 9800 },
  { title: 'Brazing set', category: 'Tools', price: 7350 },
  { title: 'Flue gas analyser FA-300', category: 'Instruments', price: 31_200 },
  { title: 'Rugged laptop 14"', category: 'Office equipment', price: 42_000 },
  { title: 'Telescopic ladder 4 m', category: 'Tools', price: 4100 },
  { title: 'Refrigerant scale 100 kg', category: 'Instruments', price: 6600 },
  { title: 'Pipe press PP-32', category: 'Tools', price: 36_800 },
];

export const ASSET_AGENDA = {
  id: 'assets',
  name: 'Assets',
  icon: 'cube-outline',
  keyPrefix: 'A',
  canCreate: true,
  canUpdate: true,
  canDelete: true,
  canEditStatus: true,
  payable: false,
  isAsset: true,
  statuses: [
    { value: 'in_use', label: 'In use', color: 'green' },
    { value: 'in_repair', label: 'In repair', color: 'amber' },
    { value: 'retired', label: 'Retired', color: 'gray' },
  ],
  actions: [
    {
      id: 'report-fault',
      label: 'Report fault',
      icon: 'warning-outline',
      fromStatuses: ['in_use'],
      toStatus: 'in_repair',
    },
  ],
  fieldDefs: [
    {
      key: 'location',
      label: 'Location',
      type: 'choice',
      section: 'Whereabouts',
      required: true,
      options: LOCATIONS,
      showInSummary: true,
    },
    { key: 'holderId', label: 'Holder', type: 'user', section: 'Whereabouts', showInSummary: true },
    { key: 'barcode', label: 'Barcode', type: 'barcode', section: 'Asset' },
    {
      key: 'category',
      label: 'Category',
      type: 'choice',
      section: 'Asset',
      options: [...new Set(MODELS.map(({ category }) => category))],
    },
    { key: 'purchaseDate', label: 'Purchased', type: 'date', section: 'Asset' },
    { key: 'purchasePrice', label: 'Purchase price (CZK)', type: 'number', section: 'Asset' },
    { key: 'nextInspectionDate', label: 'Next inspection', type: 'date', section: 'Asset' },
  ],
};

function getAssetStatus(index: number): string {
  if (index % 29 === 28) {
    return 'retired';
  }
  return index % 14 === 4 ? 'in_repair' : 'in_use';
}

function buildAsset(index: number): DemoRecord {
  const model = pickCyclic(MODELS, index);
  return {
    id: `asset-${index + 1}`,
    agendaId: ASSET_AGENDA.id,
    key: `A-${formatSerial(FIRST_ASSET_SERIAL + index)}`,
    title: model.title,
    status: getAssetStatus(index),
    ownerId: 'mhorak',
    updatedAt: getUpdatedAt(index),
    values: {
      location: pickCyclic(LOCATIONS, index),
      holderId: pickCyclic(['pdvorak', 'emala', null, 'tkral', 'mhorak'], index),
      barcode: `859${formatSerial(17 + index * 10, 10)}`,
      category: model.category,
      purchaseDate: getRelativeDate(-120 - index * 11),
      purchasePrice: model.price,
      nextInspectionDate: getRelativeDate(20 + index * 3),
    },
  };
}

export function buildAssets(): DemoRecord[] {
  return Array.from({ length: ASSET_COUNT }, (_, index) => buildAsset(index));
}
