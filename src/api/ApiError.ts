import type { Schemas } from './types';

/** The server's codes, and the three ways in which a request ends without a reply. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'offline' | 'timeout' | 'aborted';

type ApiErrorDetails = Omit<Schemas['ApiError'], 'code' | 'detail'>;

/** The rejection of every `ServerApi` call. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
  }
}

/** Whether `error` is an `ApiError` with one of `codes`, or with any code if none is given. */
export function isApiError(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && (codes.length === 0 || codes.includes(error.code));
}
