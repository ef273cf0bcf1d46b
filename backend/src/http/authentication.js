import { ApiError, ForbiddenError } from './errors.js';

function readToken(request) {
  const bearerToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  // A browser cannot set headers on a WebSocket.
  const queryToken = request.routeOptions.config.acceptsQueryToken && request.query.access_token;
  return bearerToken ?? (typeof queryToken === 'string' ? queryToken : undefined);
}

function isPublicRequest(request) {
  return request.routeOptions.config.isPublic || request.is404;
}

/** Sets `request.user` to `{ id, role, tokenHash }`, or to null without a valid token and on public routes. */
export function registerAuthentication(app, authenticateToken) {
  app.decorateRequest('user', null);
  app.addHook('onRequest', async (request) => {
    const token = !isPublicRequest(request) && readToken(request);
    request.user = token ? await authenticateToken(token) : null;
  });
}

/** Requires a session on every route. A route opts out with `config.isPublic`, or requires `config.role`. */
export function registerAuthorization(app) {
  app.addHook('onRequest', async (request) => {
    if (isPublicRequest(request)) {
      return;
    }
    if (!request.user) {
      throw new ApiError(401, 'unauthenticated', 'The Authorization header has no valid Bearer token');
    }
    const { role } = request.routeOptions.config;
    if (role && request.user.role !== role) {
      throw new ForbiddenError(`This route requires role "${role}", but the user has role "${request.user.role}"`);
    }
  });
}
