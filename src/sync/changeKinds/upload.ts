import { sendAuthorizedTransfer } from '../../api/fileTransfers';
import { zChangeResult } from '../../api/generated/zod.gen';
import { UnsendableChangeError, type ChangeKind } from './changeKind';

export const uploadKind: ChangeKind<'upload'> = {
  async send({ payload }, { account, signal, reportProgress }) {
    const { fileStore, fileTransfer } = account.services;
    const { id, parentType, parentId, fileName, caption, sha256, storagePath } = payload;
    // Android would upload a missing file as an empty one.
    if (!(await fileStore.hasFile(storagePath))) {
      throw new UnsendableChangeError('file_missing');
    }
    reportProgress(0);
    const body = await sendAuthorizedTransfer(account.api, headers =>
      fileTransfer.uploadFile({
        url: `${account.serverUrl}/attachments`,
        headers,
        fields: { id, parentType, parentId, fileName, sha256, ...(caption && { caption }) },
        path: storagePath,
        mime: payload.mime,
        signal,
        // The count includes the form's text parts.
        onProgress: sentBytes => reportProgress(Math.min(sentBytes, payload.sizeBytes)),
      }),
    );
    return zChangeResult.parse(JSON.parse(body));
  },

  applyToRecord(record, { payload, state }) {
    if (record.attachments.some(attachment => attachment.id === payload.id)) {
      return record;
    }
    const uploadState = state === 'waiting' ? 'pending' : 'failed';
    return { ...record, attachments: [...record.attachments, { ...payload, uploadState }] };
  },
};
