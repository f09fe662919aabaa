import type { JSX } from 'hono/jsx/jsx-runtime';

/** A decorative Material Design icon. The text beside it carries the meaning. */
export function Icon({ path }: { path: string }): JSX.Element {
  return (
    <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d={path} />
    </svg>
  );
}
