import type { AssetTransfer } from '../../api/generated';

export interface AssetPayloads {
  /** The change's `id` and `entityId` are the transfer's `id` and `assetRecordId`. */
  transfer: Omit<AssetTransfer, 'id' | 'assetRecordId'>;
}
