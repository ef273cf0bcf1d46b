import { ApiError, ForbiddenError } from './errors.js';

export function readBearerToken(request) {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/**
 * Requires a session on every route and sets `request.user` to `{ id, role, tokenHash }`.
 * A route opts out with `config.isPublic`, and restricts itself to one role with `config.role`.
 */
export function registerAuthentication(app, authenticateToken) {
  app.decorateRequest('user', null);
  app.addHook('onRequest', async (request) => {
    const { isPublic, role } = request.routeOptions.config;
    if (isPublic || request.is404) {
      return;
    }
    const token = readBearerToken(request);
    request.user = token ? await authenticateToken(token) : null;
    if (!request.user) {
      throw new ApiError(401, 'unauthenticated', 'The Authorization header has no valid Bearer token');
    }
    if (role && request.user.role !== role) {
      throw new ForbiddenError(`This route requires role "${role}", but the user has role "${request.user.role}"`);
    }
  });
}
