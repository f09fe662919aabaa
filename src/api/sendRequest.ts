import type { z } from 'zod';

import { classifyErrorResponse, type ApiResult } from './apiResult';

/** No transport throws these. `TypeError` is absent because `fetch` uses it for network failures. */
const PROGRAMMING_ERROR_TYPES = [RangeError, ReferenceError, SyntaxError, URIError];

export interface RawResponse {
  status: number;
  /** The text of the body, or its value if it is already parsed. */
  body: unknown;
}

interface ApiRequest<Data> {
  schema: z.ZodType<Data>;
  timeoutMs: number;
  /** An abort gives the failure `offline`, so the owner of `signal` must check it first. */
  signal?: AbortSignal;
  send: (signal: AbortSignal, restartTimeout: () => void) => Promise<RawResponse>;
}

function parseBody(body: unknown): unknown {
  try {
    return typeof body === 'string' ? JSON.parse(body) : body;
  } catch {
    return null;
  }
}

/** Validates a success too, because any website or Wi-Fi sign-in page can answer 200. */
function parseResponse<Data>(schema: z.ZodType<Data>, response: RawResponse): ApiResult<Data> {
  const { status } = response;
  const body = parseBody(response.body);
  if (status < 200 || status >= 300) return { failure: classifyErrorResponse(status, body) };
  const result = schema.safeParse(body);
  return result.success ? { data: result.data } : { failure: 'unknownService' };
}

/** Uses its own timer, because an upload restarts it and `AbortSignal.timeout` cannot restart. */
export async function sendRequest<Data>(request: ApiRequest<Data>): Promise<ApiResult<Data>> {
  const { schema, timeoutMs, signal, send } = request;
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, timeoutMs);

  function restartTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, timeoutMs);
  }

  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) abortRequest();
  try {
    return parseResponse(schema, await send(controller.signal, restartTimeout));
  } catch (error) {
    if (PROGRAMMING_ERROR_TYPES.some((errorType) => error instanceof errorType)) throw error;
    return { failure: controller.signal.aborted && !signal?.aborted ? 'timeout' : 'offline' };
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
