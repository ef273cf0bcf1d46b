import { AxiosError } from 'axios';
import { apiClient } from '../../services/apiClient';

/** Throw from a route handler to respond with an error. */
export class FakeApiError extends Error {
  constructor(status, code, fieldErrors) {
    super(code);
    this.response = { status, data: { code, message: code, fieldErrors } };
  }
}

/**
 * Replaces the HTTP transport. `routes` maps "METHOD /path" to a response body, or to a function of
 * `{ body, params, headers }` that returns one. The returned object's `routes`, `now` and `isReachable` can be changed.
 */
export function installFakeApi(routes, now) {
  const api = { routes, now, requests: [], isReachable: true };

  async function handleRequest(request) {
    const route = api.routes[request.route];
    if (route === undefined) {
      throw new FakeApiError(404, 'not_found');
    }
    return typeof route === 'function' ? route(request) : route;
  }

  apiClient.defaults.adapter = async (config) => {
    if (!api.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      body,
      params: config.params,
      headers: config.headers,
    };
    api.requests.push(request);
    const headers = { date: new Date(api.now).toUTCString() };
    try {
      return { status: 200, data: await handleRequest(request), headers, config };
    } catch (error) {
      throw new AxiosError(
        error.message,
        undefined,
        config,
        undefined,
        error.response && { ...error.response, headers },
      );
    }
  };

  api.getRequests = (route) => api.requests.filter((request) => request.route === route);
  return api;
}
