import type { JSX } from 'hono/jsx/jsx-runtime';
import type { FormValues } from '../formValidation.js';
import { ErrorNotice } from './ErrorNotice.js';

interface UnsavedFormNoticeProps {
  message: string;
  values: FormValues;
}

/** Returns the comment of a form that could not be recorded, so that the text is not lost. */
export function UnsavedFormNotice({ message, values }: UnsavedFormNoticeProps): JSX.Element {
  return (
    <section class="card">
      <ErrorNotice message={message} />
      {values.comment.trim() && (
        <figure>
          <figcaption class="secondary">Your comment, to copy and keep</figcaption>
          <blockquote>{values.comment}</blockquote>
        </figure>
      )}
    </section>
  );
}
