import { createMiddleware } from 'hono/factory';
import type { AppEnv } from '../services.js';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const SECURITY_HEADERS = new Map([
  ['Cache-Control', 'no-store'],
  ['Content-Security-Policy', CONTENT_SECURITY_POLICY],
  ['Referrer-Policy', 'no-referrer'],
  ['Strict-Transport-Security', 'max-age=31536000'],
  ['X-Content-Type-Options', 'nosniff'],
  ['X-Robots-Tag', 'noindex, nofollow'],
]);

/** Sets the defaults of every response, errors included. A handler's own header takes precedence. */
export const setSecurityHeaders = createMiddleware<AppEnv>((context, next) => {
  context.env.outgoing.setHeaders(SECURITY_HEADERS);
  return next();
});
