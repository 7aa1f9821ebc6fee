import { AxiosError, create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';
import { CancelledError, RefusedError } from '../utils/errors';
import { TimedOutError, UnreachableError } from './errors';

export type Send = <Answer>(
  request: AxiosRequestConfig,
  schema: ZodType<Answer>,
) => Promise<Answer>;

export function createTransport(baseUrl: string, timeoutMs: number): Send {
  const client = create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    transitional: { clarifyTimeoutError: true },
  });

  return async (request, schema) => {
    const response = await client.request(request).catch((error: unknown) => {
      throw typedFailure(error);
    });
    const answer = schema.safeParse(response.data);
    // A hotel's sign-in page answers 200 too, so a strange answer means we did not get through.
    if (!answer.success) throw new UnreachableError(answer.error);
    return answer.data;
  };
}

/** Leaves axios's own error behind: it holds the request, with its token, search or address. */
function typedFailure(error: unknown): unknown {
  if (isCancel(error)) return new CancelledError();
  if (!isAxiosError(error)) return error;
  if (error.code === AxiosError.ETIMEDOUT) return new TimedOutError();
  if (error.response && error.response.status >= 400) {
    return new RefusedError(error.response.status);
  }
  return new UnreachableError();
}
