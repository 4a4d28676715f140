import axios, { type AxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { strFromU8 } from 'fflate';

import { ApiError } from './ApiError';
import type { ApiSession } from './ApiSession';
import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 10_000;

/** Android applies a timeout to the whole call, so a transfer needs more than an ordinary request. */
export const TRANSFER_TIMEOUT_MS = 600_000;

/** Returns null for a body that the server did not write, such as the error page of a proxy. */
function readErrorBody(data: unknown): Schemas['ApiError'] | null {
  try {
    const isBinary = data instanceof ArrayBuffer || ArrayBuffer.isView(data);
    const body: unknown = isBinary ? JSON.parse(strFromU8(new Uint8Array(data as ArrayBuffer))) : data;
    return typeof body === 'object' && body && 'code' in body ? (body as Schemas['ApiError']) : null;
  } catch {
    return null;
  }
}

function toApiError({ code: axiosCode, config, message, response }: AxiosError, elapsedMs: number): ApiError {
  const description = `${config?.method} ${config?.url}: ${message}`;
  if (axiosCode === 'ERR_CANCELED') return new ApiError('aborted', description);
  // React Native on Android reports an expired timeout as an ordinary network error.
  const isOverdue = !response && elapsedMs >= (config?.timeout ?? Infinity);
  if (axiosCode === 'ETIMEDOUT' || isOverdue) return new ApiError('timeout', description);
  // A successful status with an error means that the connection broke during the body.
  if (!response || response.status < 300) return new ApiError('offline', description);

  const body = readErrorBody(response.data);
  if (!body) return new ApiError(response.status === 413 ? 'payload_too_large' : 'server_error', description);
  const { code, detail, ...details } = body;
  return new ApiError(code, detail, details);
}

/** The app's one axios client. Every method rejects with an `ApiError`. */
export class HttpClient {
  private readonly instance: AxiosInstance;

  constructor(
    baseURL: string,
    private readonly session: ApiSession,
  ) {
    this.instance = axios.create({
      baseURL,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
    });
  }

  /** Sends no token, so `config.url` may name any origin. Resolves to the body, or to null for a 204. */
  async sendPublic<Body>(config: AxiosRequestConfig): Promise<Body> {
    const startTime = performance.now();
    const { status, data } = await this.instance.request<Body>(config).catch((error: unknown) => {
      throw axios.isAxiosError(error) ? toApiError(error, performance.now() - startTime) : error;
    });
    if (status === 204) return null as Body;
    // The server replies with JSON or bytes. Text comes from a captive portal, and confirms nothing.
    if (typeof data === 'string')
      throw new ApiError('offline', `The reply from url=${config.url} is not JSON`);
    return data;
  }

  /** Sends `token`, to the server's origin only: `config.url` is always appended to the base URL. */
  async sendAuthorized<Body>(config: AxiosRequestConfig, token = this.session.token): Promise<Body> {
    if (token === null) throw new ApiError('not_authenticated', `No token for url=${config.url}`);
    const headers = { ...config.headers, Authorization: `Bearer ${token}` };
    try {
      return await this.sendPublic<Body>({ ...config, headers, allowAbsoluteUrls: false });
    } catch (error) {
      if (error instanceof ApiError && error.code === 'not_authenticated')
        this.session.reportRejection(token);
      throw error;
    }
  }
}
