import { z } from 'zod';

import { parseServerAddress } from '../../api/connectionInput';
import { createdHandoverSchema, linkStateSchema } from '../../api/responseSchemas';
import { LINK_STATUSES, type Link } from '../../domain/link';

export const linkSchema: z.ZodType<Link> = z.object({
  ...createdHandoverSchema.shape,
  ...linkStateSchema.shape,
  status: z.enum(LINK_STATUSES),
  handoverId: z.string(),
  serverUrl: z.string().refine((url) => parseServerAddress(url).value === url),
  createdAt: z.iso.datetime(),
  checkedAt: z.iso.datetime(),
});
