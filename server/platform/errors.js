import { MESSAGES, messageFor } from '@freight/domain/messages/index';

/**
 * A request that the server will not carry out. `code` is a message key, and each of `fields` is
 * one too, or `{code, ...values}` for a message with blanks.
 */
export class Refusal extends Error {
  constructor(statusCode, code, fields) {
    super(code);
    this.statusCode = statusCode;
    this.code = code;
    this.fields = fields;
  }
}

/** The server has more in hand than it can do in good time. */
export class Overload extends Refusal {
  constructor() {
    super(503, 'unavailable');
  }
}

export const isWorthLogging = (refusal) =>
  refusal.statusCode >= 500 && !(refusal instanceof Overload);

/** A 400 for `{code, ...values}` by field, which says the first of them. */
export const refusalOf = (problems) => new Refusal(400, Object.values(problems)[0].code, problems);

/** Something the server depends on is out of reach, so the client should try again later. */
export class Outage extends Error {}

/** Why a command cannot go on, worded for the operator and printed without a stack. */
export class StartError extends Error {}

const fallbackMessage = (issue) => (issue.input === undefined ? 'value_missing' : 'value_invalid');

/** Parses with a zod schema, or throws a 400 that names each field's first problem. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input, { error: fallbackMessage });
  if (result.success) return result.data;

  const fields = new Map();
  let code = 'invalid_input';
  for (const { path, message } of result.error.issues) {
    const key = Object.hasOwn(MESSAGES, message) ? message : 'value_invalid';
    const name = path.join('.');
    if (name === '' && !key.startsWith('value_')) code = key;
    if (name !== '' && !fields.has(name)) fields.set(name, key);
  }
  throw new Refusal(400, code, fields.size > 0 ? Object.fromEntries(fields) : undefined);
}

const FRAMEWORK_REFUSALS = {
  FST_ERR_CTP_BODY_TOO_LARGE: [413, 'body_too_large'],
  FST_ERR_CTP_INVALID_JSON_BODY: [400, 'malformed_json'],
  FST_ERR_CTP_INVALID_MEDIA_TYPE: [400, 'malformed_json'],
  FST_ERR_CTP_EMPTY_JSON_BODY: [400, 'malformed_json'],
};

// Network failures, then SQLSTATEs: connection lost, deadlock, resources, shutdown, read-only standby.
const PASSING_CODE =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|ENOSPC|08|40001|40P01|53|55000|57|25006)/;
// node-postgres gives these failures no code.
const PASSING_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout)|not queryable$/;
// A value that passed its schema and that the database cannot hold, such as text with a NUL in it.
// Answering 500 would have a phone retry it for ever.
const UNSTORABLE_CODE = /^22[0-9A-Z]{3}$/;

export const rootCause = (error) => (error.cause instanceof Error ? rootCause(error.cause) : error);

/** What the client is told about any error. */
export function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (Object.hasOwn(FRAMEWORK_REFUSALS, error.code)) {
    return new Refusal(...FRAMEWORK_REFUSALS[error.code]);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(400, 'malformed_request');
  }
  const { code, message } = rootCause(error);
  if (error instanceof Outage || PASSING_CODE.test(code) || PASSING_MESSAGE.test(message)) {
    return new Refusal(503, 'unavailable');
  }
  if (UNSTORABLE_CODE.test(code)) return new Refusal(400, 'invalid_input');
  return new Refusal(500, 'server_error');
}

/** The one error shape, `{code, message, fields?}`, in the reader's language. */
export function errorBody({ code, fields }, language) {
  const say = (problem) => messageFor(problem.code ?? problem, language, problem);
  const problems = Object.entries(fields ?? {});
  const [, chief = code] = problems.find(([, problem]) => problem.code === code) ?? [];
  const body = { code, message: say(chief) };
  if (fields) body.fields = Object.fromEntries(problems.map(([name, each]) => [name, say(each)]));
  return body;
}

/** An error as it may be logged. A failed query's own message and detail quote its values. */
export function describeError(error) {
  const cause = rootCause(error);
  const quotesValues = 'params' in cause || UNSTORABLE_CODE.test(cause.code);
  const frames = error.stack?.replace(error.message, '').match(/^ +at .*$/gm);
  return {
    type: cause.constructor.name,
    code: cause.code,
    message: quotesValues ? undefined : cause.message,
    stack: frames?.join('\n'),
  };
}
