import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';
import type { AppEnv } from '../services.js';

/** Logs the route pattern and never the URL, which can hold a link token. */
export const logRequest = createMiddleware<AppEnv>(async (context, next) => {
  const startMs = performance.now();
  await next();
  context.get('services').logger.info(
    {
      method: context.req.method,
      route: routePath(context),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startMs),
    },
    'Request handled',
  );
});
