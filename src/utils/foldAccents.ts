const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Letters that have no Unicode decomposition. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  đ: 'd',
  ø: 'o',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Returns `text` in lower case without diacritics. The server applies the same folding. */
export function foldAccents(text: string): string {
  // Most indexed text is ASCII, and normalization dominates the cost of folding.
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARK_PATTERN, '')
    .toLowerCase()
    .replace(REPLACED_LETTER_PATTERN, letter => LETTER_REPLACEMENTS[letter] ?? letter);
}
