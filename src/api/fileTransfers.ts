import type { TransferResponse } from '../services/mediaServices';
import type { ApiClient } from './apiClient';
import { HttpError } from './errors';

/** Gives a file transfer the token refresh and the errors of any API call. Returns its body. */
export function sendAuthorizedTransfer(
  api: ApiClient,
  transfer: (headers: Record<string, string>) => Promise<TransferResponse>,
): Promise<string> {
  return api.sendAuthorized(async headers => {
    const { status, body } = await transfer(headers);
    if (status !== 200) {
      throw new HttpError(status, body);
    }
    return body;
  });
}
