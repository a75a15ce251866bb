import { z } from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;

const quote = (value: unknown) =>
  typeof value === 'string' ? `'${value.replaceAll('\\', '\\\\')}'` : String(value);
export const listOf = (values: readonly unknown[]) => `[${values.map(quote).join(', ')}]`;
const unanchored = (pattern: string) => pattern.replace(/^\^|\$$/g, '');

function bounds(value: string, min: number | undefined, max: number | undefined) {
  const isBound = (limit?: number) =>
    limit !== undefined && Math.abs(limit) < Number.MAX_SAFE_INTEGER;
  return [
    ...(isBound(min) ? [`${value} >= ${min}`] : []),
    ...(isBound(max) ? [`${value} <= ${max}`] : []),
  ];
}

function stringChecks(value: string, { pattern, minLength, maxLength }: Schema) {
  if (!pattern && maxLength === undefined) throw new Error(`${value} needs a maximum length`);
  return [
    pattern ? `${value}.matches(${quote(unanchored(pattern))})` : `${value} is string`,
    // Schemas count characters, and rules count an emoji as two.
    ...bounds(`${value}.size()`, minLength, maxLength && maxLength * 2),
  ];
}

/** Rules cannot loop, so a list is joined and matched whole. */
function listChecks(value: string, { items, minItems, maxItems }: Schema) {
  const { pattern } = items as Schema;
  if (!pattern || maxItems === undefined) {
    throw new Error(`${value} must be a bounded list of strings that have a pattern`);
  }
  const item = `(${unanchored(pattern)})`;
  return [
    `${value} is list`,
    ...bounds(`${value}.size()`, minItems, maxItems),
    `${value}.join(' ').matches(${quote(`(${item}( ${item})*)?`)})`,
    `${value}.join('').matches('[^ ]*')`,
  ];
}

const fieldChecks = (value: string, { properties = {} }: Schema) =>
  Object.entries(properties).map(([name, field]) => check(`${value}.${name}`, field as Schema));

function checks(value: string, schema: Schema): string[] {
  if (Array.isArray(schema.type)) {
    return checks(value, { anyOf: schema.type.map((type) => ({ ...schema, type })) });
  }
  if (schema.anyOf) {
    // Null comes last in the schema and has to be tried first.
    const options = schema.anyOf.map((option) => check(value, option)).reverse();
    return [`(${options.join(' || ')})`];
  }
  if (schema.enum) return [`${value} in ${listOf(schema.enum)}`];
  switch (schema.type) {
    case 'null':
      return [`${value} == null`];
    case 'boolean':
      return [`${value} is bool`];
    case 'integer':
      return [`${value} is int`, ...bounds(value, schema.minimum, schema.maximum)];
    case 'string':
      return stringChecks(value, schema);
    case 'array':
      return listChecks(value, schema);
    case 'object':
      return [
        `${value}.keys().hasOnly(${listOf(Object.keys(schema.properties ?? {}))})`,
        ...fieldChecks(value, schema),
      ];
    default:
      throw new Error(`${value} has a type that rules cannot check`);
  }
}

const check = (value: string, schema: Schema) => checks(value, schema).join(' && ');

/** One rules condition for each field of a schema. Reading a missing field denies the write. */
export const conditionsFor = (schema: z.ZodObject): string[] =>
  fieldChecks('d', z.toJSONSchema(schema));
