import { assertHandoverActive, RequestError } from '../domain/errors.js';
import type { Handover } from '../domain/handover.js';
import { hashToken } from '../domain/tokens.js';
import type { Services } from '../services.js';

export interface PublishedHandover extends Handover {
  uploadId: string;
}

export function getLinkPath(linkToken: string): string {
  return `/h/${linkToken}`;
}

function isPublished(handover: Handover): handover is PublishedHandover {
  return handover.uploadId !== null;
}

/** Throws unless `linkToken` belongs to an active handover whose PDF is uploaded. */
export async function resolveLink(
  services: Services,
  linkToken: string,
): Promise<PublishedHandover> {
  const handover = await services.handovers.findByLinkTokenHash(hashToken(linkToken));
  assertHandoverActive(handover);
  if (isPublished(handover)) return handover;
  throw new RequestError('handover_not_found', `Handover ${handover.id} has no PDF yet`);
}
