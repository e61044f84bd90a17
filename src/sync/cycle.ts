import { TransportError } from '../api/errors';
import type { CycleContext } from './account';
import { type PageRequest, pullNextPage } from './pull';
import { pushNextChanges, pushNextUpload } from './push';
import { reindexNextRecords } from './reindex';
import { syncFiles } from './syncFiles';

/**
 * Pushes, pulls and uploads in turns until nothing is left, so that neither a long first sync nor
 * a series of photos delays an edit. It uses no timer, because Android stops them in the background.
 */
export async function runCycle(
  context: CycleContext,
  mayContinue: () => Promise<boolean>,
): Promise<void> {
  async function runStep<Result>(
    step: (stepContext: CycleContext) => Promise<Result>,
  ): Promise<Result> {
    if (context.signal.aborted || !(await mayContinue())) {
      throw new TransportError('aborted');
    }
    return step(context);
  }

  async function pushQueue(): Promise<void> {
    let hasPushed = true;
    while (hasPushed) {
      hasPushed = (await runStep(pushNextChanges)) || (await runStep(pushNextUpload));
    }
  }

  let pageRequest: PageRequest | null = null;
  let hasMoreWork = true;
  while (hasMoreWork) {
    if (await runStep(pushNextChanges)) {
      // The prefetched page may predate the push, and would then bring back a deleted record.
      pageRequest = null;
      continue;
    }
    try {
      pageRequest = await runStep(() => pullNextPage(context, pageRequest));
    } catch (error) {
      // A feed that keeps failing must not block the uploads.
      await pushQueue();
      throw error;
    }
    const hasUploaded = await runStep(pushNextUpload);
    const hasReindexed = await runStep(reindexNextRecords);
    hasMoreWork = pageRequest !== null || hasUploaded || hasReindexed;
  }
  await runStep(syncFiles);
}
