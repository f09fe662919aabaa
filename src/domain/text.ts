export const MAX_TEXT_LENGTH = 500;

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** Counts code points, so that an emoji is not counted twice. */
export function exceedsLength(text: string, maxLength: number): boolean {
  return text.length > maxLength * 2 || Array.from(text).length > maxLength;
}

export function truncateToLength(text: string, maxLength: number): string {
  return Array.from(text.slice(0, maxLength * 2))
    .slice(0, maxLength)
    .join('');
}

/** Joins the trimmed `parts` that have text. */
export function joinParts(parts: (string | null | undefined | false)[], separator = ' · '): string {
  return parts
    .map((part) => (part || '').trim())
    .filter((part) => part !== '')
    .join(separator);
}

/** Letters whose accent is not a combining mark, and typographic punctuation. */
const SEARCH_EQUIVALENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
  '–': '-',
};

/** Removes differences of case, accent and spacing. Stored search text uses the same form. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (character) => SEARCH_EQUIVALENTS[character] ?? character)
    .replace(/\s+/g, ' ')
    .trim();
}
