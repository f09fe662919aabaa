import type { JSX } from 'hono/jsx/jsx-runtime';
import { mdiAlertCircleOutline } from '@mdi/js';
import { Icon } from './Icon.js';

export function ErrorNotice({ message }: { message: string }): JSX.Element {
  return (
    <p class="notice tone-fail" role="alert">
      <Icon path={mdiAlertCircleOutline} />
      {message}
    </p>
  );
}
