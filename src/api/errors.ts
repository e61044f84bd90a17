import { AxiosError, isAxiosError, isCancel } from 'axios';
import type { ErrorBody } from './generated';
import { zErrorBody } from './generated/zod.gen';

function parseErrorBody(body: unknown): ErrorBody | null {
  try {
    return zErrorBody.parse(typeof body === 'string' ? JSON.parse(body) : body);
  } catch {
    return null;
  }
}

export class HttpError extends Error {
  readonly status: number;
  /** Null when the answer is not the API's own, such as the error page of a proxy. */
  readonly body: ErrorBody | null;

  constructor(status: number, responseBody: unknown) {
    const body = parseErrorBody(responseBody);
    super(`Request failed with status ${status} and code ${body?.code ?? 'none'}`);
    this.status = status;
    this.body = body;
  }
}

/** A request got no answer. The server may have applied it nevertheless. */
export class TransportError extends Error {
  readonly reason: 'unreachable' | 'timeout' | 'aborted';

  constructor(reason: TransportError['reason'], cause?: unknown) {
    super(`Request failed: ${reason}`, { cause });
    this.reason = reason;
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof HttpError && error.status === status;
}

export function translateAxiosError(error: unknown): unknown {
  if (!isAxiosError(error)) {
    return error;
  }
  if (error.response) {
    return new HttpError(error.response.status, error.response.data);
  }
  if (error.code === AxiosError.ETIMEDOUT) {
    return new TransportError('timeout', error);
  }
  return new TransportError(isCancel(error) ? 'aborted' : 'unreachable', error);
}
