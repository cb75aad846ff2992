import compileSerializer, { type AnySchema } from 'fast-json-stringify';
import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';
import { notFound, Refusal } from '../refusal';

const KINDS: Record<string, string | undefined> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a JSON object',
  date: 'a date written YYYY-MM-DD',
  datetime: 'an instant such as 2027-03-29T08:00:00Z',
  guid: 'an id',
};

/** Words for the faults that the field rules don't cover: a missing value, or one of the wrong kind. */
function describe(issue: z.core.$ZodRawIssue): string | undefined {
  const name = issue.path?.findLast((key) => typeof key === 'string') ?? 'The body';
  if (issue.input === undefined) return `${name} is required`;
  if (issue.input === null) return issue.path?.length ? `${name} can't be null` : `${name} is required`;
  const unit = typeof issue.input === 'string' ? ' characters' : Array.isArray(issue.input) ? ' items' : '';
  switch (issue.code) {
    case 'invalid_type':
      return `${name} must be ${KINDS[issue.expected] ?? issue.expected}`;
    case 'invalid_format':
      return `${name} must be ${KINDS[issue.format] ?? issue.format}`;
    case 'invalid_value':
      return `${name} must be one of ${issue.values.map(String).join(', ')}`;
    case 'too_small':
      return `${name} must be at least ${issue.minimum}${unit}`;
    case 'too_big':
      return `${name} must be at most ${issue.maximum}${unit}`;
    default:
      return undefined;
  }
}

const MOST_FAULTS_NAMED = 20;

/** A form sends `?max_price_minor=` for a filter that was left empty. */
const withoutBlanks = (query: object) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input: unknown) => {
    const result = schema.safeParse(httpPart === 'querystring' ? withoutBlanks(input as object) : input, {
      error: describe,
    });
    if (result.success) return { value: result.data };
    if (httpPart === 'params') return { error: notFound('record') };

    const issues = result.error.issues.slice(0, MOST_FAULTS_NAMED);
    const fields = Object.fromEntries(
      issues.toReversed().map((issue) => [issue.path.join('.'), issue.message]),
    );
    const message = `${issues[0]?.message ?? 'The request is not valid'}.`;
    return { error: new Refusal(422, { reason: 'invalid_input', message, fields }) };
  };

/** Writes only the fields that the contract names. Compiled at first use, to keep start-up short. */
export const serializerCompiler: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let serialize: ((reply: unknown) => string) | undefined;
  return (reply) => {
    serialize ??= compileSerializer(z.toJSONSchema(schema, { target: 'openapi-3.0', override }) as AnySchema);
    return serialize(reply);
  };
};

/** Instants and dates are text already, and the serializer is slower on a string with a format. */
function override({ jsonSchema }: { jsonSchema: z.core.JSONSchema.BaseSchema }): void {
  delete jsonSchema.format;
}
