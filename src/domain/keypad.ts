import { MAX_NUMBER_LENGTH } from './decimal';

type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';

export type Key = Digit | '.' | 'comparator' | 'backspace' | 'clear' | 'OL' | 'No trip';

function cycleComparator(text: string): string {
  if (text.startsWith('>')) return `<${text.slice(1)}`;
  return text.startsWith('<') ? text.slice(1) : `>${text}`;
}

/** Returns the value text after a key press. A code such as "OL" or "LIM" is replaced whole. */
export function applyKey(valueText: string, key: Key): string {
  const isCode = /^[^\d.,<>]+$/.test(valueText);
  const text = isCode ? '' : valueText.trim();
  switch (key) {
    case 'OL':
    case 'No trip':
      return key;
    case 'clear':
      return '';
    case 'backspace':
      return text.slice(0, -1);
    case 'comparator':
      return cycleComparator(text);
    case '.':
      return /\d/.test(text) ? `${text}.` : `${text}0.`;
    default:
      return text.length > MAX_NUMBER_LENGTH ? text : text + key;
  }
}
