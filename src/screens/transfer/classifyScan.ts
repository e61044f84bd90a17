import type { TransferProblem } from '../../utils/transferRules';
import type { TransferItem } from './transferItems';

export type ScanOutcome =
  | { status: 'unknown' | 'ambiguous'; item?: undefined }
  | { status: 'added' | 'repeated' | TransferProblem; item: TransferItem };

/** False for a record that the user cannot transfer to any target. */
export function isTransferable({ problem }: TransferItem): boolean {
  return problem !== 'notAnAsset' && problem !== 'noRights';
}

/** Decides what a batch does with the records that match one scanned code. */
export function classifyScan(matches: TransferItem[], listedIds: string[]): ScanOutcome {
  if (matches.length === 0) {
    return { status: 'unknown' };
  }
  // A service order may carry the serial number of the asset that it is about.
  const assets = matches.filter(isTransferable);
  if (assets.length > 1) {
    return { status: 'ambiguous' };
  }
  const item = assets.at(0) ?? matches[0];
  return {
    status: listedIds.includes(item.record.id) ? 'repeated' : (item.problem ?? 'added'),
    item,
  };
}
