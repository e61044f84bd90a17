import { checkInDocument } from '../../api/generated';
import { saveDocuments } from '../../repositories/documentRows';
import type { ChangeKind } from './changeKind';

export const checkInKind: ChangeKind<'checkIn'> = {
  async send({ id, entityId, payload: { baseVersion, attachment } }, { account, signal }) {
    const { data: document } = await checkInDocument({
      client: account.api.client,
      signal,
      path: { id: entityId },
      body: { id, baseVersion, attachmentId: attachment.id, comment: attachment.caption },
    });
    return { store: transaction => saveDocuments(transaction, [document]) };
  },
};
