import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Appearance } from '../appearance.js';
import { Icon } from './Icon.js';

interface HeadlineProps {
  caption: string;
  appearance: Appearance;
}

export function Headline({ caption, appearance }: HeadlineProps): JSX.Element {
  return (
    <div class={`headline tone-${appearance.tone}`}>
      <Icon path={appearance.icon} />
      <p>{caption}</p>
      <h2>{appearance.label}</h2>
    </div>
  );
}
