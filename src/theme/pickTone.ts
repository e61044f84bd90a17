import type { Tone } from './themes';

// Red is reserved for errors, and gray for inactive items.
const DECORATIVE_TONES: Tone[] = ['blue', 'violet', 'green', 'cyan', 'amber'];

/** Returns the same tone for the same `text`, so that an item keeps its colour on every screen. */
export function pickTone(text: string): Tone {
  const hash = [...text].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return DECORATIVE_TONES[hash % DECORATIVE_TONES.length];
}
