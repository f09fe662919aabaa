import type { JSX } from 'hono/jsx/jsx-runtime';
import { mdiAlertCircleOutline } from '@mdi/js';
import { DECISIONS } from '../../domain/handover.js';
import { DECISION_APPEARANCES } from '../appearance.js';
import type { FieldName, FormState } from '../formValidation.js';
import { Icon } from './Icon.js';

interface FieldProps {
  form: FormState;
  name: FieldName;
}

function getErrorAttributes({ form, name }: FieldProps): Record<string, string> {
  return form.errors[name] ? { 'aria-invalid': 'true', 'aria-describedby': `${name}-error` } : {};
}

function FieldError({ form, name }: FieldProps): JSX.Element | null {
  const message = form.errors[name]?.[0];
  if (!message) return null;
  return (
    <p class="field-error" id={`${name}-error`}>
      <Icon path={mdiAlertCircleOutline} />
      {message}
    </p>
  );
}

interface TextFieldProps extends FieldProps {
  label: string;
  autocomplete?: string;
  isMultiline?: boolean;
}

/** Has no `maxlength`, with which a browser would silently truncate pasted text. */
export function TextField({
  form,
  name,
  label,
  autocomplete,
  isMultiline,
}: TextFieldProps): JSX.Element {
  const attributes = { id: name, name, autocomplete, ...getErrorAttributes({ form, name }) };
  return (
    <div class="field">
      <label for={name}>{label}</label>
      {isMultiline ? (
        <textarea {...attributes}>{form.values[name]}</textarea>
      ) : (
        <input {...attributes} value={form.values[name]} />
      )}
      <FieldError form={form} name={name} />
    </div>
  );
}

export function DecisionField({ form }: { form: FormState }): JSX.Element {
  return (
    <fieldset class="field">
      <legend>Your response</legend>
      {DECISIONS.map((decision) => (
        <label class={`choice tone-${DECISION_APPEARANCES[decision].tone}`}>
          <input
            type="radio"
            name="decision"
            value={decision}
            checked={form.values.decision === decision}
            {...getErrorAttributes({ form, name: 'decision' })}
          />
          {DECISION_APPEARANCES[decision].label}
        </label>
      ))}
      <FieldError form={form} name="decision" />
    </fieldset>
  );
}
