import { API_ERRORS, type ApiErrorCode, ERROR_HEADER } from '@ledger/shared';
import type { Context } from 'hono';

/** A refusal whose message is safe to send to the caller. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** Logs kinds, codes and stack frames, never messages: a failed query's message quotes its parameters. */
export function logFault(during: string, fault: unknown): void {
  const causes = [];
  for (let cause = fault; cause instanceof Error; cause = cause.cause) {
    const frames = cause.stack
      ?.split(cause.message)
      .at(-1)
      ?.match(/^ +at .*/gm)
      ?.slice(0, 8);
    causes.push({ kind: cause.constructor.name, code: 'code' in cause ? cause.code : undefined, frames });
  }
  console.error(JSON.stringify({ time: new Date(), during, causes }));
}

export function answerError(error: Error, c: Context): Response {
  const refusal =
    error instanceof ApiError ? error : new ApiError('internal', 'Something failed. Try again.');
  if (refusal !== error) logFault(`${c.req.method} ${c.req.path}`, error);
  const { code, message, headers } = refusal;
  return c.json({ error: code, message }, API_ERRORS[code], { ...headers, [ERROR_HEADER]: code });
}
