import { z } from 'zod';

import type { components } from './schema.generated';

export type ApiFailure =
  | 'offline'
  | 'timeout'
  | 'rateLimited'
  | 'serverError'
  | 'wrongKey'
  | 'unknownService'
  | 'tooLarge'
  | 'tooManySheets'
  | 'damagedPdf'
  | 'notFound'
  | 'refused';

/** Expected failures are values, so that only a defect throws and reaches the crash reporter. */
export type ApiResult<Data> =
  { data: Data; failure?: undefined } | { data?: undefined; failure: ApiFailure };

const FAILURES_BY_CODE: ReadonlyMap<string, ApiFailure> = new Map<
  components['schemas']['ErrorCode'],
  ApiFailure
>([
  ['invalid_upload_key', 'wrongKey'],
  ['handover_not_found', 'notFound'],
  ['upload_interrupted', 'offline'],
  ['invalid_pdf', 'damagedPdf'],
  ['checksum_mismatch', 'damagedPdf'],
]);

const errorResponseSchema = z.object({ error: z.object({ code: z.string() }) });

/** Tests `status` first, because a reverse proxy sends these statuses with a body of its own. */
export function classifyErrorResponse(status: number, body: unknown): ApiFailure {
  if (status === 408 || status === 504) return 'timeout';
  if (status === 413) return 'tooLarge';
  if (status === 429) return 'rateLimited';
  if (status >= 500) return 'serverError';
  const { data } = errorResponseSchema.safeParse(body);
  return data ? (FAILURES_BY_CODE.get(data.error.code) ?? 'refused') : 'unknownService';
}

/** True if the same request may succeed later. */
export function isTransient(failure: ApiFailure): boolean {
  return ['offline', 'timeout', 'rateLimited', 'serverError'].includes(failure);
}
