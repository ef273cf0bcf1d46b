import { create as createAxios, isCancel } from 'axios';
import { isOnlineStore } from './connectivity';
import { synchronizeClock } from './serverClock';

const REQUEST_TIMEOUT_MS = 20_000;

export const NETWORK_ERROR_CODE = 'network_error';

/** A failed request. `status` is undefined without a response, and `code` if the response was not the backend's. */
export class ApiError extends Error {
  constructor({ status, code, message, fieldErrors }) {
    super(message);
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

/** The app's only HTTP client. A request resolves to the response body, or rejects with an ApiError. */
export const apiClient = createAxios({ timeout: REQUEST_TIMEOUT_MS });

let sessionToken = null;
let handleSessionExpiry = null;

export function setApiUrl(apiUrl) {
  apiClient.defaults.baseURL = apiUrl;
}

/** Authenticates later requests with `token`. `onExpiry` runs when the backend rejects that token. */
export function setSessionToken(token, onExpiry) {
  sessionToken = token;
  handleSessionExpiry = onExpiry;
}

export function getAuthorizationHeaders(token = sessionToken) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** A rejection handler for a resource whose absence is a valid result. */
export function resolveNotFoundToNull(error) {
  if (error.code === 'not_found') {
    return null;
  }
  throw error;
}

function recordResponse(response) {
  isOnlineStore.setValue(true);
  synchronizeClock(response.headers.date);
}

function convertError(error) {
  if (isCancel(error)) {
    return error;
  }
  const { response, config } = error;
  if (!response) {
    isOnlineStore.setValue(false);
    return new ApiError({ code: NETWORK_ERROR_CODE, message: error.message });
  }
  recordResponse(response);
  // A late 401 for an earlier session's token must not end the current session.
  const hasCurrentToken = config.headers.Authorization === getAuthorizationHeaders().Authorization;
  if (response.data?.code === 'unauthenticated' && hasCurrentToken) {
    handleSessionExpiry?.();
  }
  const { code, message = error.message, fieldErrors } = response.data ?? {};
  return new ApiError({ status: response.status, code, message, fieldErrors });
}

apiClient.interceptors.request.use(
  (config) => {
    // The last argument keeps an Authorization header that the caller set.
    config.headers.set(getAuthorizationHeaders(), false);
    return config;
  },
  null,
  { synchronous: true },
);

apiClient.interceptors.response.use(
  (response) => {
    recordResponse(response);
    return response.data;
  },
  (error) => Promise.reject(convertError(error)),
);
