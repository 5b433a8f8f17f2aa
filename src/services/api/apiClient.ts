import {
  create as createAxios,
  isAxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type CreateAxiosDefaults,
} from 'axios';

import { rethrowAsApiError } from './apiError';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Reports a 401 response instead of renewing the token and repeating the request. */
    skipTokenRenewal?: boolean;
  }
}

export type ApiClient = AxiosInstance;

export interface TokenProvider {
  readToken: () => Promise<string | null>;
  renewToken: () => Promise<void>;
}

const DEFAULT_TIMEOUT_MS = 20_000;
/** For a file or a page of records on a weak mobile connection. */
export const TRANSFER_TIMEOUT_MS = 90_000;

/** Creates the client that sends the bearer token and rejects with an `ApiError`. */
export function createApiClient(
  httpConfig: CreateAxiosDefaults,
  { readToken, renewToken }: TokenProvider,
): ApiClient {
  const apiClient = createAxios({
    timeout: DEFAULT_TIMEOUT_MS,
    responseType: 'json',
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
    ...httpConfig,
  });

  async function retryUnauthorized(error: unknown): Promise<AxiosResponse> {
    if (!isAxiosError(error) || error.response?.status !== 401) throw error;
    if (!error.config || error.config.skipTokenRenewal) throw error;
    await renewToken();
    return apiClient.request({ ...error.config, skipTokenRenewal: true });
  }

  apiClient.interceptors.request.use(async (config) => {
    const token = await readToken();
    if (token) config.headers.setAuthorization(`Bearer ${token}`);
    return config;
  });
  apiClient.interceptors.response.use(null, retryUnauthorized);
  apiClient.interceptors.response.use(null, rethrowAsApiError);
  return apiClient;
}
