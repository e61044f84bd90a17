"""Search that ignores case and accents. The app folds text alike in src/utils/foldAccents.ts."""

import re
import unicodedata

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, true

# Letters that Unicode does not decompose into a base letter and a combining mark.
BASE_LETTERS = {"ł": "l", "đ": "d", "ø": "o", "ß": "ss", "æ": "ae", "œ": "oe", "ı": "i", "ς": "σ"}
UNDECOMPOSED_LETTER = re.compile(f"[{''.join(BASE_LETTERS)}]")
COMBINING_MARK = re.compile("[\u0300-\u036f]")


def fold_accents(text: str) -> str:
    unmarked_text = COMBINING_MARK.sub("", unicodedata.normalize("NFKD", text)).lower()
    return UNDECOMPOSED_LETTER.sub(lambda match: BASE_LETTERS[match[0]], unmarked_text)


def contains_all_words(folded_column: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    words = fold_accents(query).split()
    return and_(true(), *(folded_column.contains(word, autoescape=True) for word in words))
