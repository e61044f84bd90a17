import { TransportError } from '../../api/errors';
import { sendAuthorizedTransfer } from '../../api/fileTransfers';
import { type Attachment, type ChangeResult, fetchLiveness } from '../../api/generated';
import { zChangeResult } from '../../api/generated/zod.gen';
import type { CycleContext } from '../account';
import { type ChangeKind, type SendContext, UnsendableChangeError } from './changeKind';

async function uploadAttachment(
  attachment: Attachment,
  { account, signal, reportProgress }: SendContext,
): Promise<ChangeResult> {
  const { id, parentType, parentId, fileName, caption, sha256 } = attachment;
  reportProgress(0);
  const body = await sendAuthorizedTransfer(account.api, headers =>
    account.services.fileTransfer.uploadFile({
      url: `${account.serverUrl}/attachments`,
      headers,
      fields: { id, parentType, parentId, fileName, sha256, ...(caption && { caption }) },
      path: attachment.storagePath,
      mime: attachment.mime,
      signal,
      // The count includes the form's text parts.
      onProgress: sentBytes => reportProgress(Math.min(sentBytes, attachment.sizeBytes)),
    }),
  );
  return zChangeResult.parse(JSON.parse(body));
}

function isServerReachable({ account, signal }: CycleContext): Promise<boolean> {
  return fetchLiveness({ client: account.api.client, signal }).then(
    () => true,
    () => false,
  );
}

export const uploadKind: ChangeKind<'upload'> = {
  async send({ payload }, context) {
    // Android would upload a missing file as an empty one.
    if (!(await context.account.services.fileStore.hasFile(payload.storagePath))) {
      throw new UnsendableChangeError('file_missing');
    }
    try {
      return await uploadAttachment(payload, context);
    } catch (error) {
      // A refusal before the body is read can reset the connection, which looks like being offline.
      // It must cost an attempt, or this file would hold back all later uploads forever.
      const isConnectionLost = error instanceof TransportError && error.reason === 'unreachable';
      if (isConnectionLost && (await isServerReachable(context))) {
        throw new Error(`The connection closed during upload ${payload.id}.`, { cause: error });
      }
      throw error;
    }
  },

  applyToRecord(record, { payload, state }) {
    if (record.attachments.some(attachment => attachment.id === payload.id)) {
      return record;
    }
    const uploadState = state === 'waiting' ? 'pending' : 'failed';
    return { ...record, attachments: [...record.attachments, { ...payload, uploadState }] };
  },
};
