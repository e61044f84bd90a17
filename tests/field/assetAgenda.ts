import type { TestCompany } from '../support/testCompany';

/** Returns the agenda's id and the options that make a user its keeper. */
export async function createAssetAgenda(company: TestCompany) {
  const agendaId = await company.createAgenda({
    name: 'Assets',
    isAsset: true,
    fieldDefs: [
      {
        key: 'location',
        label: 'Location',
        type: 'choice',
        options: ['Warehouse A', 'Warehouse B', 'Van 3'],
      },
      { key: 'holderId', label: 'Holder', type: 'user' },
      { key: 'barcode', label: 'Barcode', type: 'barcode' },
      { key: 'site', label: 'Site', type: 'location' },
    ],
  });
  return {
    agendaId,
    keeperOptions: { agendaIds: [agendaId], rights: [`agenda:${agendaId}:transfer`] },
  };
}
