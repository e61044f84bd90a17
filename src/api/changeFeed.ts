import { z } from 'zod';
import { type ChangePage, fetchChanges, type FetchChangesData, type Options } from './generated';
import { zChangePage } from './generated/zod.gen';

/** Several times faster than the generated client's asynchronous check of the same schema. */
const compiledPageSchema = z.compile(zChangePage);

export async function fetchChangePage(
  options: Options<FetchChangesData, true>,
): Promise<ChangePage> {
  const { data } = await fetchChanges({
    ...options,
    responseValidator: async page => compiledPageSchema.parse(page),
  });
  return data;
}
