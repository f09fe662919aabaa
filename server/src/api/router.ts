import { randomUUID } from 'node:crypto';
import { OpenAPIHono, type z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { assertHandoverExists, RequestError } from '../domain/errors.js';
import { getHandoverStatus, type Handover } from '../domain/handover.js';
import { DAY_MS, MAX_PDF_BYTES } from '../domain/limits.js';
import { assertPdfSize } from '../domain/pdfStream.js';
import { generateToken, hashToken } from '../domain/tokens.js';
import { getLinkPath } from '../pages/link.js';
import type { AppEnv } from '../services.js';
import { getAuthorizedHandover } from './authentication.js';
import * as routes from './routes.js';
import type { handoverStatusSchema } from './schemas.js';
import { storePdf } from './storePdf.js';

const MAX_REPORTED_ISSUES = 5;

function serializeStatus(handover: Handover): z.infer<typeof handoverStatusSchema> {
  return {
    id: handover.id,
    status: getHandoverStatus(handover),
    acknowledgement: handover.acknowledgement,
    createdAt: handover.createdAt.toISOString(),
    expiresAt: handover.expiresAt.toISOString(),
    revokedAt: handover.revokedAt?.toISOString() ?? null,
  };
}

export const apiRouter = new OpenAPIHono<AppEnv>({
  defaultHook: (result): void => {
    if (result.success) return;
    const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUES);
    const message = issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; ');
    throw new RequestError('invalid_request', message);
  },
});

apiRouter.openapi(routes.getHealthRoute, async (context) => {
  await context.get('services').database.execute(sql`select 1`);
  return context.json({ status: 'ok' as const }, 200);
});

apiRouter.openapi(routes.testConnectionRoute, (context) =>
  context.json({ service: 'megohm' as const, maxPdfBytes: MAX_PDF_BYTES }, 200),
);

apiRouter.openapi(routes.createHandoverRoute, async (context) => {
  const { config, handovers } = context.get('services');
  const { expiresInDays, ...metadata } = context.req.valid('json');
  assertPdfSize(metadata.sizeBytes);

  const id = randomUUID();
  const linkToken = generateToken();
  const managementToken = generateToken();
  const createdAt = new Date();
  const expiresAt = new Date(createdAt.getTime() + expiresInDays * DAY_MS);
  await handovers.insert({
    ...metadata,
    id,
    linkTokenHash: hashToken(linkToken),
    managementTokenHash: hashToken(managementToken),
    createdAt,
    expiresAt,
  });

  const url = config.PUBLIC_URL + getLinkPath(linkToken);
  return context.json({ id, url, managementToken, expiresAt: expiresAt.toISOString() }, 201);
});

apiRouter.openapi(routes.uploadPdfRoute, async (context) => {
  const handover = await getAuthorizedHandover(context, context.req.valid('param').id);
  const publishedHandover = await storePdf(context.get('services'), handover, context.env.incoming);
  return context.json(serializeStatus(publishedHandover), 200);
});

apiRouter.openapi(routes.getHandoverStatusRoute, async (context) => {
  const handover = await getAuthorizedHandover(context, context.req.valid('param').id);
  return context.json(serializeStatus(handover), 200);
});

apiRouter.openapi(routes.revokeHandoverRoute, async (context) => {
  const { handovers, pdfs } = context.get('services');
  const { id } = await getAuthorizedHandover(context, context.req.valid('param').id);
  await handovers.markRevoked(id);
  await pdfs.deleteByHandoverId(id);

  const revokedHandover = await handovers.findById(id);
  assertHandoverExists(revokedHandover);
  return context.json(serializeStatus(revokedHandover), 200);
});
