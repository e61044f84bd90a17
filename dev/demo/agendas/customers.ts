import { getRelativeDate } from '../dates';
import { type DemoRecord, formatSerial, getUpdatedAt, pickCyclic } from '../demoRecord';

const CUSTOMER_COUNT = 96;

const BUSINESSES = [
  { name: 'Pekárna', segment: 'Food production' },
  { name: 'Hotel', segment: 'Hospitality' },
  { name: 'Škola', segment: 'Public sector' },
  { name: 'Lékárna', segment: 'Health care' },
  { name: 'Řeznictví', segment: 'Food production' },
  { name: 'Vinařství', segment: 'Food production' },
  { name: 'Restaurace', segment: 'Hospitality' },
  { name: 'Květinářství', segment: 'Retail' },
  { name: 'Pivovar', segment: 'Food production' },
  { name: 'Penzion', segment: 'Hospitality' },
  { name: 'Cukrárna', segment: 'Retail' },
];
const BUSINESS_NAMES = [
  'U Mlýna s.r.o.',
  'Černý Orel a.s.',
  'Na Výsluní',
  'U Lípy',
  'Kříž',
  'Pod Pálavou s.r.o.',
  'Zlatá Štika',
  'Růžička a syn',
  'Špilberk a.s.',
  'U Tří Bříz',
  'Žofie',
  'Na Náměstí',
  'Šťastný s.r.o.',
];
const CONTACT_NAMES = [
  'Alena Dvořáčková',
  'Jiří Šimek',
  'Markéta Růžičková',
  'Ondřej Beneš',
  'Zdeněk Kříž',
  'Kateřina Pokorná',
  'Vojtěch Žák',
  'Šárka Němcová',
  'Lukáš Bartoš',
  'Věra Čermáková',
];
const STREETS = ['Mlýnská', 'Údolní', 'Školní', 'Lipová', 'Nádražní', 'Křížová', 'Žižkova'];
const TOWNS = [
  { name: 'Brno', lat: 49.19522, lng: 16.60796 },
  { name: 'Šlapanice', lat: 49.16863, lng: 16.72731 },
  { name: 'Kuřim', lat: 49.29852, lng: 16.53144 },
  { name: 'Brno-Líšeň', lat: 49.2075, lng: 16.68611 },
  { name: 'Židlochovice', lat: 49.03952, lng: 16.61881 },
  { name: 'Mikulov', lat: 48.80556, lng: 16.6378 },
  { name: 'Tišnov', lat: 49.34872, lng: 16.4244 },
  { name: 'Brno-Žabovřesky', lat: 49.21333, lng: 16.57667 },
];

export const CUSTOMER_AGENDA = {
  id: 'customers',
  name: 'Customers',
  icon: 'people-outline',
  keyPrefix: 'C',
  canCreate: true,
  canUpdate: true,
  canDelete: true,
  canEditStatus: true,
  payable: false,
  isAsset: false,
  statuses: [
    { value: 'active', label: 'Active', color: 'green' },
    { value: 'prospect', label: 'Prospect', color: 'violet' },
    { value: 'inactive', label: 'Inactive', color: 'gray' },
  ],
  fieldDefs: [
    {
      key: 'contactName',
      label: 'Contact person',
      type: 'text',
      section: 'Contact',
      maxLength: 80,
      showInSummary: true,
    },
    { key: 'phone', label: 'Phone', type: 'phone', section: 'Contact' },
    { key: 'email', label: 'E-mail', type: 'email', section: 'Contact' },
    { key: 'website', label: 'Website', type: 'url', section: 'Contact' },
    { key: 'street', label: 'Street', type: 'text', section: 'Address' },
    {
      key: 'town',
      label: 'Town',
      type: 'text',
      section: 'Address',
      required: true,
      showInSummary: true,
    },
    { key: 'position', label: 'Position', type: 'location', section: 'Address' },
    {
      key: 'segment',
      label: 'Segment',
      type: 'choice',
      section: 'Business',
      options: [...new Set(BUSINESSES.map(({ segment }) => segment))],
    },
    { key: 'customerSince', label: 'Customer since', type: 'date', section: 'Business' },
    { key: 'hasServiceContract', label: 'Service contract', type: 'boolean', section: 'Business' },
    { key: 'note', label: 'Note', type: 'text', section: 'Business', multiline: true },
  ],
};

function getCustomerStatus(index: number): string {
  if (index % 12 === 7) {
    return 'inactive';
  }
  return index % 9 === 5 ? 'prospect' : 'active';
}

function buildCustomer(index: number): DemoRecord {
  const business = pickCyclic(BUSINESSES, index);
  const town = pickCyclic(TOWNS, index);
  const domain = `firma${index + 1}.example.com`;
  return {
    id: `customer-${index + 1}`,
    agendaId: CUSTOMER_AGENDA.id,
    key: `C-${formatSerial(index + 1)}`,
    title: `${business.name} ${pickCyclic(BUSINESS_NAMES, index)}`,
    status: getCustomerStatus(index),
    ownerId: pickCyclic(['jnovakova', 'tkral', 'pdvorak'], index),
    updatedAt: getUpdatedAt(index),
    values: {
      contactName: pickCyclic(CONTACT_NAMES, index),
      phone: `+420 555 010 ${204 + index}`,
      email: `info@${domain}`,
      website: `https://${domain}`,
      street: `${pickCyclic(STREETS, index)} ${3 + ((index * 17) % 90)}`,
      town: town.name,
      position: {
        lat: town.lat + ((index * 37) % 23) / 1000,
        lng: town.lng - ((index * 53) % 31) / 1000,
      },
      segment: business.segment,
      customerSince: getRelativeDate(-200 - index * 23),
      hasServiceContract: index % 3 !== 2,
    },
  };
}

export function buildCustomers(): DemoRecord[] {
  return Array.from({ length: CUSTOMER_COUNT }, (_, index) => buildCustomer(index));
}
