import { foldAccents } from './foldAccents';

export function splitSearchWords(searchText: string): string[] {
  return foldAccents(searchText).split(/\s+/).filter(Boolean);
}

/** Ignores accents, letter case and word order. */
export function containsSearchWords(text: string, searchText: string): boolean {
  const foldedText = foldAccents(text);
  return splitSearchWords(searchText).every(word => foldedText.includes(word));
}
