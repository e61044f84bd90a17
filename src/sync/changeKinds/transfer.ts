import { createAssetTransfer } from '../../api/generated';
import type { ChangeKind } from './changeKind';

export const transferKind: ChangeKind<'transfer'> = {
  async send({ id, entityId, payload }, { account, signal }) {
    const { data } = await createAssetTransfer({
      client: account.api.client,
      signal,
      body: { ...payload, id, assetRecordId: entityId },
    });
    return data;
  },

  applyToRecord(record, { id, payload }) {
    // After a lost reply the server's record has this transfer, and possibly later ones.
    if (record.transfers.some(transfer => transfer.id === id)) {
      return record;
    }
    return {
      ...record,
      values: { ...record.values, location: payload.toLocation, holderId: payload.toHolderId },
      transfers: [...record.transfers, { ...payload, id, assetRecordId: record.id }],
    };
  },
};
