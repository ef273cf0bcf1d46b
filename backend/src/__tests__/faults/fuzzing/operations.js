// An operation is one method and path of /openapi.json, so a new route is fuzzed as soon as it exists.
import * as fc from 'fast-check';
import { createCorruptBytesArbitrary, createInvalidValueArbitrary, cursorArbitrary } from './invalidValues.js';

function parseOperation(method, path, { parameters = [], requestBody }) {
  const [contentType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  const queryEntries = parameters
    .filter((parameter) => parameter.in === 'query')
    .map(({ name, schema }) => [name, schema]);
  const fieldSchemas = content?.schema.properties ?? Object.fromEntries(queryEntries);
  return { name: `${method} ${path}`, method, path, contentType, fieldSchemas };
}

/** Lists the operations that have a path parameter, a query or a body. */
export function listOperationsWithInput(openApiDocument) {
  return Object.entries(openApiDocument.paths)
    .flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, definition]) => parseOperation(method.toUpperCase(), path, definition)),
    )
    .filter(({ path, fieldSchemas }) => path.includes('{id}') || Object.keys(fieldSchemas).length > 0);
}

/** Replaces few of the fields and `pathId`, so that a request passes most checks and reaches the code behind them. */
export function createChangesArbitrary({ path, fieldSchemas }, validPhoto) {
  const specialArbitraries = { cursor: cursorArbitrary, photo: createCorruptBytesArbitrary(validPhoto) };
  const schemas = { ...fieldSchemas, ...(path.includes('{id}') && { pathId: {} }) };
  const entryArbitraries = Object.entries(schemas).map(([name, schema]) =>
    fc.tuple(fc.constant(name), specialArbitraries[name] ?? createInvalidValueArbitrary(schema)),
  );
  return fc.array(fc.oneof(...entryArbitraries), { minLength: 1, maxLength: 2 }).map(Object.fromEntries);
}

function formatText(value) {
  return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
}

function buildFormData(entries) {
  const formData = new FormData();
  for (const [name, value] of entries) {
    formData.append(name, Buffer.isBuffer(value) ? new Blob([value]) : formatText(value));
  }
  return formData;
}

export function getOperationPath({ path }, pathId) {
  return path.replace('{id}', encodeURIComponent(formatText(pathId)));
}

/** Sends those of `values` that `operation` declares, as `values.user`. */
export function sendOperation(context, operation, { user, pathId, ...values }) {
  const { method, contentType, fieldSchemas } = operation;
  const path = getOperationPath(operation, pathId);
  const entries = Object.entries(values).filter(([name, value]) => name in fieldSchemas && value !== undefined);
  if (!contentType) {
    const query = Object.fromEntries(entries.map(([name, value]) => [name, formatText(value)]));
    return context.sendRequest(method, path, { user, query });
  }
  const body = contentType === 'multipart/form-data' ? buildFormData(entries) : Object.fromEntries(entries);
  return context.sendRequest(method, path, { user, body });
}
