import axios, { type AxiosInstance } from 'axios';
import { buildAssets } from './agendas/assets';
import { getRelativeDate } from './dates';
import { DEMO_PASSWORD } from './users';

/** Each loan is a transfer and a return, so the asset ends where its demo record has it. */
const LOANS = [
  { assetId: 'asset-4', location: 'Office, 2nd floor', holderId: 'emala', note: 'Energy audit' },
  { assetId: 'asset-2', location: 'Workshop', holderId: 'mhorak', note: 'Yearly calibration' },
  { assetId: 'asset-1', location: 'Van 1', holderId: 'tkral', note: 'Installation in Tišnov' },
];

/** The integration API cannot write transfers, so the asset keeper records them. */
export async function seedTransfers(integration: AxiosInstance): Promise<void> {
  const api = axios.create({
    adapter: 'http',
    baseURL: integration.getUri().replace(/\/integration$/, ''),
    proxy: false,
  });
  const { data } = await api.post('/auth/login', {
    systemLogin: 'mhorak',
    password: DEMO_PASSWORD,
  });
  api.defaults.headers.common.Authorization = `Bearer ${data.accessToken}`;

  for (const { assetId, location, holderId, note } of LOANS) {
    const { values } = buildAssets().find(({ id }) => id === assetId)!;
    await api.post('/asset-transfers', {
      id: `${assetId}-loan`,
      assetRecordId: assetId,
      fromLocation: values.location,
      fromHolderId: values.holderId,
      toLocation: location,
      toHolderId: holderId,
      date: getRelativeDate(-24),
      note,
    });
    await api.post('/asset-transfers', {
      id: `${assetId}-return`,
      assetRecordId: assetId,
      fromLocation: location,
      fromHolderId: holderId,
      toLocation: values.location,
      toHolderId: values.holderId,
      date: getRelativeDate(-3),
    });
  }
}
