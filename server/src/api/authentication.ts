import type { Context } from 'hono';
import { createMiddleware } from 'hono/factory';
import { assertHandoverExists, RequestError } from '../domain/errors.js';
import type { Handover } from '../domain/handover.js';
import { hashToken, verifyToken } from '../domain/tokens.js';
import type { AppEnv } from '../services.js';

function getBearerToken(context: Context): string {
  return context.req.header('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1] ?? '';
}

export const requireUploadKey = createMiddleware<AppEnv>((context, next) => {
  const { config } = context.get('services');
  if (!verifyToken(getBearerToken(context), hashToken(config.UPLOAD_KEY))) {
    throw new RequestError('invalid_upload_key', 'The bearer token is not the upload key');
  }
  return next();
});

/** Returns handover `id` if the request carries its management token. */
export async function getAuthorizedHandover(
  context: Context<AppEnv>,
  id: string,
): Promise<Handover> {
  const handover = await context.get('services').handovers.findById(id);
  assertHandoverExists(handover);
  if (!verifyToken(getBearerToken(context), handover.managementTokenHash)) {
    throw new RequestError(
      'invalid_management_token',
      `The bearer token is not the management token of handover ${id}`,
    );
  }
  return handover;
}
