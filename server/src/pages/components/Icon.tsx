import { html } from 'hono/html';
import type { JSX } from 'hono/jsx/jsx-runtime';

/**
 * A decorative Material Design icon. The text beside it carries the meaning. A template avoids the
 * namespace context that JSX creates for each `svg` element.
 */
export function Icon({ path }: { path: string }): JSX.Element {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${path}" /></svg>`;
}
