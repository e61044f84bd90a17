export interface LocaleService {
  /** Returns the system's BCP 47 language tag, such as `cs-CZ`. */
  getLanguageTag(): string;
  /** Calls `listener` when the tag may have changed, and returns the function that removes it. */
  addListener(listener: () => void): () => void;
}
