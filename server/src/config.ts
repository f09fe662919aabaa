import { z } from 'zod';

const requestLimitSchema = z.coerce.number().int().min(1).max(1_000_000_000);

const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  UPLOAD_KEY: z
    .string()
    .regex(/^[!-~]{16,256}$/, 'Expected 16 to 256 printable ASCII characters with no spaces'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform((text) => new URL(text))
    .refine((url) => url.href === `${url.origin}/`, 'Expected an origin with no path or query')
    .refine(
      (url) => url.protocol === 'https:' || ['localhost', '127.0.0.1'].includes(url.hostname),
      'Expected https unless the host is localhost',
    )
    .transform((url) => url.origin),
  PORT: z
    .string()
    .regex(/^\d+$/, 'Expected a port number')
    .transform(Number)
    .pipe(z.int().max(65_535)),
  HOST: z.string().min(1).optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  API_REQUESTS_PER_MINUTE: requestLimitSchema.default(600),
  PAGE_REQUESTS_PER_MINUTE: requestLimitSchema.default(120),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

export type Config = z.output<typeof configSchema>;

/** Throws an error that names each invalid variable, and never its value. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
