import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { RequestError } from '../domain/errors.js';
import type { AppEnv } from '../services.js';

export function limitBodySize(maxBytes: number): MiddlewareHandler<AppEnv> {
  return bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      throw new RequestError(
        'request_too_large',
        `The body exceeds the limit of ${maxBytes} bytes`,
      );
    },
  });
}
