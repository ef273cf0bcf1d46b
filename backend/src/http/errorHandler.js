import { isDuplicateKeyError, isTransientDatabaseError } from '../database/connection.js';
import { ApiError, ConflictError, ServiceUnavailableError } from './errors.js';

function toApiError(error, request) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError(413, 'body_too_large', `Request body exceeds ${request.routeOptions.bodyLimit} bytes`);
  }
  if (error.statusCode < 500) {
    return new ApiError(400, 'malformed_request', error.message);
  }
  if (isTransientDatabaseError(error)) {
    return new ServiceUnavailableError('The database is unavailable');
  }
  if (isDuplicateKeyError(error)) {
    return new ConflictError('id_conflict', 'A concurrent request stored a resource with the same id');
  }
  return new ApiError(500, 'internal_error', `Request ${request.id} failed`);
}

export function handleError(error, request, reply) {
  const { statusCode, code, message, fieldErrors, retryAfterSeconds } = toApiError(error, request);
  if (statusCode === 500) {
    request.log.error({ err: error }, 'Request failed');
  } else if (statusCode === 503) {
    request.log.warn({ err: error }, 'A dependency is unavailable');
  }
  if (retryAfterSeconds) {
    reply.header('retry-after', retryAfterSeconds);
  }
  reply.code(statusCode).send({ code, message, fieldErrors });
}
