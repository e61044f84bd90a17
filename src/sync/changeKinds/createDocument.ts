import { createDocument } from '../../api/generated';
import { saveDocuments } from '../../repositories/documentRows';
import type { ChangeKind } from './changeKind';

export const createDocumentKind: ChangeKind<'createDocument'> = {
  async send({ entityId, payload: { folderId, attachment } }, { account, signal }) {
    const { data: document } = await createDocument({
      client: account.api.client,
      signal,
      body: {
        id: entityId,
        folderId,
        name: attachment.fileName,
        attachmentId: attachment.id,
        comment: attachment.caption,
      },
    });
    return { store: transaction => saveDocuments(transaction, [document]) };
  },
};
