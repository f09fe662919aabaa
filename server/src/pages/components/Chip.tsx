import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Appearance } from '../appearance.js';
import { Icon } from './Icon.js';

export function Chip({ label, icon, tone }: Appearance): JSX.Element {
  return (
    <span class={`chip tone-${tone}`}>
      <Icon path={icon} />
      {label}
    </span>
  );
}
