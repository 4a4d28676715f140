import { isApiError } from '@/api';
import { formatQuantity } from '@/domain/text';

/** What a failed account or backup request means to the user, and what to do next. */
export function describeRequestError(error: unknown): string {
  if (!isApiError(error)) return 'That could not be saved on this device. Please try again.';
  switch (error.code) {
    case 'offline':
      return 'Crosslet can’t connect. Check your connection and try again.';
    case 'timeout':
      return 'The connection is too slow right now. Please try again.';
    case 'code_wrong':
      return 'That code isn’t right. Check the latest email and try again.';
    case 'code_expired':
      return 'That code has expired or was tried too often. Ask for a new one.';
    case 'rate_limited': {
      const minutes = Math.ceil((error.details.retryAfterSeconds ?? 60) / 60);
      return `Too many tries. Please wait ${formatQuantity(minutes, 'minute')} and try again.`;
    }
    case 'invalid_request':
      return 'That was not accepted. Check what you typed and try again.';
    default:
      return 'Our server is having trouble. Please try again in a few minutes.';
  }
}
