export const DEMO_PASSWORD = 'tereno-demo';

export interface DemoUser {
  /** Also the user's id. */
  systemLogin: string;
  displayName: string;
  email: string;
  jobTitle: string;
  agendaIds: string[];
  rights: string[];
  terminalId?: string;
}

function buildRights(agendaId: string, operations: string[]): string[] {
  return operations.map(operation => `agenda:${agendaId}:${operation}`);
}

const EDIT = ['create', 'update'];
const ORDER_ACTIONS = ['action:start', 'action:hold', 'action:complete'];
const DOCUMENT_RIGHTS = ['documents:read', 'documents:write'];
const ALL_AGENDA_IDS = ['service-orders', 'customers', 'invoices', 'assets', 'purchase-requests'];
const APPROVER_RIGHTS = [
  ...buildRights('service-orders', EDIT),
  ...buildRights('purchase-requests', EDIT),
  ...DOCUMENT_RIGHTS,
  'tasks:act',
];

export const FULL_ACCESS_USER: DemoUser = {
  systemLogin: 'jnovakova',
  displayName: 'Jana Nováková',
  email: 'jana.novakova@example.com',
  jobTitle: 'May do everything',
  terminalId: 'P400Plus-275000001',
  agendaIds: ALL_AGENDA_IDS,
  rights: [
    ...ALL_AGENDA_IDS.flatMap(agendaId => buildRights(agendaId, [...EDIT, 'delete'])),
    ...buildRights('service-orders', ORDER_ACTIONS),
    ...buildRights('invoices', ['pay', 'action:remind']),
    ...buildRights('assets', ['transfer', 'action:report-fault']),
    ...buildRights('purchase-requests', ['action:submit']),
    ...DOCUMENT_RIGHTS,
    'tasks:act',
  ],
};

export const DEMO_USERS: DemoUser[] = [
  FULL_ACCESS_USER,
  {
    systemLogin: 'tkral',
    displayName: 'Tomáš Král',
    email: 'tomas.kral@example.com',
    jobTitle: 'Service technician',
    terminalId: 'P400Plus-275000002',
    agendaIds: ['service-orders', 'customers', 'invoices', 'purchase-requests'],
    rights: [
      ...buildRights('service-orders', [...EDIT, ...ORDER_ACTIONS]),
      ...buildRights('customers', EDIT),
      ...buildRights('invoices', ['pay']),
      ...buildRights('purchase-requests', [...EDIT, 'action:submit']),
      ...DOCUMENT_RIGHTS,
    ],
  },
  {
    systemLogin: 'pdvorak',
    displayName: 'Petr Dvořák',
    email: 'petr.dvorak@example.com',
    jobTitle: 'Approver',
    agendaIds: ALL_AGENDA_IDS,
    rights: APPROVER_RIGHTS,
  },
  {
    systemLogin: 'emala',
    displayName: 'Eva Malá',
    email: 'eva.mala@example.com',
    jobTitle: 'Approver, no terminal',
    agendaIds: ALL_AGENDA_IDS,
    rights: [...APPROVER_RIGHTS, ...buildRights('invoices', [...EDIT, 'pay'])],
  },
  {
    systemLogin: 'mhorak',
    displayName: 'Martin Horák',
    email: 'martin.horak@example.com',
    jobTitle: 'Asset keeper',
    agendaIds: ['assets'],
    rights: [
      ...buildRights('assets', [...EDIT, 'transfer', 'action:report-fault']),
      'documents:read',
    ],
  },
  {
    systemLogin: 'lcerna',
    displayName: 'Lucie Černá',
    email: 'lucie.cerna@example.com',
    jobTitle: 'Cashier',
    terminalId: 'P400Plus-275000003',
    agendaIds: ['customers', 'invoices'],
    rights: buildRights('invoices', ['pay', 'action:remind']),
  },
  {
    systemLogin: 'knovy',
    displayName: 'Karel Nový',
    email: 'karel.novy@example.com',
    jobTitle: 'No agendas',
    agendaIds: [],
    rights: [],
  },
];
