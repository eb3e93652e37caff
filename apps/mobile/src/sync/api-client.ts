import { CodedError, getErrorCode, type ErrorResponse } from '@libreta/domain';

const DEFAULT_TIMEOUT_MS = 15_000;

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface RequestOptions {
  body?: unknown;
  /** Undefined values are left out. */
  query?: Record<string, string | number | undefined>;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface ApiClient {
  /** Rejects with a `CodedError`: the server's code, or `offline` when no complete response arrived in time. */
  request<Result = void>(method: HttpMethod, path: string, options?: RequestOptions): Promise<Result>;
}

export interface ApiClientOptions {
  serverUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  token?: string;
  /** Receives the error code of a response with status 401. */
  onUnauthorized?: (code: string) => void;
}

/** A proxy or a captive portal can answer with a body that is not the API's JSON. */
function parseBody(status: number, text: string): unknown {
  try {
    return status === 204 ? undefined : JSON.parse(text);
  } catch (cause) {
    const code = status === 413 ? 'body_too_large' : 'server_error';
    throw new CodedError(code, `The response with status=${status} is not JSON`, { cause });
  }
}

function parseResult(status: number, text: string): unknown {
  const responseBody = parseBody(status, text);
  if (status < 300) return responseBody;
  const { code = 'server_error', message = `status=${status}` } = (responseBody ?? {}) as Partial<ErrorResponse>;
  throw new CodedError(code, message);
}

/** On Android `response.text()` never settles once the connection breaks, and ignores `signal`. */
function readBodyText(response: Response, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(new Error('signal was aborted before the end of the body'));
    if (signal.aborted) rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
    response.text().then(resolve, reject);
  });
}

export function createApiClient({ serverUrl, fetch, token, onUnauthorized }: ApiClientOptions): ApiClient {
  async function sendRequest(method: HttpMethod, path: string, options: RequestOptions): Promise<[number, string]> {
    const { body, query = {}, timeoutMs = DEFAULT_TIMEOUT_MS, signal } = options;
    const queryEntries = Object.entries(query).flatMap(([key, value]) =>
      value === undefined ? [] : [[key, `${value}`]],
    );
    const queryString = queryEntries.length > 0 ? `?${new URLSearchParams(queryEntries).toString()}` : '';
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, signal?.aborted ? 0 : timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    try {
      const response = await fetch(serverUrl + path + queryString, {
        method,
        signal: controller.signal,
        body: JSON.stringify(body),
        headers: {
          accept: 'application/json',
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...(token && { authorization: `Bearer ${token}` }),
        },
      });
      return [response.status, await readBodyText(response, controller.signal)];
    } catch (cause) {
      throw new CodedError('offline', `${method} ${path} got no response within timeoutMs=${timeoutMs}`, { cause });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    async request<Result>(method: HttpMethod, path: string, options: RequestOptions = {}) {
      const [status, text] = await sendRequest(method, path, options);
      try {
        return parseResult(status, text) as Result;
      } catch (error) {
        if (status === 401) onUnauthorized?.(getErrorCode(error));
        throw error;
      }
    },
  };
}
