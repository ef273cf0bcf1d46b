import { MAX_LEAD_DAYS, MIN_LEAD_MINUTES } from '@kerbline/domain';

const CONSTRAINTS_BY_CODE = {
  pickup_too_soon: `minimum ${MIN_LEAD_MINUTES} minutes ahead`,
  pickup_too_far: `maximum ${MAX_LEAD_DAYS} days ahead`,
};

export class ApiError extends Error {
  constructor(statusCode, code, message, fieldErrors) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

export class ValidationError extends ApiError {
  /** `fieldErrors` maps each invalid field to an error code, and `constraints` to a description of its limit. */
  constructor(fieldErrors, constraints = {}) {
    const descriptions = Object.entries(fieldErrors).map(([field, code]) =>
      constraints[field] ? `${field}: ${code} (${constraints[field]})` : `${field}: ${code}`,
    );
    super(400, 'validation_failed', `Invalid fields: ${descriptions.join('; ')}`, fieldErrors);
  }
}

export class ForbiddenError extends ApiError {
  constructor(message) {
    super(403, 'forbidden', message);
  }
}

export class NotFoundError extends ApiError {
  constructor(resourceName, id) {
    super(404, 'not_found', `${resourceName} "${id}" was not found`);
  }
}

export class ConflictError extends ApiError {
  constructor(code, message) {
    super(409, code, message);
  }
}

export class IdConflictError extends ConflictError {
  constructor(resourceName, id) {
    super('id_conflict', `${resourceName} id "${id}" belongs to another request`);
  }
}

export class RateLimitError extends ApiError {
  constructor(limitDescription, retryAfterSeconds) {
    super(429, 'rate_limited', `Exceeded the limit of ${limitDescription}`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export class ServiceUnavailableError extends ApiError {
  constructor(message, { code = 'service_unavailable', cause } = {}) {
    super(503, code, message);
    this.cause = cause;
  }
}

/** `fieldErrors` is the result of one of the domain's validation functions. */
export function assertNoFieldErrors(fieldErrors) {
  const entries = Object.entries(fieldErrors);
  if (entries.length > 0) {
    const constraints = Object.fromEntries(entries.map(([field, code]) => [field, CONSTRAINTS_BY_CODE[code]]));
    throw new ValidationError(fieldErrors, constraints);
  }
}
