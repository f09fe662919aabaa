import { z } from 'zod';

import { DECISIONS, SERVER_STATUSES } from '../domain/link';
import type { components } from './schema.generated';

type Schemas = components['schemas'];

export const connectionSchema = z.object({
  service: z.literal('megohm'),
}) satisfies z.ZodType<Pick<Schemas['Connection'], 'service'>>;

export const createdHandoverSchema = z.object({
  id: z.uuid(),
  url: z.url({ protocol: /^https?$/ }),
  managementToken: z.string().regex(/^[!-~]+$/),
  expiresAt: z.iso.datetime(),
}) satisfies z.ZodType<Schemas['CreatedHandover']>;

export const linkStateSchema = z.object({
  status: z.enum(SERVER_STATUSES),
  acknowledgement: z
    .object({
      decision: z.enum(DECISIONS),
      name: z.string(),
      company: z.string(),
      comment: z.string(),
      acknowledgedAt: z.iso.datetime(),
    })
    .nullable(),
  expiresAt: z.iso.datetime(),
  revokedAt: z.iso.datetime().nullable(),
}) satisfies z.ZodType<Omit<Schemas['HandoverStatus'], 'id' | 'createdAt'>>;
