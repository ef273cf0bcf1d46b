import { sql } from 'kysely';
import { z } from 'zod';
import { ValidationError } from '../http/errors.js';

/** `column` is `table.field`, and `schema` parses the field's value in a cursor. */
export function createSortKey(column, schema) {
  return { field: column.split('.').at(-1), expression: sql.ref(column), schema };
}

export function encodeCursor(row, sortKeys) {
  return Buffer.from(JSON.stringify(sortKeys.map(({ field }) => row[field]))).toString('base64url');
}

export function decodeCursor(cursor, sortKeys) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.tuple(sortKeys.map(({ schema }) => schema)).parse(values);
  } catch {
    throw new ValidationError({ cursor: 'invalid' }, { cursor: 'expected the nextCursor of the previous page' });
  }
}

// MySQL derives an index range from `a > ? OR (a = ? AND b > ?)`, but not from `(a, b) > (?, ?)`.
function buildKeysetCondition([{ expression }, ...otherKeys], [value, ...otherValues], operator) {
  const isBeyondValue = sql`${expression} ${operator} ${value}`;
  if (otherKeys.length === 0) {
    return isBeyondValue;
  }
  const tieCondition = buildKeysetCondition(otherKeys, otherValues, operator);
  return sql`(${isBeyondValue} OR (${expression} = ${value} AND ${tieCondition}))`;
}

/** Returns `{ items, nextCursor }`. `query` must select the field of each sort key, and the last key must be unique. */
export async function fetchPage(query, sortKeys, { cursor, limit, order = 'asc' }) {
  let pageQuery = query.limit(limit + 1);
  for (const { expression } of sortKeys) {
    pageQuery = pageQuery.orderBy(expression, order);
  }
  if (cursor) {
    const operator = sql.raw(order === 'asc' ? '>' : '<');
    pageQuery = pageQuery.where(buildKeysetCondition(sortKeys, decodeCursor(cursor, sortKeys), operator));
  }
  const rows = await pageQuery.execute();
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? encodeCursor(items.at(-1), sortKeys) : null };
}
