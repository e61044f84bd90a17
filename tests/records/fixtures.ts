import type { Agenda, FieldDef } from '../../src/api/generated';

export function buildField(key: string, type: string, overrides: Partial<FieldDef> = {}): FieldDef {
  return {
    key,
    type,
    label: key,
    required: false,
    maxLength: null,
    options: null,
    section: null,
    readOnly: false,
    multiline: false,
    showInSummary: false,
    referenceAgendaId: null,
    columns: null,
    ...overrides,
  };
}

export function buildAgenda(fieldDefs: FieldDef[], overrides: Partial<Agenda> = {}): Agenda {
  return {
    id: 'orders',
    name: 'Orders',
    icon: 'construct-outline',
    keyPrefix: 'SO',
    fieldDefs,
    statuses: [{ value: 'new', label: 'New', color: 'cyan' }],
    actions: [],
    canCreate: true,
    canUpdate: true,
    canDelete: true,
    canEditStatus: false,
    payable: false,
    isAsset: false,
    ...overrides,
  };
}
