import type { JSX } from 'hono/jsx/jsx-runtime';
import type { FormState } from '../formValidation.js';
import { AuthorityNotice } from './AuthorityNotice.js';
import { DecisionField, TextField } from './FormFields.js';
import { ErrorNotice } from './ErrorNotice.js';

/** Posts to the page's own URL. The fragment returns the recipient to the form after a refusal. */
export function AcknowledgementForm({ form }: { form: FormState }): JSX.Element {
  return (
    <form class="card" method="post" action="#acknowledgement">
      <h2>Acknowledge this handover</h2>
      {Object.keys(form.errors).length > 0 && (
        <ErrorNotice message="Not sent yet. Check the marked fields." />
      )}
      <TextField form={form} name="name" label="Your name" autocomplete="name" />
      <TextField
        form={form}
        name="company"
        label="Company (optional)"
        autocomplete="organization"
      />
      <DecisionField form={form} />
      <TextField
        form={form}
        name="comment"
        label="Comment (needed if you ask for changes)"
        isMultiline
      />
      <AuthorityNotice />
      <button class="button">Send acknowledgement</button>
      <p class="secondary">The first acknowledgement is final and can't be changed.</p>
    </form>
  );
}
