import type { JSX } from 'hono/jsx/jsx-runtime';
import {
  mdiAlertCircleOutline,
  mdiClockAlertOutline,
  mdiCloudAlertOutline,
  mdiFileSearchOutline,
  mdiLinkOff,
  mdiTimerSand,
} from '@mdi/js';
import type { ErrorCode } from '../domain/errors.js';
import { MAX_COMMENT_LENGTH } from '../domain/limits.js';
import type { Appearance } from './appearance.js';
import { Icon } from './components/Icon.js';
import { Layout } from './components/Layout.js';
import { UnsavedFormNotice } from './components/UnsavedFormNotice.js';
import type { FormValues } from './formValidation.js';

interface ErrorContent extends Appearance {
  advice: string;
}

const NOT_FOUND_CONTENT: ErrorContent = {
  label: "We can't find this handover",
  advice: 'Check that you have the whole link, or ask the sender to share it again.',
  icon: mdiFileSearchOutline,
  tone: 'primary',
};

const UNAVAILABLE_CONTENT: ErrorContent = {
  label: "This page isn't available right now",
  advice: 'The fault is at our end. Reload the page in a few minutes.',
  icon: mdiCloudAlertOutline,
  tone: 'warning',
};

const ERROR_CONTENTS: Partial<Record<ErrorCode, ErrorContent>> = {
  handover_not_found: NOT_FOUND_CONTENT,
  route_not_found: NOT_FOUND_CONTENT,
  handover_expired: {
    label: 'This link has expired',
    advice: 'The PDF is no longer available here. Ask the sender for a new link.',
    icon: mdiClockAlertOutline,
    tone: 'warning',
  },
  handover_revoked: {
    label: 'This link was revoked',
    advice:
      'The sender has withdrawn this handover. Check with them before you rely on a copy that you downloaded.',
    icon: mdiLinkOff,
    tone: 'fail',
  },
  rate_limited: {
    label: 'Too many visits at once',
    advice: 'Wait a minute, then reload the page.',
    icon: mdiTimerSand,
    tone: 'warning',
  },
  request_too_large: {
    label: 'Your response is too long',
    advice: `Go back and shorten your comment to ${MAX_COMMENT_LENGTH} characters or fewer.`,
    icon: mdiAlertCircleOutline,
    tone: 'warning',
  },
  invalid_request: {
    label: "We couldn't read your response",
    advice: 'Go back and send it again.',
    icon: mdiAlertCircleOutline,
    tone: 'warning',
  },
};

interface ErrorPageProps {
  code: ErrorCode;
  unsavedForm?: FormValues;
}

/** Shows nothing of the handover, since an expired or revoked link grants no access. */
export function ErrorPage({ code, unsavedForm }: ErrorPageProps): JSX.Element {
  const { label, advice, icon, tone } = ERROR_CONTENTS[code] ?? UNAVAILABLE_CONTENT;
  return (
    <Layout title={label}>
      <main class="error-page">
        <section class={`card error-state tone-${tone}`}>
          <Icon path={icon} />
          <h1>{label}</h1>
          <p>{advice}</p>
        </section>
        {unsavedForm && (
          <UnsavedFormNotice
            message="We couldn’t confirm your acknowledgement."
            values={unsavedForm}
          />
        )}
      </main>
    </Layout>
  );
}
