import axios, { type AxiosInstance } from 'axios';

const MAX_ITEMS_PER_CALL = 500;

interface UpsertResponse {
  results: { id: string; status: number }[];
}

export function createIntegrationClient(serverUrl: string, integrationKey: string): AxiosInstance {
  return axios.create({
    adapter: 'http',
    baseURL: `${serverUrl}/integration`,
    headers: { Authorization: `Bearer ${integrationKey}` },
    proxy: false,
  });
}

/** Upserts `items` in batches, and throws when the server refuses any of them. */
export async function upsertItems(
  integration: AxiosInstance,
  collection: string,
  items: readonly object[],
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += MAX_ITEMS_PER_CALL) {
    const { data } = await integration.put<UpsertResponse>(`/${collection}`, {
      items: items.slice(offset, offset + MAX_ITEMS_PER_CALL),
    });
    const failure = data.results.find(result => result.status >= 300);
    if (failure) {
      throw new Error(`PUT /integration/${collection} refused an item: ${JSON.stringify(failure)}`);
    }
  }
}
