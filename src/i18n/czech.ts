/** The hours whose spoken name starts with two consonants: dvě, tři, čtyři, dvanáct, dvacet… */
const VOCALIZED_HOUR_PATTERN = /^(1?[2-4]|2\d):/;
const ONE_LETTER_WORD_PATTERN = /(?<=^|\s)([aikosuvz]) (?!·)/gi;

/** Returns "v 9:20" or "ve 14:05" for `time` in H:mm. */
export function addTimePreposition(time: string): string {
  return `${VOCALIZED_HOUR_PATTERN.test(time) ? 've' : 'v'}\u00a0${time}`;
}

/** Czech typography does not allow a one-letter word at the end of a line. */
export function addNonBreakingSpaces(text: string): string {
  return text.replace(ONE_LETTER_WORD_PATTERN, '$1\u00a0');
}
