import { ApiError } from './errors.js';

function toApiError(error, request) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError(413, 'body_too_large', `Request body exceeds ${request.routeOptions.bodyLimit} bytes`);
  }
  if (String(error.code).startsWith('FST_') && error.statusCode < 500) {
    return new ApiError(400, 'malformed_request', error.message);
  }
  request.log.error({ err: error }, 'Request failed');
  return new ApiError(500, 'internal_error', `Request ${request.id} failed`);
}

export function handleError(error, request, reply) {
  const { statusCode, code, message, fieldErrors } = toApiError(error, request);
  reply.code(statusCode).send({ code, message, fieldErrors });
}
