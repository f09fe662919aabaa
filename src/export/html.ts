/** Markup in which all text is already escaped. Only `html` creates one. */
export interface Html {
  readonly markup: string;
  /** The interpolated text without markup, from which tables estimate row heights. */
  readonly text: string;
}

/** False, null and undefined print nothing, so `condition && html` works in a template. */
export type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function escapeText(text: string): string {
  return text
    .replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)
    .replace(/\n\s*/g, '<br>');
}

function convertToHtml(value: HtmlValue): Html {
  if (value === false || value === null || value === undefined) return { markup: '', text: '' };
  if (typeof value !== 'object') return { markup: escapeText(String(value)), text: String(value) };
  if (!Array.isArray(value)) return value;
  const parts = value.map(convertToHtml);
  return {
    markup: parts.map((part) => part.markup).join(''),
    text: parts.map((part) => part.text).join(''),
  };
}

/** A tagged template that escapes every value except the results of other `html` templates. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return convertToHtml(literals.flatMap((markup, index) => [{ markup, text: '' }, values[index]]));
}
