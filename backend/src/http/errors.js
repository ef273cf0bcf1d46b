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
