import type { JSX } from 'hono/jsx/jsx-runtime';
import { mdiFlashAlertOutline } from '@mdi/js';
import { Icon } from './Icon.js';

export function AuthorityNotice(): JSX.Element {
  return (
    <p class="notice tone-warning">
      <Icon path={mdiFlashAlertOutline} />
      Acknowledging this handover is not authority to energise.
    </p>
  );
}
