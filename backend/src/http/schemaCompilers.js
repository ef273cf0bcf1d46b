import buildSerializer from 'fast-json-stringify';
import { z } from 'zod';
import { NotFoundError, ValidationError } from './errors.js';

function describeConstraint(issue) {
  switch (issue.code) {
    case 'too_big':
      return `maximum ${issue.maximum}`;
    case 'too_small':
      return `minimum ${issue.minimum}`;
    case 'invalid_type':
      return `expected ${issue.expected}`;
    case 'invalid_value':
      return `expected one of ${issue.values.join(', ')}`;
    case 'invalid_format':
      return `expected format ${issue.format}`;
    default:
      return undefined;
  }
}

/** Converts a zod error. An issue without a path is reported under `rootName`; the first issue of a field wins. */
function toValidationError(zodError, rootName) {
  const fieldErrors = {};
  const constraints = {};
  for (const issue of zodError.issues.toReversed()) {
    const field = issue.path.join('.') || rootName;
    fieldErrors[field] = issue.message;
    constraints[field] = describeConstraint(issue);
  }
  return new ValidationError(fieldErrors, constraints);
}

export function compileValidator({ schema, httpPart }) {
  return (input) => {
    const { data, error } = schema.safeParse(input ?? {});
    if (!error) {
      return { value: data };
    }
    // A malformed id in the path names no resource.
    const isPathError = httpPart === 'params';
    return { error: isPathError ? new NotFoundError('Resource', input.id) : toValidationError(error, httpPart) };
  };
}

const serializersBySchema = new WeakMap();

/** A serializer writes only the fields that its response schema declares. */
export function compileSerializer({ schema }) {
  if (!serializersBySchema.has(schema)) {
    serializersBySchema.set(schema, buildSerializer(z.toJSONSchema(schema, { target: 'openapi-3.0' })));
  }
  return serializersBySchema.get(schema);
}
