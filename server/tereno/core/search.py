"""Search that ignores case and accents. The app folds text alike in src/utils/foldAccents.ts."""

import re
import unicodedata

# Letters that Unicode does not decompose into a base letter and a combining mark.
BASE_LETTERS = {"ł": "l", "đ": "d", "ø": "o", "ß": "ss", "æ": "ae", "œ": "oe", "ı": "i", "ς": "σ"}
UNDECOMPOSED_LETTER = re.compile(f"[{''.join(BASE_LETTERS)}]")
COMBINING_MARK = re.compile("[\u0300-\u036f]")
LIKE_METACHARACTER = re.compile(r"[\\%_]")


def fold_accents(text: str) -> str:
    unmarked_text = COMBINING_MARK.sub("", unicodedata.normalize("NFKD", text)).lower()
    return UNDECOMPOSED_LETTER.sub(lambda match: BASE_LETTERS[match[0]], unmarked_text)


def list_word_patterns(query: str) -> list[str]:
    """Return, for each word of `query`, the LIKE pattern of a folded text that contains it."""
    escaped_query = LIKE_METACHARACTER.sub(r"\\\g<0>", fold_accents(query))
    return [f"%{word}%" for word in escaped_query.split()]
