import {
  AxiosError,
  type AxiosResponse,
  type CreateAxiosDefaults,
  type InternalAxiosRequestConfig,
} from 'axios';

import { ApiError, type ApiErrorCode } from '../../src/services/api/apiError';

export interface FakeRequest {
  /** The method and the path, as in `POST /sync/push`. */
  route: string;
  body: unknown;
  params: Record<string, string | undefined>;
}

/** Returns the response body, or throws an `ApiError` to fail with its code. */
export type FakeHandler = (request: FakeRequest) => unknown;

export interface FakeTransport {
  httpConfig: CreateAxiosDefaults;
  requests: FakeRequest[];
  /** Adds or replaces a handler. In `route`, a segment such as `:id` matches any value. */
  setHandler: (route: string, handler: FakeHandler) => void;
  /** Makes every request fail with `code`, until it is set to null. */
  setFailure: (code: ApiErrorCode | null) => void;
}

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  data: unknown,
): AxiosResponse {
  const isBinary = config.responseType === 'arraybuffer' && status === 200;
  return {
    config,
    status,
    statusText: '',
    headers: {},
    data: isBinary ? data : JSON.stringify(data),
  };
}

function toAxiosError({ code, message }: ApiError, config: InternalAxiosRequestConfig): AxiosError {
  if (code === 'network_error') return new AxiosError(message, AxiosError.ERR_NETWORK, config);
  if (code === 'timeout') return new AxiosError(message, AxiosError.ETIMEDOUT, config);
  const response = createResponse(config, code === 'unauthorized' ? 401 : 400, {
    error: { code, message },
  });
  return new AxiosError(message, AxiosError.ERR_BAD_REQUEST, config, null, response);
}

/** An axios adapter that answers from handlers in memory. */
export function createFakeTransport(): FakeTransport {
  const handlers: { pattern: RegExp; handler: FakeHandler }[] = [];
  const requests: FakeRequest[] = [];
  let failureCode: ApiErrorCode | null = null;

  function handleRequest(request: FakeRequest): unknown {
    requests.push(request);
    if (failureCode) throw new ApiError(failureCode, 'Failure set by setFailure');
    const match = handlers.find(({ pattern }) => pattern.test(request.route));
    if (!match) throw new ApiError('not_found', `No handler for ${request.route}`);
    return match.handler(request);
  }

  async function sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    try {
      const data = await handleRequest({
        route: `${config.method?.toUpperCase()} ${config.url}`,
        body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
        params: config.params ?? {},
      });
      return createResponse(config, 200, data);
    } catch (error) {
      throw error instanceof ApiError ? toAxiosError(error, config) : error;
    }
  }

  return {
    httpConfig: { adapter: sendRequest },
    requests,
    setHandler(route, handler) {
      handlers.unshift({ pattern: new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`), handler });
    },
    setFailure(code) {
      failureCode = code;
    },
  };
}
