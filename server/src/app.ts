import { Hono, type MiddlewareHandler } from 'hono';
import { apiRouter } from './api/router.js';
import { RequestError } from './domain/errors.js';
import { handleError } from './http/errorHandler.js';
import { limitRequestRate } from './http/rateLimit.js';
import { logRequest } from './http/requestLog.js';
import { setSecurityHeaders } from './http/securityHeaders.js';
import { assetRouter } from './pages/assets.js';
import { pageRouter } from './pages/router.js';
import type { AppEnv, Services } from './services.js';

/** `apiMiddleware` is supplied by the entry point and runs before every API route. */
export function createApp(
  services: Services,
  apiMiddleware: MiddlewareHandler[] = [],
): Hono<AppEnv> {
  const { API_REQUESTS_PER_MINUTE, PAGE_REQUESTS_PER_MINUTE } = services.config;

  return new Hono<AppEnv>({ strict: false })
    .use((context, next) => {
      context.set('services', services);
      return next();
    })
    .use(logRequest, setSecurityHeaders)
    .use('/api/*', ...apiMiddleware, limitRequestRate('api', API_REQUESTS_PER_MINUTE))
    .use('/h/*', limitRequestRate('page', PAGE_REQUESTS_PER_MINUTE))
    .route('/', apiRouter)
    .route('/', assetRouter)
    .route('/', pageRouter)
    .notFound((context) =>
      handleError(new RequestError('route_not_found', 'The route does not exist'), context),
    )
    .onError(handleError);
}
