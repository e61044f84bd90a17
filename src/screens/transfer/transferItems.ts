import type { User } from '../../api/generated';
import type { Asset } from '../../repositories/assets';
import {
  buildTransferRoute,
  findTransferProblem,
  getPlacement,
  isTargetEmpty,
  type TransferProblem,
  type TransferTarget,
} from '../../utils/transferRules';

export interface TransferItem extends Asset {
  /** Why the asset will be skipped. */
  problem: TransferProblem | null;
}

type TransferFormError = 'noTarget' | 'noAssets' | 'sameTarget' | 'nothingTransferable';

export function buildTransferItem(asset: Asset, target: TransferTarget, user: User): TransferItem {
  const problem = findTransferProblem(
    buildTransferRoute(getPlacement(asset.record), target),
    asset.agenda,
    user,
  );
  // Until a target is chosen, every asset would count as already there.
  return {
    ...asset,
    problem: problem === 'alreadyThere' && isTargetEmpty(target) ? null : problem,
  };
}

export function findFormError(
  items: TransferItem[],
  target: TransferTarget,
): TransferFormError | null {
  if (isTargetEmpty(target)) {
    return 'noTarget';
  }
  if (items.length === 0) {
    return 'noAssets';
  }
  if (items.every(item => item.problem === 'alreadyThere')) {
    return 'sameTarget';
  }
  return items.every(item => item.problem) ? 'nothingTransferable' : null;
}
