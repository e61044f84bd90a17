/** The server refuses a longer search text or code. */
export const MAX_SEARCH_LENGTH = 200;
