import { getHandoverStatus, type Handover } from './handover.js';

/** The HTTP status of each machine-readable error code. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  upload_interrupted: 400,
  invalid_upload_key: 401,
  invalid_management_token: 401,
  handover_not_found: 404,
  route_not_found: 404,
  handover_expired: 410,
  handover_revoked: 410,
  pdf_too_large: 413,
  request_too_large: 413,
  invalid_pdf: 422,
  checksum_mismatch: 422,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** A failure whose `message` is safe to send to the client. */
export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Throws unless `handover` is defined. */
export function assertHandoverExists(handover: Handover | undefined): asserts handover {
  if (!handover) throw new RequestError('handover_not_found', 'The handover does not exist');
}

/** Throws unless `handover` exists and is neither expired nor revoked. */
export function assertHandoverActive(handover: Handover | undefined): asserts handover {
  assertHandoverExists(handover);
  const status = getHandoverStatus(handover);
  if (status === 'expired' || status === 'revoked') {
    throw new RequestError(`handover_${status}`, `Handover ${handover.id} is ${status}`);
  }
}
