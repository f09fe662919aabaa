import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { isDatabaseUnavailable } from '../database/connection.js';
import { ERROR_STATUSES, RequestError } from '../domain/errors.js';
import { ErrorPage } from '../pages/ErrorPage.js';
import type { AppEnv } from '../services.js';

const JSON_PATH_PATTERN = /^\/(api|health)(\/|$)/;

function toRequestError(error: Error): RequestError {
  if (error instanceof RequestError) return error;
  if (error instanceof HTTPException && error.status < 500) {
    return new RequestError('invalid_request', error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new RequestError('database_unavailable', 'The database is unavailable');
  }
  return new RequestError('internal_error', 'Internal server error');
}

/** Answers the API with the one JSON error shape, and recipients with a page. */
export function handleError(error: Error, context: Context<AppEnv>): Response | Promise<Response> {
  const { code, message } = toRequestError(error);
  const status = ERROR_STATUSES[code];
  if (status >= 500) context.get('services').logger.error({ err: error }, 'Request failed');
  if (status === 401) context.header('WWW-Authenticate', 'Bearer');

  if (JSON_PATH_PATTERN.test(context.req.path)) {
    return context.json({ error: { code, message } }, status);
  }
  return context.html(ErrorPage({ code, unsavedForm: context.get('submittedForm') }), status);
}
