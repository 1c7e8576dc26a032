"""Finds the words of a question that name a client or an inventory item."""

import re
from pathlib import Path

from dev.phrasing.dates import MONTH, WEEKDAY
from eavelight.core.search import normalize_text

# Words that occur in questions but, unless capitalized, do not name anything.
STOP_WORDS = set(Path(__file__).with_name("stop_words.txt").read_text().split())
NEVER_NAME_PATTERN = re.compile(
    rf"({MONTH}|{WEEKDAY})s?|i|im|id|ive|mrs?|ms|dr|c[79]s?|q[1-4]|ytd|led|ar|[$\d/.-]+(st|nd|rd|th|ft)?"
)
CONTACT_PATTERN = re.compile(r"[\w.+-]+@[\w-]+(\.[\w-]+)+|\(?\b\d{3}\)?[ .-]?(\d{3}[ .-]?)?\d{4}\b")
# A lower-case word is taken for a name only after one of these, or as a possessive.
NAME_CUES = {"for", "about", "does", "did", "has", "is", "with", "from", "at", "of", "on", "to"}
POSSESSIVE_PATTERN = re.compile(r"['’]s?$")  # noqa: RUF001


def split_tokens(message: str) -> list[str]:
    return [token.strip('.,!?;:"()“”') for token in message.split() if re.search(r"\w", token)]


def is_stop_word(token: str) -> bool:
    word = normalize_text(POSSESSIVE_PATTERN.sub("", token))
    is_listed = word in STOP_WORDS or word.removesuffix("s") in STOP_WORDS
    return is_listed or bool(NEVER_NAME_PATTERN.fullmatch(word))


def list_content_words(message: str) -> list[str]:
    return [token for token in split_tokens(message) if not is_stop_word(token)]


def is_capitalized_name(tokens: list[str], index: int) -> bool:
    token = POSSESSIVE_PATTERN.sub("", tokens[index])
    if not token[:1].isupper() or NEVER_NAME_PATTERN.fullmatch(normalize_text(token)):
        return False
    # Capitals mean nothing at the start of a sentence, or when every word has one.
    has_lower_case_word = any(other[:1].islower() for other in tokens)
    is_bare_name = len(tokens) == 2 and not is_stop_word(tokens[0])
    return not is_stop_word(token) or is_bare_name or (index > 0 and has_lower_case_word)


def find_name_indexes(tokens: list[str], *, is_required: bool) -> list[int]:
    content_indexes = [index for index, token in enumerate(tokens) if not is_stop_word(token)]
    capitalized = [index for index in range(len(tokens)) if is_capitalized_name(tokens, index)]
    is_first_word_only = capitalized == [0] and not POSSESSIVE_PATTERN.search(tokens[0])
    if capitalized and not is_first_word_only:
        starts_with_name = 1 in capitalized or capitalized == [0]
        return [index for index in capitalized if index > 0 or starts_with_name]
    if is_required:
        return [index for index in content_indexes if index > 0] or content_indexes
    for index in content_indexes:
        indexes = [other for other in (index, index + 1) if other in content_indexes]
        has_cue = index > 0 and tokens[index - 1].lower() in NAME_CUES
        if has_cue or POSSESSIVE_PATTERN.search(tokens[indexes[-1]]):
            return indexes
    return []


def find_client_name(message: str, *, is_required: bool = False) -> str | None:
    """With `is_required`, any word that is not a stop word can be the name."""
    if match := CONTACT_PATTERN.search(message):
        return match[0]
    tokens = split_tokens(message)
    indexes = find_name_indexes(tokens, is_required=is_required)
    name = " ".join(POSSESSIVE_PATTERN.sub("", tokens[index]) for index in indexes)
    is_family_name = len(indexes) == 1 and indexes[0] > 0 and tokens[indexes[0] - 1] == "the"
    return (name.removesuffix("s") if is_family_name else name) or None
